import { Text, View } from 'react-native';
import Icon from '../components/ui/Icon';
import { useClock } from '../hooks/useClock';
import { useColors } from '../hooks/useColors';
import { dayOfMonth } from '../utils/days';

const GLYPHS = { Calendar: 'calendar-clear', Notes: 'document-text', Settings: 'settings' };

export default function TabGlyph({ name, isActive }) {
  const { today } = useClock();
  const colors = useColors();
  return (
    <View aria-hidden>
      <Icon
        name={isActive ? GLYPHS[name] : `${GLYPHS[name]}-outline`}
        size={28}
        color={isActive ? 'onAccent' : 'muted'}
      />
      {name === 'Calendar' && (
        <Text
          allowFontScaling={false}
          className="absolute inset-x-0 bottom-[4px] text-center text-[11px] font-bold"
          style={{ color: isActive ? colors.accent : colors.mutedStrong }}
        >
          {dayOfMonth(today)}
        </Text>
      )}
    </View>
  );
}
