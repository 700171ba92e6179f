import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Scrolling content that ends clear of the home bar, or of whatever `clearance` is for. */
export default function ScrollBody({ clearance, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: clearance ?? bottom + 24 }}
    >
      {children}
    </ScrollView>
  );
}
