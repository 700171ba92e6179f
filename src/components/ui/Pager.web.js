/** @jsxImportSource react */
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useAppWidth } from '../../hooks/useLayout';
import { swallowClick } from '../../services/device/dragging';
import { clamp } from '../../utils/clamp';

const SWIPE_START = 16;
const SLIDE_MS = 140;

/** The element that carries the pages. As on a phone, it moves with no help from React. */
function createTrack() {
  let element;
  let glide;
  return {
    attach(node) {
      element = node;
    },
    moveTo(x) {
      element.style.translate = `${x}px`;
    },
    glideTo(x, onArrive) {
      const duration = matchMedia('(prefers-reduced-motion)').matches ? 0 : SLIDE_MS;
      const translate = [element.style.translate, `${x}px`];
      glide = element.animate({ translate }, { duration, easing: 'ease-out' });
      glide.onfinish = onArrive;
      this.moveTo(x);
    },
    arrive: () => glide?.finish(),
  };
}

/** pager-view has no web build. This one slides the current page and the one that is coming. */
export default function Pager({ index, min, max, onIndexChange, renderPage }) {
  const width = useAppWidth();
  const [track] = useState(createTrack);
  const [coming, setComing] = useState(null);
  const pageBy = (step) => clamp(index + step, min, max);

  useLayoutEffect(() => track.moveTo(0), [index, track]);

  function handleMove({ translationX }) {
    setComing(pageBy(-Math.sign(translationX)));
    track.moveTo(translationX);
  }

  function handleRelease({ translationX, velocityX }) {
    swallowClick();
    // On a busy page the velocity is erratic, even in sign, so it decides only short swipes.
    const thrown = translationX + (Math.abs(translationX) > width / 2 ? 0 : velocityX * 0.15);
    const next = pageBy(Math.abs(thrown) < width / 4 ? 0 : -Math.sign(thrown));
    track.glideTo((index - next) * width, () => {
      setComing(null);
      if (next !== index) onIndexChange(next);
    });
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_START, SWIPE_START])
    .failOffsetY([-SWIPE_START, SWIPE_START])
    .onBegin(track.arrive)
    .onUpdate(handleMove)
    .onEnd(handleRelease);

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.window}>
        <View ref={(node) => track.attach(node)} style={styles.track}>
          {[...new Set([index, coming ?? index])].map((page) => (
            <View
              key={page}
              aria-hidden={page !== index}
              style={[styles.page, { left: (page - index) * width }]}
            >
              {renderPage(page)}
            </View>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  track: { flex: 1, willChange: 'translate' },
  page: { position: 'absolute', top: 0, bottom: 0, width: '100%' },
});
