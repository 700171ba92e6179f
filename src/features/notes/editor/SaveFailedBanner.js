import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../../components/ui/Button';
import Txt from '../../../components/ui/Txt';
import { messageOf } from '../../../store/toast';

export default function SaveFailedBanner({ autosave }) {
  const { t } = useTranslation();
  const error = useStore(autosave.status, (status) => status.error);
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
