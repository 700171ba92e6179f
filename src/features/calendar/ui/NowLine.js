import { View } from 'react-native';
import { useClock, useNow } from '../../../hooks/useClock';
import { minuteAt } from '../../../utils/zones';

export default function NowLine({ minuteHeight }) {
  const { zone } = useClock();
  const top = minuteAt(useNow(), zone) * minuteHeight - 4;
  return (
    <View
      testID="now-line"
      pointerEvents="none"
      className="absolute -left-1 right-0 flex-row items-center"
      style={{ top }}
    >
      <View className="h-2 w-2 rounded-full bg-error" />
      <View className="h-0.5 flex-1 bg-error" />
    </View>
  );
}
