import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SectionLabel from '../../../components/ui/SectionLabel';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { attempt } from '../../../hooks/queries/client';
import { setLink } from '../../../hooks/queries/notes';
import { useOpen } from '../../../hooks/useOpen';
import { shortDate } from '../../../services/wording';
import { describeProgress } from '../utils/describeRow';

export default function LinkedNoteGroup({ label, notes, showsDates }) {
  const { t } = useTranslation();
  const open = useOpen();
  if (notes.length === 0) return null;

  return (
    <View role="group" aria-label={label}>
      <SectionLabel className="pt-4">{label}</SectionLabel>
      {notes.map((note) => {
        const { id, heading, excerpt, day } = note;
        const title = heading || t('notes.untitled');
        const detail = [describeProgress(note), excerpt].filter(Boolean).join(' · ');
        return (
          <View
            key={id}
            className="mx-4 mb-2.5 flex-row items-center rounded-xl border border-border bg-card"
          >
            <Tap className="flex-1 py-3 pl-4" onPress={() => open.note({ id })}>
              <View className="flex-row flex-wrap items-baseline gap-x-2">
                <Txt numberOfLines={1} className="shrink font-medium">
                  {title}
                </Txt>
                {showsDates && (
                  <Txt className="text-[13px] text-muted-strong">{shortDate(day)}</Txt>
                )}
              </View>
              {detail !== '' && (
                <Txt numberOfLines={1} className="text-[13px] text-muted">
                  {detail}
                </Txt>
              )}
            </Tap>
            <Tap
              aria-label={t('notes.link.unlinkNamed', { title })}
              className="self-stretch px-4"
              onPress={() => attempt(setLink(id, null))}
            >
              <Txt className="text-xs text-muted">{t('notes.link.unlink')}</Txt>
            </Tap>
          </View>
        );
      })}
    </View>
  );
}
