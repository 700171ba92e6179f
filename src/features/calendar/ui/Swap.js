/** @jsxImportSource react */
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettled } from '../../../hooks/useSettled';

const Held = memo(
  function Held({ children }) {
    return children;
  },
  (_, next) => next.isLeft,
);

/**
 * Starts its children afresh for each new `name`. The old ones are hidden at once, and taken apart
 * only when the new ones are on screen, since that takes as long as drawing a day.
 */
export default function Swap({ name, children }) {
  const [latest, setLatest] = useState({ name, turn: 0 });
  if (latest.name !== name) setLatest({ name, turn: latest.turn + 1 });
  const settledTurn = useSettled(latest.turn) ?? 0;
  return (
    <View style={styles.stack}>
      {[...new Set([settledTurn, latest.turn])].map((turn) => {
        const isLeft = turn !== latest.turn;
        return (
          <View
            key={turn}
            collapsable={false}
            aria-hidden={isLeft}
            style={isLeft ? styles.left : StyleSheet.absoluteFill}
          >
            <Held isLeft={isLeft}>{children}</Held>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1 },
  // With `display: 'none'` its views would be taken down at once after all.
  left: { ...StyleSheet.absoluteFill, opacity: 0 },
});
