import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/ui/Button';
import SectionLabel from '../../../components/ui/SectionLabel';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { attempt } from '../../../hooks/queries/client';
import { setLink } from '../../../hooks/queries/notes';
import { useOpen } from '../../../hooks/useOpen';
import { shortDate } from '../../../services/wording';

// A daily meeting gathers hundreds of notes.
const PAGE_SIZE = 10;

export default function LinkedNoteGroup({ label, notes }) {
  const { t } = useTranslation();
  const open = useOpen();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (notes.length === 0) return null;

  return (
    <View role="group" aria-label={label}>
      <SectionLabel className="pt-4">{label}</SectionLabel>
      {notes.slice(0, shownCount).map(({ id, heading, excerpt, day }) => {
        const title = heading || t('notes.untitled');
        const detail = [day && shortDate(day), excerpt].filter(Boolean).join(' · ');
        return (
          <View
            key={id}
            className="mx-4 mb-2.5 flex-row items-center rounded-xl border border-border bg-card"
          >
            <Tap className="flex-1 py-3 pl-4" onPress={() => open.note({ id })}>
              <Txt numberOfLines={1} className="font-medium">
                {title}
              </Txt>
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
              <Txt className="text-[13px] font-semibold text-link">{t('notes.link.unlink')}</Txt>
            </Tap>
          </View>
        );
      })}
      {notes.length > shownCount && (
        <Button
          look="plain"
          label={t('notes.link.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE * 3)}
        />
      )}
    </View>
  );
}
