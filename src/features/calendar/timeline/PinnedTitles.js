/** @jsxImportSource react */
import { Text, View } from 'react-native';
import { useStore } from 'zustand';
import { themedSheets } from '../../../hooks/useColors';
import { blockSheets } from './utils/blockStyles';
import { colorStyles } from '../utils/colorStyles';
import { hasLostTitle, pinTitles } from './utils/inView';

/** Keeps a title at the top of the screen for as long as part of its block is there. */
export default function PinnedTitles({ blocks, viewport, geometry, colorOf, scheme }) {
  const styles = blockSheets(geometry.scale)[geometry.type][scheme];
  const { pinned, more } = SHEETS[scheme];
  const y = useStore(viewport.store, (view) =>
    blocks.some((block) => hasLostTitle(block, view.y, geometry)) ? view.y : null,
  );
  if (y === null) return null;
  return pinTitles(blocks, y, geometry).map(({ occurrence, title, detail, frame }) => {
    const tints = occurrence && colorStyles(colorOf(occurrence.event.categoryId));
    return (
      <View
        key={`${frame.left}/${frame.top}`}
        aria-hidden
        testID="pinned-title"
        style={[styles.block, pinned, tints?.[scheme] ?? more, frame]}
      >
        <Text allowFontScaling={false} style={[styles.title, tints?.text]}>
          {title}
          {detail !== '' && <Text style={[styles.detail, tints?.text]}>{detail}</Text>}
        </Text>
      </View>
    );
  });
}

const SHEETS = themedSheets((colors) => ({
  pinned: { borderRadius: 0, pointerEvents: 'none' },
  more: { borderLeftWidth: 0, backgroundColor: colors.input },
}));
