import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { cn } from '../../utils/cn';
import Icon from './Icon';
import Txt from './Txt';

const LOOKS = {
  success: { icon: 'checkmark', color: 'success', tint: 'bg-success-tint' },
  info: { icon: 'information', color: 'onAccentTint', tint: 'bg-accent-tint' },
  error: { icon: 'alert', color: 'error', tint: 'bg-error-tint' },
};

function renderToast({ type, text1, text2, isVisible }) {
  if (!isVisible) return null;
  const { icon, color, tint } = LOOKS[type];
  return (
    <View
      accessible
      role="alert"
      className="w-[90%] flex-row items-center gap-3 rounded-3xl border border-border bg-card px-4 py-3"
      style={{ boxShadow: '0 6px 16px rgba(0, 0, 0, 0.14)' }}
    >
      <View className={cn('h-9 w-9 items-center justify-center rounded-full', tint)}>
        <Icon name={icon} color={color} />
      </View>
      <View className="flex-1">
        <Txt className="text-[15px] font-bold">{text1}</Txt>
        {text2 && <Txt className="text-[13px] text-muted">{text2}</Txt>}
      </View>
    </View>
  );
}

const RENDERERS = { success: renderToast, info: renderToast, error: renderToast };

export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  // It takes no touches, so the controls under it stay in reach.
  return (
    <View pointerEvents="none" className="absolute inset-x-0 top-0">
      <Toast config={RENDERERS} topOffset={top + 60} swipeable={false} />
    </View>
  );
}
