import { t } from '../../locales';
import { UserError } from '../../utils/UserError';

const MAX_BACKUP_BYTES = 2 ** 30;
/** A JavaScript string cannot be much longer than this. */
const MAX_DATA_BYTES = 2 ** 28;
/** Room for the zip's own headers around a full backup. */
export const MAX_FILE_BYTES = MAX_BACKUP_BYTES + 2 ** 25;

export const invalidBackup = (reason) =>
  new UserError(t('backup.invalid'), { cause: new Error(reason) });

export function assertWithinLimits({ totalBytes, dataBytes }) {
  if (totalBytes > MAX_BACKUP_BYTES) throw new UserError(t('backup.tooLarge'));
  if (dataBytes > MAX_DATA_BYTES) throw new UserError(t('backup.tooMuchText'));
}

export const countsOf = ({ events, notes, attachments }) => ({
  events: events.length,
  notes: notes.length,
  attachments: attachments.length,
});
