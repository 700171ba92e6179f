import { View } from 'react-native';
import Button from '../../../components/ui/Button';
import Txt from '../../../components/ui/Txt';
import { t } from '../../../locales';

export default function SaveFailedBanner({ message, onRetry }) {
  return (
    <View className="flex-row items-center bg-warning-tint py-1 pl-4">
      <Txt role="alert" className="flex-1 text-[13px] font-semibold text-warning">
        {message}
      </Txt>
      <Button look="plain" label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}
