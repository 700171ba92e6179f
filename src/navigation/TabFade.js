/** @jsxImportSource react */
import { View } from 'react-native';
import { TAB_BAR } from '../constants/layout';

const FADE_HEIGHT = 26;
// How far the fade reaches down behind the bar.
const OVERLAP = 10;
const ACROSS = { position: 'absolute', left: 0, right: 0 };

/** Scrolling content fades into `color` above the bar, and can be neither seen nor pressed beside it. */
export default function TabFade({ color, bottom }) {
  const height = bottom + TAB_BAR.height - OVERLAP;
  const gradient = `linear-gradient(to bottom, ${color}00, ${color})`;
  // Phones know the first name, and browsers the second.
  const fade = { experimental_backgroundImage: gradient, backgroundImage: gradient };
  return (
    <>
      <View pointerEvents="none" style={[ACROSS, fade, { bottom: height, height: FADE_HEIGHT }]} />
      <View testID="tab-ground" style={[ACROSS, { bottom: 0, height, backgroundColor: color }]} />
    </>
  );
}
