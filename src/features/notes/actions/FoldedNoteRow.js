/** @jsxImportSource react */
import { Text } from 'react-native';
import Badge from '../../../components/ui/Badge';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { describeSource } from '../../../services/actions/listed';

/** A note that stands for its actions with no day, and unfolds them. */
export default function FoldedNoteRow({ note, today, onToggle }) {
  const styles = SHEETS[useScheme()];
  const { noteId, count, isUnfolded } = note;
  const name = describeSource(note, today);
  return (
    <Tap
      aria-label={`${name}, ${t('actions.count', { count })}`}
      aria-expanded={isUnfolded}
      style={styles.row}
      onPress={() => onToggle(noteId)}
    >
      <Icon name={isUnfolded ? 'chevron-down' : 'chevron-forward'} size={18} />
      <Text numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      {count > 0 && <Badge label={String(count)} />}
    </Tap>
  );
}

const SHEETS = themedSheets((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 13,
    paddingHorizontal: 13,
    paddingVertical: 14,
  },
  name: { flex: 1, fontSize: 15, lineHeight: 20, fontWeight: '600', color: colors.ink },
}));
