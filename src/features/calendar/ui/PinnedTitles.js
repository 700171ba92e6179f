/** @jsxImportSource react */
import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { occurrenceKey } from '../../../services/occurrences/find';
import { BLOCK_SHEETS } from '../utils/blockStyles';
import { colorStyles } from '../utils/colorStyles';
import { pinTitles } from '../utils/inView';

/** Keeps a title at the top of the screen for as long as part of its block is there. */
export default function PinnedTitles({ blocksByDay, viewport, geometry, colorOf, scheme }) {
  const styles = BLOCK_SHEETS[geometry.type][scheme];
  const y = useStore(viewport.store, (view) => view.y);
  return blocksByDay.flatMap((blocks, dayIndex) =>
    pinTitles(blocks, dayIndex, y, geometry).map(({ occurrence, title, detail, frame }) => {
      const tints = colorStyles(colorOf(occurrence.event.categoryId));
      return (
        <View
          key={`${dayIndex}/${occurrenceKey(occurrence)}`}
          aria-hidden
          testID="pinned-title"
          style={[styles.block, pinned.title, tints[scheme], frame]}
        >
          <Text maxFontSizeMultiplier={DENSE_FONT_SCALE} style={[styles.title, tints.text]}>
            {title}
            <Text style={[styles.detail, tints.text]}>{detail}</Text>
          </Text>
        </View>
      );
    }),
  );
}

const pinned = StyleSheet.create({ title: { borderRadius: 0, pointerEvents: 'none' } });
