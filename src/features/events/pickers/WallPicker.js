import DateTimePicker from '@react-native-community/datetimepicker';
import { View } from 'react-native';
import { usePreferences } from '../../../hooks/queries/settings';
import { useClock } from '../../../hooks/useClock';
import { useColors, useScheme } from '../../../hooks/useColors';
import { pickerProps } from './pickerProps';

/** iOS: the system's picker, inline. `mode` 'date' gives a day, and 'time' a minute of the day. */
export default function WallPicker(props) {
  const isDate = props.mode === 'date';
  const { weekStart } = usePreferences();
  const { is24Hour } = useClock();
  // On iOS the library takes neither the week's first day nor the clock's format, only a locale.
  const isBritish = isDate ? weekStart === 1 : is24Hour;
  return (
    <View className="items-center">
      <DateTimePicker
        {...pickerProps(props)}
        display={isDate ? 'inline' : 'spinner'}
        locale={isBritish ? 'en_GB' : 'en_US'}
        themeVariant={useScheme()}
        accentColor={useColors().link}
      />
    </View>
  );
}
