/** @jsxImportSource react */
import { memo } from 'react';
import { Text, View } from 'react-native';
import Icon from '../../../components/ui/Icon';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { spokenOccurrence } from '../../../services/wording';
import { BLOCK_SHEETS } from './utils/blockStyles';
import { blockText } from './utils/blockText';
import { colorStyles } from '../utils/colorStyles';
import { blockFrame } from './utils/timelineGeometry';
import GridButton from '../ui/GridButton';

/**
 * A block in the timeline or a bar in the strip: a tint of its colour with a solid left edge.
 * A block has a `dayIndex`, and a bar its `barFrame`.
 */
function EventBlock({ block, dayIndex, barFrame, color, geometry, scheme, onPress }) {
  const { occurrence, isRaised, isContinued, continues } = block;
  const { type, lineHeight, scale } = geometry;
  const styles = BLOCK_SHEETS[type][scheme];
  const tints = colorStyles(color);
  const isBar = barFrame !== undefined;
  const frame = barFrame ?? blockFrame(block, dayIndex, geometry);
  const textHeight = (block.clearUntil - block.top) * geometry.minuteHeight;
  const lineCount = isBar ? 1 : Math.max(1, Math.floor((textHeight - 1) / lineHeight));
  const { title, detail } = blockText(block, frame.width, lineCount, geometry);
  const hasRoomAbove = textHeight - (title + detail).split('\n').length * lineHeight >= 4;
  // Pinched small, a quarter of an hour is less than a line.
  const squeezed = frame.height < lineHeight - 2 && {
    fontSize: (frame.height - 0.5) / scale,
    lineHeight: frame.height / scale,
  };
  return (
    <GridButton
      name={spokenOccurrence(occurrence, geometry.is24Hour)}
      style={[
        styles.block,
        tints[scheme],
        isBar ? styles.centred : hasRoomAbove && styles.padded,
        isRaised && (frame.height < 2 * lineHeight ? styles.ruled : styles.outlined),
        isContinued && styles.continued,
        continues && styles.continues,
        frame,
      ]}
      onPress={() => onPress(occurrence)}
    >
      <Text maxFontSizeMultiplier={DENSE_FONT_SCALE} style={[styles.title, tints.text, squeezed]}>
        {title}
        {detail !== '' && <Text style={[styles.detail, tints.text, squeezed]}>{detail}</Text>}
      </Text>
      {occurrence.hasNotes && (
        <View style={[styles.mark, tints[scheme]]}>
          <Icon
            name="document-text"
            size={type === 'roomy' ? 12 : 10}
            color={tints.text ? 'accent' : 'mutedStrong'}
          />
        </View>
      )}
    </GridButton>
  );
}

export default memo(EventBlock);
