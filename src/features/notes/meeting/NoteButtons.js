import { View } from 'react-native';
import Button from '../../../components/ui/Button';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { useOpen } from '../../../hooks/useOpen';
import { t } from '../../../locales';
import { cn } from '../../../utils/cn';

/** The first button is the event's main action: its date's note, or with none yet a new one. */
export default function NoteButtons({ target, ownNoteId, hasMinutes, onLink }) {
  const open = useOpen();
  const [main, ...others] = [
    ownNoteId && {
      label: t('minutes.openNote'),
      icon: 'document-text',
      onPress: () => open.note({ id: ownNoteId }),
    },
    { label: t('minutes.link.new'), icon: 'add', onPress: () => open.newNote(target) },
    { label: t('minutes.link.existing'), icon: 'link', onPress: onLink },
    hasMinutes && {
      label: t('minutes.title'),
      icon: 'documents-outline',
      onPress: () => open.minutes(target),
    },
  ].filter(Boolean);
  return (
    <View className="gap-2 px-4 pt-4">
      <Button {...main} />
      <View className="flex-row gap-2">
        {others.map(({ label, icon, onPress }) => (
          <Tap
            key={label}
            className={cn(
              'flex-1 items-center rounded-lg bg-accent-tint px-0.5 py-1.5',
              others.length < 3 ? 'flex-row gap-1.5' : 'justify-start',
            )}
            onPress={onPress}
          >
            <Icon name={icon} size={18} color="onAccentTint" />
            <Txt
              maxFontSizeMultiplier={DENSE_FONT_SCALE}
              className="shrink text-center text-[13px] font-semibold leading-[18px] text-on-accent-tint"
            >
              {label}
            </Txt>
          </Tap>
        ))}
      </View>
    </View>
  );
}
