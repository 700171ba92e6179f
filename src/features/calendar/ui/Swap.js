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
  return [...new Set([settledTurn, latest.turn])].map((turn) => (
    <View
      key={turn}
      aria-hidden={turn !== latest.turn}
      style={turn === latest.turn ? styles.shown : styles.left}
    >
      <Held isLeft={turn !== latest.turn}>{children}</Held>
    </View>
  ));
}

const styles = StyleSheet.create({ shown: { flex: 1 }, left: { display: 'none' } });
