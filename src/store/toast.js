import Toast from 'react-native-toast-message';
import { t } from '../locales';
import { UserError } from '../utils/UserError';

/** `type` is 'success', 'info' or 'error'. */
export const showToast = (type, title, detail) => Toast.show({ type, text1: title, text2: detail });

export const messageOf = (error, fallback = t('common.saveFailed')) =>
  error instanceof UserError ? error.message : fallback;

export function showError(error, fallback) {
  if (!(error instanceof UserError)) console.error(error);
  showToast('error', messageOf(error, fallback));
}
