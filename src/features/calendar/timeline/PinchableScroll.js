/** @jsxImportSource react */
import { ScrollView } from 'react-native';

/** A ScrollView whose content has a `pinch`. Only Android's needs to know of it. */
export default function PinchableScroll({ pinch, ...props }) {
  return <ScrollView {...props} />;
}
