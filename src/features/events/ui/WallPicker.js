import DateTimePicker from '@react-native-community/datetimepicker';
import { View } from 'react-native';
import { useColors, useScheme } from '../../../hooks/useColors';
import { pickerProps } from '../utils/pickerProps';

/** iOS: the system's picker, inline. `mode` 'date' gives a day, and 'time' a minute of the day. */
export default function WallPicker(props) {
  const isDate = props.mode === 'date';
  return (
    <View className="items-center">
      <DateTimePicker
        {...pickerProps(props)}
        display={isDate ? 'inline' : 'spinner'}
        // The app shows times as HH:mm, and on iOS only a locale can ask for that.
        locale={isDate ? undefined : 'en_GB'}
        themeVariant={useScheme()}
        accentColor={useColors().link}
      />
    </View>
  );
}
