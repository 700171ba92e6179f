/** @jsxImportSource react */
import { Text, View } from 'react-native';
import Thumbnail from '../../../components/domain/Thumbnail';
import Tap from '../../../components/ui/Tap';
import { attempt } from '../../../hooks/queries/client';
import { setLink } from '../../../hooks/queries/notes';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { useOpen } from '../../../hooks/useOpen';
import { t } from '../../../locales';
import { shortDate } from '../../../services/wording';
import { describeProgress } from '../utils/describeRow';

function LinkedNote({ note, showsDate, styles, onOpen }) {
  const { id, heading, excerpt, day, firstPhoto } = note;
  const title = heading || t('notes.untitled');
  const detail = [describeProgress(note), excerpt].filter(Boolean).join(' · ');
  return (
    <View style={styles.card}>
      <Tap style={styles.note} onPress={() => onOpen({ id })}>
        {firstPhoto && <Thumbnail fileName={firstPhoto} size={44} />}
        <View style={styles.words}>
          <View style={styles.top}>
            <Text numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            {showsDate && <Text style={styles.date}>{shortDate(day)}</Text>}
          </View>
          {detail !== '' && (
            <Text numberOfLines={1} style={styles.detail}>
              {detail}
            </Text>
          )}
        </View>
      </Tap>
      <Tap
        aria-label={t('minutes.link.unlinkNamed', { title })}
        style={styles.unlink}
        onPress={() => attempt(setLink(id, null))}
      >
        <Text style={styles.unlinkText}>{t('minutes.link.unlink')}</Text>
      </Tap>
    </View>
  );
}

export default function LinkedNoteGroup({ label, notes, showsDates }) {
  const styles = SHEETS[useScheme()];
  const open = useOpen();
  if (notes.length === 0) return null;

  return (
    <View role="group" aria-label={label}>
      <Text role="heading" aria-level={2} style={styles.label}>
        {label}
      </Text>
      {notes.map((note) => (
        <LinkedNote
          key={note.id}
          note={note}
          showsDate={showsDates}
          styles={styles}
          onOpen={open.note}
        />
      ))}
    </View>
  );
}

const SHEETS = themedSheets((colors) => ({
  label: {
    padding: 16,
    paddingBottom: 8,
    fontSize: 14,
    lineHeight: 20,
    fontWeight: '700',
    color: colors.muted,
  },
  card: {
    flexDirection: 'row',
    marginHorizontal: 16,
    marginBottom: 10,
    borderWidth: 1,
    borderRadius: 12,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  note: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingLeft: 16,
  },
  words: { flex: 1 },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  title: { flexShrink: 1, fontSize: 16, lineHeight: 24, fontWeight: '500', color: colors.ink },
  date: { fontSize: 13, lineHeight: 18, color: colors.mutedStrong },
  detail: { fontSize: 13, lineHeight: 18, color: colors.muted },
  unlink: { paddingHorizontal: 16 },
  unlinkText: { fontSize: 12, color: colors.muted },
}));
