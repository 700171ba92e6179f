/** @jsxImportSource react */
import { memo } from 'react';
import { Text } from 'react-native';
import Icon from '../../../components/ui/Icon';
import { spokenOccurrence } from '../../../services/wording';
import { blockSheets } from './utils/blockStyles';
import { MARK_SIZES, blockText } from './utils/blockText';
import { colorStyles } from '../utils/colorStyles';
import { blockFrame } from './utils/timelineGeometry';
import GridButton from '../ui/GridButton';

/**
 * A block in the timeline or a bar in the strip: a tint of its colour with a solid left edge.
 * A bar comes with its `barFrame`.
 */
function EventBlock({ block, barFrame, color, geometry, scheme, onPress }) {
  const { occurrence, isRaised, isContinued, continues } = block;
  const { type, lineHeight, scale } = geometry;
  const styles = blockSheets(scale)[type][scheme];
  const tints = colorStyles(color);
  const isBar = barFrame !== undefined;
  const frame = barFrame ?? blockFrame(block, geometry);
  const isRoomy = type === 'roomy';
  const clearHeight = isBar
    ? frame.height
    : (block.clearUntil - block.top) * geometry.minuteHeight - 1;
  const lineCount = occurrence.allDay ? 1 : Math.max(1, Math.floor(clearHeight / lineHeight));
  const { title, detail, lines } = blockText(block, frame.width, lineCount, geometry);
  const hasRoomAbove = clearHeight - lines * lineHeight >= 3;
  // Pinched small, a quarter of an hour is less than a line.
  const squeezed = frame.height < lineHeight - 2 && {
    fontSize: frame.height - 0.5,
    lineHeight: frame.height,
  };
  return (
    <GridButton
      name={spokenOccurrence(occurrence, geometry.is24Hour)}
      style={[
        frame,
        styles.block,
        tints[scheme],
        isBar ? styles.centred : hasRoomAbove && styles.padded,
        isRaised && (frame.height < 2 * lineHeight ? styles.ruled : styles.outlined),
        isContinued && styles.continued,
        continues && styles.continues,
      ]}
      onPress={() => onPress(occurrence)}
    >
      <Text allowFontScaling={false} style={[styles.title, tints.text, squeezed]}>
        {title}
        {detail !== '' && <Text style={[styles.detail, tints.text, squeezed]}>{detail}</Text>}
      </Text>
      {occurrence.hasNotes && (
        // Not at the block's foot, which a later block may cover.
        <Icon
          testID="notes-mark"
          name="document-text"
          size={MARK_SIZES[type]}
          color={tints.text ? 'accent' : 'mutedStrong'}
          style={[styles.mark, isRoomy ? { top: 1 } : { bottom: frame.height - clearHeight }]}
        />
      )}
    </GridButton>
  );
}

export default memo(EventBlock);
