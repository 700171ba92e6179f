import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { HOUR_HEIGHT } from '../../../constants/layout';
import { clamp } from '../../../utils/clamp';

// Each step lays the page out again.
const HEIGHT_STEP = 4;

/**
 * The `hourHeight` under a pinch, whether it `isPinching`, and `pinchOver(viewport)` for the
 * gesture. The other pages hear of it through `onPinched` when the fingers lift.
 */
export function usePinch(keptHeight, onPinched) {
  const [isPinching, setIsPinching] = useState(false);
  const [pinch, setPinch] = useState(null);
  // A pinch's height stands until the kept one has caught up, or another page has changed it.
  if (pinch && pinch.from !== keptHeight) setPinch(null);

  const heightAt = ({ scale }) =>
    clamp(
      Math.round((keptHeight * scale) / HEIGHT_STEP) * HEIGHT_STEP,
      HOUR_HEIGHT.min,
      HOUR_HEIGHT.max,
    );

  const pinchOver = (viewport) =>
    Gesture.Pinch()
      .runOnJS(true)
      .onStart(({ focalY }) => {
        viewport.holdStill(focalY);
        setIsPinching(true);
      })
      .onUpdate((event) => setPinch({ from: keptHeight, height: heightAt(event) }))
      .onEnd((event) => {
        setPinch({ from: keptHeight, height: heightAt(event) });
        setIsPinching(false);
        onPinched(heightAt(event));
      });

  return { hourHeight: pinch?.height ?? keptHeight, isPinching, pinchOver };
}
