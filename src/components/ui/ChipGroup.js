import { View } from 'react-native';
import SectionLabel from './SectionLabel';

export default function ChipGroup({ label, children }) {
  return (
    <View role="group" aria-label={label}>
      <SectionLabel className="pb-0 pt-4">{label}</SectionLabel>
      <View className="flex-row flex-wrap gap-x-2 px-4">{children}</View>
    </View>
  );
}
