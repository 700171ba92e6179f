/** @jsxImportSource react */
import { ScrollView } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A plain ScrollView would take a vertical pinch for a scroll, and cancel every gesture inside it. */
export default function PinchableScroll({ pinch, ...props }) {
  const scroll = Gesture.Native()
    .runOnJS(true)
    .shouldCancelWhenOutside(false)
    .simultaneousWithExternalGesture(pinch);
  return (
    <GestureDetector gesture={scroll}>
      <ScrollView {...props} />
    </GestureDetector>
  );
}
