import { t } from '../../../locales';
import { loadOverviewText } from '../../../services/actions/overview';
import { readClock } from '../../../services/clock';
import { shareText } from '../../../services/device/outbox';
import { showToast } from '../../../store/toast';

export async function shareActions(filter) {
  const text = await loadOverviewText(filter, readClock());
  if ((await shareText(text, `${t('actions.title')}.txt`)) === 'copied') {
    showToast('success', t('actions.copied'), t('sharing.copiedHint'));
  }
}
