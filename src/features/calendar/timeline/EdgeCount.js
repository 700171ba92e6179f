/** @jsxImportSource react */
import { Text } from 'react-native';
import { useStore } from 'zustand';
import { themedSheets } from '../../../hooks/useColors';
import { t } from '../../../locales';
import GridButton from '../ui/GridButton';
import { useOutOfView } from './useOutOfView';
import { gapNear } from './utils/inView';
import { yOf } from './utils/timelineGeometry';

const BUTTON_SIZE = 44;
const SIGNS = { earlier: '↑', later: '↓' };

/**
 * Counts the events beyond an `edge`, and scrolls to the nearest. It lies in the hours, between two
 * of their labels, so that it covers neither a label nor an event.
 */
export default function EdgeCount({ edge, blocks, viewport, geometry, scheme }) {
  const styles = SHEETS[scheme];
  const found = useOutOfView({ edge, blocks, viewport, geometry });
  const middle = useStore(viewport.store, (view) => found.length && gapNear(edge, view, geometry));
  if (found.length === 0) return null;
  const count = found.reduce((sum, { hidden }) => sum + (hidden?.length ?? 1), 0);

  function handlePress() {
    const nearest = (edge === 'earlier' ? Math.max : Math.min)(...found.map(({ top }) => top));
    viewport.scrollTo(yOf(nearest, geometry) - viewport.store.getState().height / 2, true);
  }

  return (
    <GridButton
      name={t(`calendar.${edge}`, { count })}
      style={[styles.button, { top: middle - BUTTON_SIZE / 2 }]}
      onPress={handlePress}
    >
      <Text allowFontScaling={false} style={styles.count}>
        {SIGNS[edge] + count}
      </Text>
    </GridButton>
  );
}

const SHEETS = themedSheets((colors) => ({
  button: {
    position: 'absolute',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    justifyContent: 'center',
    paddingLeft: 2,
  },
  count: {
    width: 32,
    overflow: 'hidden',
    borderRadius: 10,
    backgroundColor: colors.accent,
    textAlign: 'center',
    fontSize: 11,
    lineHeight: 20,
    fontWeight: '700',
    color: colors.onAccent,
  },
}));
