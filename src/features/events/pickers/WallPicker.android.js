import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { usePreferences } from '../../../hooks/queries/settings';
import { useClock } from '../../../hooks/useClock';
import { pickerProps } from './pickerProps';

/** Android's pickers are dialogs, so this opens one as it mounts and draws nothing. */
export default function WallPicker({ mode, value, onChange, onClose }) {
  const { weekStart } = usePreferences();
  const { is24Hour } = useClock();
  const open = useEffectEvent(() => {
    function handleChange(picked) {
      onClose();
      onChange(picked);
    }
    DateTimePickerAndroid.open({
      ...pickerProps({ mode, value, onChange: handleChange }),
      is24Hour,
      firstDayOfWeek: weekStart,
      onDismiss: onClose,
    });
  });
  useEffect(() => open(), []);
  return null;
}
