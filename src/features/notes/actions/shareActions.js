import { t } from '../../../locales';
import { loadOverviewText } from '../../../services/actions/overview';
import { readClock } from '../../../services/clock';
import { shareText } from '../../../services/device/outbox';
import { sayIfCopied } from '../../../store/toast';

export async function shareActions(filter) {
  const text = await loadOverviewText(filter, readClock());
  sayIfCopied(await shareText(text, `${t('actions.title')}.txt`), t('actions.copied'));
}
