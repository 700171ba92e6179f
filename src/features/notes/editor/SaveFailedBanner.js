import { View } from 'react-native';
import Button from '../../../components/ui/Button';
import FieldError from '../../../components/ui/FieldError';
import { t } from '../../../locales';

export default function SaveFailedBanner({ message, onRetry }) {
  return (
    <View className="flex-row items-center bg-warning-tint py-1 pl-4">
      <FieldError message={message} className="flex-1 py-0 font-semibold text-warning" />
      <Button look="plain" label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}
