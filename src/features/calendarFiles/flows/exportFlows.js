import { ask } from '../../../components/ui/dialog';
import { t } from '../../../locales';
import { readClock } from '../../../services/clock';
import {
  pickFolder,
  saveFileToFolder,
  shareFile,
  shareText,
} from '../../../services/device/outbox';
import { shortDate } from '../../../services/wording';
import { sayIfCopied, showToast } from '../../../store/toast';
import { eventAsText } from '../utils/eventAsText';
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

function askForForm({ occurrence, previous, next }) {
  const say = (key, values) => t(`calendarFiles.share.${key}`, values);
  const files =
    previous || next
      ? [
          {
            value: 'one',
            label: t('changes.scope.one'),
            detail: say('one', { date: shortDate(occurrence.firstDay) }),
          },
          { value: 'all', label: t('changes.scope.all'), detail: say('all') },
        ]
      : [{ value: 'all', label: say('file'), detail: say('fileDetail') }];
  return ask({
    title: say('title'),
    message: say('message'),
    choices: [{ value: 'text', label: say('text'), detail: say('textDetail') }, ...files],
  });
}

/** Takes an event's detail, and asks whether to send it as text, or its date or series as a file. */
export async function shareEvent(detail) {
  const { occurrence } = detail;
  const scope = await askForForm(detail);
  if (scope === 'text') {
    const outcome = await shareText(eventAsText(occurrence, readClock()));
    sayIfCopied(outcome, t('calendarFiles.share.copied'));
  } else if (scope) {
    const file = await withService('exporting', (ical, onProgress) =>
      ical.exportEvent(occurrence, scope, onProgress),
    );
    await shareFile(file, ICS);
  }
}
