import { useNavigation } from '@react-navigation/native';
import Header from '../../../components/ui/Header';
import Page from '../../../components/ui/Page';
import ScrollBody from '../../../components/ui/ScrollBody';

export default function SettingsPage({ title, action, children }) {
  return (
    <Page>
      <Header title={title} onBack={useNavigation().goBack}>
        {action}
      </Header>
      <ScrollBody>{children}</ScrollBody>
    </Page>
  );
}
