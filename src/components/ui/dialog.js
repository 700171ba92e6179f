import { Alert } from 'react-native';
import { t } from '../../locales';

/** Resolves to the `value` of the chosen `{ label, value, isDestructive }`, or to null. */
export const ask = ({ title, message, choices, cancelLabel = t('common.cancel') }) =>
  new Promise((resolve) => {
    const buttons = choices.map(({ label, value = true, isDestructive }) => ({
      text: label,
      style: isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(value),
    }));
    const cancel = () => resolve(null);
    Alert.alert(
      title,
      message,
      [{ text: cancelLabel, style: 'cancel', onPress: cancel }, ...buttons],
      {
        cancelable: true,
        onDismiss: cancel,
      },
    );
  });
