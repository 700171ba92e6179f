import { t } from '../../../locales';
import { withProgress } from '../../../store/progressStore';

/** Runs `task(ical, onProgress)` under a progress bar. The service is loaded only now. */
export const withService = (label, task) =>
  withProgress(t(`calendarFiles.${label}`), async (onProgress) =>
    task(await import('../../../services/ical'), onProgress),
  );
