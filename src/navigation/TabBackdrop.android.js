import { View } from 'react-native';
import { useColors } from '../hooks/useColors';

// expo-blur does not blur on Android, where text would show through a veil.
export default function TabBackdrop({ style }) {
  return <View style={[style, { backgroundColor: useColors().card }]} />;
}
