import { useId } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../locales';
import { cn } from '../../utils/cn';
import Tap from './Tap';
import Txt from './Txt';

function Choice({ label, detail, isDestructive, onPress }) {
  const detailId = useId();
  return (
    <Tap
      aria-label={label}
      accessibilityHint={detail}
      aria-describedby={detail ? detailId : undefined}
      className="min-h-12 gap-0.5 border-t border-border px-5 py-2.5"
      onPress={onPress}
    >
      <Txt className={cn('text-center font-semibold', isDestructive ? 'text-error' : 'text-link')}>
        {label}
      </Txt>
      {Boolean(detail) && (
        <Txt id={detailId} className="text-center text-[13px] leading-[18px] text-muted">
          {detail}
        </Txt>
      )}
    </Tap>
  );
}

/** A question from `ask`. All of it scrolls but the way out. */
export default function QuestionCard({ question }) {
  const { title, message, choices, cancelLabel = t('common.cancel'), answer } = question;
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 items-center justify-center bg-scrim px-6"
      style={{ paddingTop: top + 24, paddingBottom: bottom + 24 }}
      onAccessibilityEscape={() => answer(null)}
    >
      <View className="w-full max-w-[320px] shrink overflow-hidden rounded-2xl bg-card">
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          <View className="gap-1.5 p-5">
            <Txt role="heading" aria-level={2} className="text-center font-bold">
              {title}
            </Txt>
            {Boolean(message) && <Txt className="text-center text-sm text-muted">{message}</Txt>}
          </View>
          {choices.map(({ value = true, ...choice }) => (
            <Choice key={choice.label} {...choice} onPress={() => answer(value)} />
          ))}
        </ScrollView>
        <Choice label={cancelLabel} onPress={() => answer(null)} />
      </View>
    </View>
  );
}
