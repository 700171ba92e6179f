import { useRef } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_APP_WIDTH } from '../../constants/layout';
import { useCloseOnBlur } from '../../hooks/useCloseOnBlur';
import { cn } from '../../utils/cn';
import Header from './Header';
import { guardPress } from './pressGuard';
import { SheetFocus } from './sheetFocus';

/** Open for as long as it is mounted. A sheet with a list in it needs `isTall`. */
export default function Sheet({ title, action, isTall = false, onClose, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const firstField = useRef(null);
  useCloseOnBlur(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      // On Android `autoFocus` comes before the window can take focus, and brings no keyboard.
      onShow={() => firstField.current?.focus()}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 items-center justify-end bg-scrim" style={{ paddingTop: top + 24 }}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            className="absolute inset-0"
            onPress={guardPress(onClose)}
          />
          <View
            className={cn(
              'w-full shrink overflow-hidden rounded-t-2xl bg-card',
              isTall && 'flex-1',
            )}
            style={{ maxWidth: MAX_APP_WIDTH, paddingBottom: bottom }}
          >
            <Header title={title} onClose={onClose}>
              {action}
            </Header>
            <SheetFocus value={firstField}>{children}</SheetFocus>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
