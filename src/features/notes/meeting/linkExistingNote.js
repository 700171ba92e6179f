import { ask } from '../../../components/ui/dialog';
import { setLink } from '../../../hooks/queries/notes';
import { t } from '../../../locales';
import { readClock } from '../../../services/clock';
import { loadNoteLink } from '../../../services/notes/links';

/** Links a note to `target`. One that is linked elsewhere says where, and asks first. */
export async function linkExistingNote(noteId, target) {
  const link = await loadNoteLink(noteId, readClock());
  const linkedDay = link?.isWholeSeries ? undefined : link?.day;
  if (link && (link.eventId !== target.eventId || linkedDay !== target.day)) {
    const isConfirmed = await ask({
      title: t('minutes.move.title'),
      message: t('minutes.move.message', { title: link.title, when: link.when }),
      choices: [{ label: t('minutes.move.confirm') }],
    });
    if (!isConfirmed) return;
  }
  await setLink(noteId, target);
}
