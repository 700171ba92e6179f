/** @jsxImportSource react */
import { Text } from 'react-native';
import Icon from '../../../components/ui/Icon';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { themedSheets } from '../../../hooks/useColors';
import { shownTimes, spokenOccurrence } from '../../../services/wording';
import { colorStyles } from '../utils/colorStyles';
import GridButton from './GridButton';

const ROOMY_WIDTH = 90;
// Narrower than this, wrapping would break every word into scraps.
const WRAPPING_WIDTH = 34;

/** A block in the timeline or a bar in the strip: a tint of its colour with a solid left edge. */
export default function EventBlock({
  occurrence,
  isContinued,
  frame,
  color,
  scale,
  scheme,
  onPress,
}) {
  const styles = SHEETS[scheme];
  const { title, allDay, hasNotes, event } = occurrence;
  const isRoomy = frame.width >= ROOMY_WIDTH * scale;
  const lines = Math.max(1, Math.floor((frame.height - 3) / ((isRoomy ? 16 : 13) * scale)));
  const canWrap = frame.width >= WRAPPING_WIDTH * scale;
  const hasDetail = isRoomy && lines > 1 && !allDay;
  // In a narrow block the mark takes the last line, or the end of the only one.
  const markLines = hasNotes && !isRoomy && lines > 1 ? 1 : 0;
  return (
    <GridButton
      aria-label={spokenOccurrence(occurrence)}
      style={[
        isRoomy ? styles.roomyBlock : styles.block,
        hasNotes && !markLines && styles.beforeMark,
        isContinued && (markLines ? styles.continuedOverMark : styles.continued),
        colorStyles(color)[scheme],
        frame,
      ]}
      onPress={() => onPress(occurrence)}
    >
      <Text
        numberOfLines={canWrap ? Math.min(8, lines - Number(hasDetail) - markLines) : 1}
        ellipsizeMode={isRoomy ? 'tail' : 'clip'}
        maxFontSizeMultiplier={DENSE_FONT_SCALE}
        style={isRoomy ? styles.roomyTitle : canWrap ? styles.title : styles.clippedTitle}
      >
        {title}
      </Text>
      {hasDetail && (
        <Text numberOfLines={1} maxFontSizeMultiplier={DENSE_FONT_SCALE} style={styles.detail}>
          {event.location
            ? `${shownTimes(occurrence)} · ${event.location}`
            : shownTimes(occurrence)}
        </Text>
      )}
      {hasNotes && (
        <Text style={isRoomy && !isContinued ? styles.roomyMark : styles.mark}>
          <Icon name="document-text" size={isRoomy ? 13 : 10} color="mutedStrong" />
        </Text>
      )}
    </GridButton>
  );
}

const SHEETS = themedSheets((colors) => {
  const block = { position: 'absolute', overflow: 'hidden', borderRadius: 4 };
  const title = { fontSize: 11, lineHeight: 13, fontWeight: '500', color: colors.ink };
  return {
    block: { ...block, borderLeftWidth: 2, paddingLeft: 2, paddingTop: 1 },
    roomyBlock: { ...block, borderLeftWidth: 3, paddingLeft: 6, paddingRight: 4, paddingTop: 3 },
    beforeMark: { paddingRight: 16 },
    // The page opens in the daytime, where only the end of last night's event is in view.
    continued: { justifyContent: 'flex-end', paddingBottom: 3 },
    continuedOverMark: { justifyContent: 'flex-end', paddingBottom: 13 },
    title,
    // Wider than its block, so that no ellipsis takes the room of the few letters that fit.
    clippedTitle: { ...title, minWidth: 120 },
    roomyTitle: { fontSize: 13, lineHeight: 16, fontWeight: '600', color: colors.ink },
    detail: { fontSize: 12, lineHeight: 16, color: colors.mutedStrong },
    mark: { position: 'absolute', right: 1, bottom: 0 },
    roomyMark: { position: 'absolute', right: 3, top: 3 },
  };
});
