import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../../components/ui/Button';
import { ask } from '../../../components/ui/dialog';
import Txt from '../../../components/ui/Txt';
import { guardUnload } from '../../../services/device/unload';
import { messageOf } from '../../../store/toast';

/** Holds the screen until the last words are stored, and shows a save that failed. */
export default function SaveGuard({ autosave }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, error } = useStore(autosave.status);

  useEffect(() => (isDirty ? guardUnload(autosave.flush) : undefined), [isDirty, autosave]);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!(await autosave.flush())) {
      const isConfirmed = await ask({
        title: t('notes.unsaved.title'),
        message: t('notes.unsaved.message'),
        choices: [{ label: t('notes.unsaved.confirm'), isDestructive: true }],
        cancelLabel: t('common.keepEditing'),
      });
      if (!isConfirmed) return;
      await autosave.discard();
    }
    navigation.dispatch(data.action);
  });

  if (!error) return null;
  return (
    <View className="flex-row items-center bg-warning-tint py-1 pl-4">
      <Txt role="alert" className="flex-1 text-[13px] font-semibold text-warning">
        {messageOf(error, t('notes.saveFailed'))}
      </Txt>
      <Button look="plain" label={t('common.retry')} onPress={() => autosave.flush()} />
    </View>
  );
}
