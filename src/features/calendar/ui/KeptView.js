/** @jsxImportSource react */
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShownContext } from '../../../hooks/useIsShown';

const Frozen = memo(
  function Frozen({ children }) {
    return children;
  },
  (_, next) => next.isFrozen,
);

/**
 * One of the calendar's views, built when it first `isShown` and from then on only hidden. A hidden
 * view does not follow the paging. One that `isExpected` has its first screenful built beforehand.
 */
export default function KeptView({ isShown, isExpected, children }) {
  const [wasShown, setWasShown] = useState(isShown);
  if (isShown && !wasShown) setWasShown(true);
  if (!wasShown && !isExpected) return null;
  return (
    <View collapsable={false} aria-hidden={!isShown} style={isShown ? styles.shown : styles.hidden}>
      <ShownContext value={isShown}>
        <Frozen isFrozen={!isShown}>{children}</Frozen>
      </ShownContext>
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { ...StyleSheet.absoluteFill, zIndex: 1 },
  // With `display: 'none'` a phone would take its views down, and the pager would lose its page.
  // Moved aside, it takes no touches. A browser needs `contentVisibility` to keep the keyboard out.
  hidden: {
    ...StyleSheet.absoluteFill,
    opacity: 0,
    contentVisibility: 'hidden',
    transform: [{ translateX: '-100%' }],
  },
});
