import { ask } from '../../../components/ui/dialog';
import { t } from '../../../locales';
import { pickFolder, saveFileToFolder, shareFile } from '../../../services/device/outbox';
import { shortDate } from '../../../services/wording';
import { showToast } from '../../../store/toast';
import { withService } from './withService';

const ICS = 'text/calendar';

const build = () => withService('exporting', (ical, onProgress) => ical.exportCalendar(onProgress));

export async function saveCalendarToFolder() {
  const file = await build();
  const folder = await pickFolder();
  if (!folder) return;
  showToast('success', t(`calendarFiles.${await saveFileToFolder(file, folder)}`), file.name);
}

export const shareCalendar = async () => shareFile(await build(), ICS);

const askForScope = ({ firstDay }) =>
  ask({
    title: t('calendarFiles.share.title'),
    message: t('calendarFiles.share.message'),
    choices: [
      { value: 'one', label: t('changes.scope.one'), detail: shortDate(firstDay) },
      { value: 'all', label: t('changes.scope.all'), detail: t('calendarFiles.share.all') },
    ],
  });

/** Takes an event's detail, and asks whether the date or its series is meant. */
export async function shareEvent({ occurrence, previous, next }) {
  const scope = previous || next ? await askForScope(occurrence) : 'all';
  if (!scope) return;
  const file = await withService('exporting', (ical, onProgress) =>
    ical.exportEvent(occurrence, scope, onProgress),
  );
  await shareFile(file, ICS);
}
