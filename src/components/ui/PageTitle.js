import { View } from 'react-native';
import Txt from './Txt';

export default function PageTitle({ children }) {
  return (
    <View className="min-h-14 justify-center px-4">
      <Txt role="heading" aria-level={1} className="text-xl font-extrabold">
        {children}
      </Txt>
    </View>
  );
}
