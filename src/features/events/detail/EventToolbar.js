import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../components/ui/Button';
import { useUndoRoom } from '../../../hooks/useLayout';

/** Grows to lie under the Undo bar, so that the bar covers none of the page's controls. */
export default function EventToolbar({ onDuplicate, onDelete }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const undoRoom = useUndoRoom();
  return (
    <View
      className="flex-row items-end border-t border-border bg-card px-2"
      style={{ paddingBottom: bottom, minHeight: undoRoom }}
    >
      <Button
        look="plain"
        icon="copy-outline"
        label={t('events.duplicate')}
        className="min-h-[50px] flex-1"
        onPress={onDuplicate}
      />
      <Button
        look="danger"
        icon="trash-outline"
        label={t('common.delete')}
        className="min-h-[50px] flex-1"
        onPress={onDelete}
      />
    </View>
  );
}
