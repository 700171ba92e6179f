import Toast from 'react-native-toast-message';
import { t } from '../locales';
import { announce } from '../services/device/screenReader';
import { UserError } from '../utils/UserError';

/** `type` is 'success', 'info' or 'error'. One with a second line stays longer, to be read. */
export function showToast(type, title, detail) {
  Toast.show({ type, text1: title, text2: detail, visibilityTime: detail ? 6000 : 3000 });
  announce(detail ? `${title}. ${detail}` : title);
}

/** Takes what sharing text resolved to. Where a browser could only copy it, says so under `title`. */
export function sayIfCopied(outcome, title) {
  if (outcome === 'copied') showToast('success', title, t('sharing.copiedHint'));
}

export const messageOf = (error, fallback = t('common.saveFailed')) =>
  error instanceof UserError ? error.message : fallback;

export function showError(error, fallback) {
  if (error instanceof UserError) return showToast('error', error.message, error.detail);
  console.error(error);
  return showToast('error', messageOf(error, fallback));
}
