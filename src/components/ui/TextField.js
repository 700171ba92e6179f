import { use } from 'react';
import { TextInput, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { cn } from '../../utils/cn';
import FieldError from './FieldError';
import Icon from './Icon';
import { SheetFocus } from './sheetFocus';
import Txt from './Txt';

/** The label is the placeholder, or with `keepsLabel` a line over the field. */
export default function TextField({
  label,
  keepsLabel,
  error,
  icon,
  accessory,
  className,
  ...props
}) {
  const colors = useColors();
  const sheetFocus = use(SheetFocus);
  return (
    <View>
      {keepsLabel && (
        <Txt aria-hidden className="pb-1.5 text-sm font-bold text-muted">
          {label}
        </Txt>
      )}
      <View
        className={cn(
          'flex-row items-center gap-2 rounded-xl border bg-input pl-3.5',
          error ? 'border-error' : 'border-transparent',
        )}
      >
        {icon && <Icon name={icon} size={18} color="mutedStrong" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={keepsLabel ? undefined : label}
          placeholderTextColor={colors.hint}
          className={cn(
            'min-h-[46px] min-w-0 flex-1 pr-3.5 text-[16px] text-ink web:outline-none web:placeholder-shown:text-hint',
            className,
          )}
          {...props}
          {...(props.autoFocus && sheetFocus && { autoFocus: false, ref: sheetFocus })}
        />
        {accessory}
      </View>
      <FieldError message={error} className="px-1" />
    </View>
  );
}
