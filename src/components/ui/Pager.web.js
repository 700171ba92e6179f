/** @jsxImportSource react */
import { useLayoutEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { useDrawnPages } from '../../hooks/useDrawnPages';
import { useAppWidth } from '../../hooks/useLayout';
import { clamp } from '../../utils/clamp';

const SWIPE_START = 16;
const SLIDE_MS = 140;

// The mouse button that ends a swipe must not press what it went down on.
function swallowClick() {
  const swallow = (event) => event.stopPropagation();
  document.addEventListener('click', swallow, true);
  setTimeout(() => document.removeEventListener('click', swallow, true));
}

/** pager-view has no web build. This one slides the current page and its two neighbours. */
export default function Pager({ index, min, max, onIndexChange, renderPage }) {
  const width = useAppWidth();
  const slideMs = useReducedMotion() ? 0 : SLIDE_MS;
  const [shift] = useState(() => new Animated.Value(0));
  const [coming, setComing] = useState(null);
  const { drawn, settled } = useDrawnPages({ index, min, max }, coming !== null);
  // Putting a page away restyles all of it, so the one that was left waits until the turn is over.
  const isAway = (page) => ![index, coming, settled].includes(page);

  useLayoutEffect(() => shift.setValue(0), [index, shift]);

  function handleMove({ translationX }) {
    setComing(index - Math.sign(translationX));
    shift.setValue(translationX);
  }

  function handleRelease({ translationX, velocityX }) {
    swallowClick();
    // On a busy page the velocity is erratic, even in sign, so it decides only short swipes.
    const thrown = translationX + (Math.abs(translationX) > width / 2 ? 0 : velocityX * 0.15);
    const step = Math.abs(thrown) < width / 4 ? 0 : -Math.sign(thrown);
    const next = clamp(index + step, min, max);
    const toValue = (index - next) * width;
    Animated.timing(shift, { toValue, duration: slideMs, useNativeDriver: false }).start(() => {
      setComing(null);
      if (next !== index) onIndexChange(next);
    });
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_START, SWIPE_START])
    .failOffsetY([-SWIPE_START, SWIPE_START])
    .onUpdate(handleMove)
    .onEnd(handleRelease);

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.window}>
        <Animated.View style={{ flex: 1, transform: [{ translateX: shift }] }}>
          {drawn.map((page) => (
            <View
              key={page}
              aria-hidden={page !== index}
              inert={isAway(page)}
              style={[
                styles.page,
                { transform: [{ translateX: (page - index) * width }] },
                isAway(page) && styles.away,
              ]}
            >
              {renderPage(page)}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', top: 0, bottom: 0, width: '100%' },
  away: { visibility: 'hidden' },
});
