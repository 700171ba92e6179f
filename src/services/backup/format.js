import { t } from '../../locales';
import { takeStart } from '../../utils/text';
import { UserError } from '../../utils/UserError';

const MAX_BACKUP_BYTES = 2 ** 30;
/** A JavaScript string cannot be much longer than this. */
const MAX_DATA_BYTES = 2 ** 28;
/** Room for the zip's own headers around a full backup. */
export const MAX_FILE_BYTES = MAX_BACKUP_BYTES + 2 ** 25;
const MAX_NAME_SHOWN = 60;

/** `cause` is a key under `backup.causes`, and `name` the file, table or field at fault. */
export const invalidBackup = (cause, name = '') =>
  new UserError(t('backup.invalid'), {
    detail: t(`backup.causes.${cause}`, { name: takeStart(name, MAX_NAME_SHOWN) }),
  });

export function assertWithinLimits({ totalBytes, dataBytes }) {
  if (totalBytes > MAX_BACKUP_BYTES) throw new UserError(t('backup.tooLarge'));
  if (dataBytes > MAX_DATA_BYTES) throw new UserError(t('backup.tooMuchText'));
}

export const countsOf = ({ events, notes, attachments }) => ({
  events: events.length,
  notes: notes.length,
  attachments: attachments.length,
});
