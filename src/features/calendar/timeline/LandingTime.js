import { View } from 'react-native';
import { useStore } from 'zustand';
import Txt from '../../../components/ui/Txt';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { useClock } from '../../../hooks/useClock';
import { describeLanding } from './utils/dragRules';

/** Over the top of the hours, where neither the finger nor a scroll can hide it. */
export default function LandingTime({ drag, days }) {
  const { held, shift } = useStore(drag.store);
  const clock = useClock();
  if (!held) return null;
  return (
    <View pointerEvents="none" className="absolute inset-x-0 top-2 items-center">
      <Txt
        aria-live="polite"
        maxFontSizeMultiplier={DENSE_FONT_SCALE}
        className="overflow-hidden rounded-2xl bg-ink px-3 py-1 text-sm font-bold text-card"
      >
        {describeLanding(held, shift, days, clock)}
      </Txt>
    </View>
  );
}
