import { useNavigation } from '@react-navigation/native';
import Header from '../../../components/ui/Header';
import Page from '../../../components/ui/Page';
import ScrollBody from '../../../components/ui/ScrollBody';

/** With `holdsList`, its children do their own scrolling. */
export default function SettingsPage({ title, action, holdsList, children }) {
  return (
    <Page>
      <Header title={title} onBack={useNavigation().goBack}>
        {action}
      </Header>
      {holdsList ? children : <ScrollBody>{children}</ScrollBody>}
    </Page>
  );
}
