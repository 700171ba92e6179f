import { ScrollView } from 'react-native';

export default function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerClassName="items-center gap-2 px-3"
    >
      {children}
    </ScrollView>
  );
}
