import Badge from '../../../components/ui/Badge';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { t } from '../../../locales';
import { describeSource } from '../../../services/actions/listed';

/** A note that stands for its actions with no day, and unfolds them. */
export default function FoldedNoteRow({ note, today, onToggle }) {
  const { noteId, count, isUnfolded } = note;
  const name = describeSource(note, today);
  return (
    <Tap
      aria-label={`${name}, ${t('actions.count', { count })}`}
      aria-expanded={isUnfolded}
      className="flex-row items-center gap-[13px] px-[13px] py-3.5"
      onPress={() => onToggle(noteId)}
    >
      <Icon name={isUnfolded ? 'chevron-down' : 'chevron-forward'} size={18} />
      <Txt numberOfLines={2} className="flex-1 text-[15px] font-semibold leading-5">
        {name}
      </Txt>
      {count > 0 && <Badge label={String(count)} />}
    </Tap>
  );
}
