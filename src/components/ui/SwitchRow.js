import { Switch } from 'react-native';
import { useColors } from '../../hooks/useColors';
import Row from './Row';

export default function SwitchRow({ label, value, onChange, ...props }) {
  const colors = useColors();
  return (
    <Row label={label} {...props}>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.track, true: colors.accent }}
        thumbColor={colors.onAccent}
        activeThumbColor={colors.onAccent}
      />
    </Row>
  );
}
