import { View } from 'react-native';
import Thumbnail from '../../../components/domain/Thumbnail';
import SectionLabel from '../../../components/ui/SectionLabel';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { attempt } from '../../../hooks/queries/client';
import { setLink } from '../../../hooks/queries/notes';
import { useOpen } from '../../../hooks/useOpen';
import { t } from '../../../locales';
import { shortDate } from '../../../services/wording';
import { describeProgress } from '../utils/describeRow';

function LinkedNote({ note, showsDate, onOpen }) {
  const { id, heading, excerpt, day, firstPhoto } = note;
  const title = heading || t('notes.untitled');
  const detail = [describeProgress(note), excerpt].filter(Boolean).join(' · ');
  return (
    <View className="mx-4 mb-2.5 flex-row rounded-xl border border-border bg-card">
      <Tap className="flex-1 flex-row items-center gap-3 py-3 pl-4" onPress={() => onOpen({ id })}>
        {firstPhoto && <Thumbnail fileName={firstPhoto} size={44} />}
        <View className="flex-1">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Txt numberOfLines={1} className="shrink font-medium">
              {title}
            </Txt>
            {showsDate && (
              <Txt className="text-[13px] leading-[18px] text-muted-strong">{shortDate(day)}</Txt>
            )}
          </View>
          {detail !== '' && (
            <Txt numberOfLines={1} className="text-[13px] leading-[18px] text-muted">
              {detail}
            </Txt>
          )}
        </View>
      </Tap>
      <Tap
        aria-label={t('minutes.link.unlinkNamed', { title })}
        className="px-4"
        onPress={() => attempt(setLink(id, null))}
      >
        <Txt className="text-xs text-muted">{t('minutes.link.unlink')}</Txt>
      </Tap>
    </View>
  );
}

export default function LinkedNoteGroup({ label, notes, showsDates }) {
  const open = useOpen();
  if (notes.length === 0) return null;

  return (
    <View role="group" aria-label={label}>
      <SectionLabel className="pt-4">{label}</SectionLabel>
      {notes.map((note) => (
        <LinkedNote key={note.id} note={note} showsDate={showsDates} onOpen={open.note} />
      ))}
    </View>
  );
}
