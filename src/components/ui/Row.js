import { useId } from 'react';
import { View } from 'react-native';
import { cn } from '../../utils/cn';
import Icon from './Icon';
import Tap from './Tap';
import Txt from './Txt';

/**
 * A form or settings row. One that can be pressed ends in a chevron, unless it has `children`. A
 * `hint` looks like a `detail`, but is no part of the row's spoken name.
 */
export default function Row({ label, detail, hint, value, leading, children, onPress, ...props }) {
  const Container = onPress ? Tap : View;
  const hintId = useId();
  const line = detail ?? hint;
  return (
    <Container
      className="flex-row items-center gap-3 bg-card pl-4"
      {...(onPress && { onPress })}
      {...(hint && { 'aria-label': label, 'aria-describedby': hintId, accessibilityHint: hint })}
      {...props}
    >
      {leading}
      <View className="min-h-[50px] flex-1 flex-row items-center gap-2 border-b border-input pr-4">
        <View className={cn('py-2', value ? 'shrink grow' : 'flex-1')}>
          <Txt>{label}</Txt>
          {line && (
            <Txt id={hint && hintId} className="text-[13px] text-muted">
              {line}
            </Txt>
          )}
        </View>
        {value && <Txt className="shrink text-right text-muted">{value}</Txt>}
        {children ?? (onPress && <Icon name="chevron-forward" size={18} />)}
      </View>
    </Container>
  );
}
