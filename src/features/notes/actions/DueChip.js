import { View } from 'react-native';
import Icon from '../../../components/ui/Icon';
import Txt from '../../../components/ui/Txt';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { cn } from '../../../utils/cn';

export default function DueChip({ label, isLate }) {
  return (
    <View
      className={cn(
        'flex-row items-center gap-[3px] rounded-md px-1.5 py-0.5',
        isLate ? 'bg-warning-tint' : 'bg-input',
      )}
    >
      {isLate && <Icon name="alert-circle" size={14} color="warning" />}
      <Txt
        maxFontSizeMultiplier={DENSE_FONT_SCALE}
        className={cn(
          'text-xs',
          isLate ? 'font-bold text-warning' : 'font-medium text-muted-strong',
        )}
      >
        {label}
      </Txt>
    </View>
  );
}
