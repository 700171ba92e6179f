/** @jsxImportSource react */
import { memo } from 'react';
import { Text, View } from 'react-native';
import Thumbnail from '../../../components/domain/Thumbnail';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { describeLink, describeProgress } from '../utils/describeRow';

const LINES = { heading: 24, excerpt: 20, foot: 20 };
const PHOTO = 44;
const PADDING = 12;
const BORDER = 1;
const GAP = 10;

/**
 * No line of a card wraps, so the list knows its height and has nothing to measure. The card is
 * given that height, since Android 14 enlarges tall lines by less than `fontScale`.
 */
export function heightOfCard({ excerpt, linkedTitle, actionCount, firstPhoto }, fontScale) {
  const hasFoot = linkedTitle !== null || actionCount > 0;
  const words = LINES.heading + (excerpt ? LINES.excerpt : 0) + (hasFoot ? LINES.foot : 0);
  const inside = Math.max(Math.ceil(words * fontScale), firstPhoto ? PHOTO : 0);
  return inside + 2 * (PADDING + BORDER) + GAP;
}

function NoteCard({ note, height, onPress, onMenu }) {
  const styles = SHEETS[useScheme()];
  const { excerpt, pinned, firstPhoto, color } = note;
  const link = describeLink(note);
  const progress = describeProgress(note);
  const heading = note.heading || t('notes.untitled');
  const marks = [
    pinned && t('noteList.pinned'),
    link && `${t('noteList.linked')}, ${link}`,
    progress,
    firstPhoto && t('noteList.hasPhotos'),
  ];
  return (
    <Tap
      aria-label={[heading, excerpt, ...marks].filter(Boolean).join(', ')}
      style={[styles.card, firstPhoto && styles.withPhoto, { height: height - GAP }]}
      onPress={() => onPress(note)}
      onLongPress={onMenu && (() => onMenu(note))}
    >
      <Text numberOfLines={1} style={styles.heading}>
        {color && <Text style={{ color }}>● </Text>}
        {heading}
      </Text>
      {excerpt !== '' && (
        <Text numberOfLines={1} style={styles.excerpt}>
          {excerpt}
        </Text>
      )}
      {(link || progress) && (
        <View style={styles.foot}>
          {link && <Icon name="link" size={14} />}
          {link && (
            <Text numberOfLines={1} style={styles.link}>
              {link}
            </Text>
          )}
          {progress && <Text style={styles.progress}>{progress}</Text>}
        </View>
      )}
      {firstPhoto && (
        <View style={styles.photo}>
          <Thumbnail fileName={firstPhoto} size={PHOTO} />
        </View>
      )}
    </Tap>
  );
}

export default memo(NoteCard);

const FOOT = { fontSize: 12, lineHeight: LINES.foot };

const SHEETS = themedSheets((colors) => ({
  card: {
    marginHorizontal: 16,
    marginBottom: GAP,
    paddingHorizontal: 16,
    paddingVertical: PADDING,
    borderWidth: BORDER,
    borderRadius: 12,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  withPhoto: { paddingRight: 16 + PHOTO + PADDING },
  photo: { position: 'absolute', top: 0, right: 16, bottom: 0, justifyContent: 'center' },
  foot: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  heading: {
    fontSize: 16,
    lineHeight: LINES.heading,
    fontWeight: '500',
    color: colors.ink,
  },
  excerpt: { fontSize: 13, lineHeight: LINES.excerpt, color: colors.muted },
  link: { ...FOOT, flexShrink: 1, paddingRight: 4, color: colors.muted },
  progress: { ...FOOT, flexShrink: 0, fontWeight: '600', color: colors.link },
}));
