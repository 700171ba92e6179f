import { useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { t } from '../../../locales';
import { cn } from '../../../utils/cn';
import { lineAround } from '../../../utils/noteLines';
import { shiftLines, styleOf, toggleStyle } from '../editor/edits/lineStyles';
import { toggleBold } from '../editor/edits/toggleBold';

const lineStyle = (name) => ({
  name,
  isLineStyle: true,
  edit: (input) => toggleStyle(input, name),
});

const TOOLS = [
  { ...lineStyle('heading'), sign: 'H' },
  { ...lineStyle('item'), icon: 'list' },
  { ...lineStyle('numbered'), sign: '1.' },
  { ...lineStyle('action'), icon: 'checkbox-outline' },
  { name: 'outdent', icon: 'return-down-back', edit: (input) => shiftLines(input, -1) },
  { name: 'indent', icon: 'return-down-forward', edit: (input) => shiftLines(input, 1) },
  { name: 'bold', sign: 'B', edit: toggleBold },
];

/** Styles the selected lines. The next key closes it, when no finger is over it. */
export default function StyleRow({ draft, onClose }) {
  const current = useStore(draft, ({ text, selection }) =>
    styleOf(lineAround(text, selection.start)),
  );

  useEffect(
    () =>
      draft.subscribe((now, before) => {
        if (now.text !== before.text && now.placed === before.placed) onClose();
      }),
    [draft, onClose],
  );

  return (
    <View role="group" aria-label={t('notes.style.menu')} className="flex-row px-1 pt-1">
      {TOOLS.map(({ name, sign, icon, isLineStyle, edit }) => (
        <Tap
          key={name}
          {...(isLineStyle && { role: 'checkbox', 'aria-checked': name === current })}
          aria-label={t(`notes.style.${name}`)}
          className={cn('flex-1 items-center rounded-lg', name === current && 'bg-accent-tint')}
          onPress={() => draft.rewrite(edit)}
        >
          <View className="h-6 justify-center">
            {icon && <Icon name={icon} color="ink" />}
            {sign && (
              <Txt allowFontScaling={false} className="text-[17px] font-extrabold">
                {sign}
              </Txt>
            )}
          </View>
          <Txt
            numberOfLines={1}
            // With a line height, iOS can find that no size fits, and then takes 4 points.
            adjustsFontSizeToFit
            maxFontSizeMultiplier={DENSE_FONT_SCALE}
            className="text-[10px] text-muted-strong"
          >
            {t(`notes.style.${name}`)}
          </Txt>
        </Tap>
      ))}
    </View>
  );
}
