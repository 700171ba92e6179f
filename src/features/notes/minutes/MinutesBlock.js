/** @jsxImportSource react */
import { Text, View } from 'react-native';
import Thumbnail from '../../../components/domain/Thumbnail';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { t } from '../../../locales';
import LineBlock from '../reader/LineBlock';

/** A block of one note's lines. The first has the note's heading, and the last its photos. */
export default function MinutesBlock({ note, rows, isFirst, isLast, onOpen, onTick, onDue }) {
  const styles = SHEETS[useScheme()];
  const { id, date, name, photos } = note;
  return (
    <View style={[styles.block, isFirst && styles.first, isLast && styles.last]}>
      {isFirst && (
        <Tap
          aria-label={[date, name].filter(Boolean).join(', ')}
          accessibilityHint={t('minutes.openNote')}
          style={styles.heading}
          onPress={() => onOpen({ id })}
        >
          <View style={styles.words}>
            <Text style={styles.date}>{date}</Text>
            {name !== '' && <Text style={styles.name}>{name}</Text>}
          </View>
          <Icon name="chevron-forward" size={18} />
        </Tap>
      )}
      <LineBlock
        rows={rows}
        onTick={(action) => onTick({ ...action, noteId: id })}
        onDue={(action) => onDue({ ...action, noteId: id })}
        onPressAt={(at) => onOpen({ id, at })}
      />
      {isLast && photos.length > 0 && (
        <Tap
          aria-label={t('minutes.photos', { count: photos.length })}
          style={styles.photos}
          onPress={() => onOpen({ id })}
        >
          {photos.map(({ fileName }) => (
            <Thumbnail key={fileName} fileName={fileName} size={64} />
          ))}
        </Tap>
      )}
    </View>
  );
}

const SHEETS = themedSheets((colors) => ({
  block: { borderColor: colors.border, backgroundColor: colors.card },
  first: { borderTopWidth: 1 },
  last: { marginBottom: 10, paddingBottom: 12, borderBottomWidth: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  words: { flex: 1 },
  date: { fontSize: 14, lineHeight: 20, fontWeight: '700', color: colors.link },
  name: { fontSize: 14, lineHeight: 20, color: colors.mutedStrong },
  photos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'flex-start',
    gap: 8,
    paddingHorizontal: 16,
    paddingTop: 8,
  },
}));
