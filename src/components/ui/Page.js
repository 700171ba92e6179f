import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cn } from '../../utils/cn';

export default function Page({ className, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <View role="main" className={cn('flex-1 bg-page', className)} style={{ paddingTop: top }}>
      {children}
    </View>
  );
}
