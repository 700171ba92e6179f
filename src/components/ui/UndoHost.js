import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { UNDO_BAR_HEIGHT } from '../../constants/layout';
import { attempt, undoLastChange } from '../../hooks/queries/client';
import { useTabBarTop } from '../../hooks/useLayout';
import { useUndoStore } from '../../store/undoStore';
import Button from './Button';
import Txt from './Txt';

/** Floats clear of every header and toolbar, over content that can be scrolled from under it. */
export default function UndoHost() {
  const { t } = useTranslation();
  const { offer } = useUndoStore();
  const bottom = useTabBarTop() + 8;
  if (!offer) return null;
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      style={{ position: 'absolute', left: 16, right: 16, bottom, alignItems: 'center' }}
    >
      <View
        role="status"
        className="max-w-full flex-row items-center gap-2 rounded-3xl border border-border bg-card pl-5 pr-2"
        style={{ minHeight: UNDO_BAR_HEIGHT, boxShadow: '0 6px 16px rgba(0, 0, 0, 0.14)' }}
      >
        <Txt numberOfLines={2} className="shrink text-[15px] font-bold">
          {offer.title}
        </Txt>
        <Button look="plain" label={t('common.undo')} onPress={() => attempt(undoLastChange())} />
      </View>
    </KeyboardStickyView>
  );
}
