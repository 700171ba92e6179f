import { View } from 'react-native';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { useAppWidth } from '../../../hooks/useLayout';
import { cn } from '../../../utils/cn';

/**
 * Choices of `{ value, text, name, span }` that share a row, or fill a grid of `columns`. `chosen`
 * lists the values that are on, and `isMultiple` makes them checkboxes.
 */
export default function ChoiceGrid({
  label,
  choices,
  chosen,
  columns,
  isMultiple,
  isRound,
  className,
  onPick,
}) {
  // On the narrowest phones, seven columns need the margins to stay a thumb wide.
  const isTight = useAppWidth() < 336 && columns === 7;
  return (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      className={cn('flex-row flex-wrap', isTight ? 'px-1.5' : 'px-3.5', className)}
    >
      {choices.map(({ value, text, name = text, span = 1 }) => {
        const isOn = chosen.includes(value);
        return (
          <Tap
            key={value}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isOn}
            aria-label={name}
            className={cn('px-0.5', !columns && 'grow', isRound && 'items-center')}
            // Rounded down, so that the last of a row never wraps.
            style={columns && { width: `${(Math.floor(10_000 / columns) * span) / 100}%` }}
            onPress={() => onPick(value)}
          >
            <View
              className={cn(
                'items-center justify-center',
                isRound ? 'h-10 w-10 rounded-full' : 'min-h-9 rounded-lg px-1',
                isOn ? 'bg-accent' : 'bg-input',
              )}
            >
              <Txt
                maxFontSizeMultiplier={columns && DENSE_FONT_SCALE}
                className={cn('text-[13px] font-medium', isOn && 'text-on-accent')}
              >
                {text}
              </Txt>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}
