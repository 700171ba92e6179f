/** @jsxImportSource react */
import { memo } from 'react';
import { Text, View } from 'react-native';
import Thumbnail from '../../../components/domain/Thumbnail';
import Badge from '../../../components/ui/Badge';
import Dot from '../../../components/ui/Dot';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { describeLink, describeProgress } from '../utils/describeRow';

function NoteCard({ note, color, onPress, onMenu }) {
  const styles = SHEETS[useScheme()];
  const { excerpt, pinned, firstPhoto } = note;
  const link = describeLink(note);
  const progress = describeProgress(note);
  const heading = note.heading || t('notes.untitled');
  const marks = [
    pinned && t('notes.pinned'),
    link && `${t('notes.linked')}, ${link}`,
    progress,
    firstPhoto && t('notes.hasPhotos'),
  ];
  return (
    <Tap
      aria-label={[heading, excerpt, ...marks].filter(Boolean).join(', ')}
      style={styles.card}
      onPress={() => onPress(note)}
      onLongPress={onMenu && (() => onMenu(note))}
    >
      <View style={styles.words}>
        <View style={styles.top}>
          {color && <Dot color={color} size={8} />}
          <Text numberOfLines={1} style={styles.heading}>
            {heading}
          </Text>
          {pinned && <Badge label={t('notes.pinned')} />}
        </View>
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
      </View>
      {firstPhoto && <Thumbnail fileName={firstPhoto} size={44} />}
    </Tap>
  );
}

export default memo(NoteCard);

const SHEETS = themedSheets((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: 16,
    marginBottom: 10,
    padding: 16,
    borderWidth: 1,
    borderRadius: 12,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { flex: 1, gap: 2 },
  top: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  heading: { flexShrink: 1, fontSize: 16, lineHeight: 24, fontWeight: '500', color: colors.ink },
  excerpt: { fontSize: 13, lineHeight: 18, color: colors.muted },
  foot: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingTop: 2 },
  link: { flexShrink: 1, paddingRight: 8, fontSize: 12, lineHeight: 16, color: colors.muted },
  progress: { flexShrink: 0, fontSize: 12, lineHeight: 16, fontWeight: '600', color: colors.link },
}));
