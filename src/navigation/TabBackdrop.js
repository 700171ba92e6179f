import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { useColors, useScheme } from '../hooks/useColors';

/** Frosted glass. */
export default function TabBackdrop({ style }) {
  const veil = { backgroundColor: `${useColors().card}B8` };
  return (
    <View style={style}>
      <BlurView intensity={40} tint={useScheme()} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, veil]} />
    </View>
  );
}
