import { useRef } from 'react';
import { Switch, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { acceptPress } from './pressGuard';
import Row from './Row';

export default function SwitchRow({ label, value, onChange, ...props }) {
  const colors = useColors();
  const isStrayTap = useRef(false);

  // A switch tells nothing of the touch that turned it, so the guard hears of that touch first.
  function handleTouch(event) {
    isStrayTap.current = !acceptPress(event);
    return false;
  }

  function handleChange(next) {
    if (!isStrayTap.current) onChange(next);
    isStrayTap.current = false;
  }

  return (
    <Row label={label} {...props}>
      <View onStartShouldSetResponderCapture={handleTouch}>
        <Switch
          // A switch ignores `aria-label` on phones.
          accessibilityLabel={label}
          value={value}
          onValueChange={handleChange}
          trackColor={{ false: colors.track, true: colors.accent }}
          thumbColor={colors.onAccent}
          activeThumbColor={colors.onAccent}
        />
      </View>
    </Row>
  );
}
