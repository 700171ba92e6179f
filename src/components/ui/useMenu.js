import { useActionSheet } from '@expo/react-native-action-sheet';
import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors, useScheme } from '../../hooks/useColors';
import { raiseTapShield } from './TapShield';

/** Returns `showMenu(title, items)`, where an item is `{ label, onPress, isDestructive }`. */
export function useMenu() {
  const { t } = useTranslation();
  const { showActionSheetWithOptions } = useActionSheet();
  const { bottom } = useSafeAreaInsets();
  const colors = useColors();
  const scheme = useScheme();
  const navigation = use(NavigationContext);
  return (title, items) => {
    // Android would open the menu behind the keyboard.
    Keyboard.dismiss();
    raiseTapShield();
    showActionSheetWithOptions(
      {
        title,
        options: [...items.map((item) => item.label), t('common.cancel')],
        cancelButtonIndex: items.length,
        destructiveButtonIndex: items.flatMap((item, index) => (item.isDestructive ? [index] : [])),
        userInterfaceStyle: scheme,
        destructiveColor: colors.error,
        textStyle: { color: colors.ink },
        titleTextStyle: { color: colors.muted },
        containerStyle: {
          backgroundColor: colors.card,
          borderTopLeftRadius: 16,
          borderTopRightRadius: 16,
          paddingBottom: bottom + 8,
        },
      },
      (index) => {
        raiseTapShield();
        // The library cannot close a menu, and a notification may have opened another screen under it.
        if (navigation?.isFocused() ?? true) items[index]?.onPress();
      },
    );
  };
}
