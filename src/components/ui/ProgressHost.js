import { useEffect } from 'react';
import { View } from 'react-native';
import { captureBackButton } from '../../services/device/backButton';
import { useProgressStore } from '../../store/progressStore';
import Txt from './Txt';

// Not a Modal: iOS cannot open the share sheet while one is still closing.
export default function ProgressHost() {
  const { label, done } = useProgressStore();
  useEffect(() => (label ? captureBackButton() : undefined), [label]);
  if (!label) return null;
  const percent = Math.round(done * 100);
  return (
    <View
      accessibilityViewIsModal
      className="absolute inset-0 items-center justify-center bg-scrim p-8"
    >
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="w-full max-w-[300px] gap-4 rounded-2xl bg-card p-5"
      >
        <Txt className="text-center font-semibold">{label}</Txt>
        <View className="h-1.5 overflow-hidden rounded-full bg-input">
          <View
            className="h-full rounded-full bg-accent"
            style={{ width: `${Math.max(4, percent)}%` }}
          />
        </View>
      </View>
    </View>
  );
}
