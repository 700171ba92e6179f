import { View } from 'react-native';
import IconButton from '../../../components/ui/IconButton';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { putOffBackup, useIsBackupDue } from '../../../hooks/queries/backupAge';
import { attempt } from '../../../hooks/queries/client';
import { t } from '../../../locales';
import { useExportBackup } from '../hooks/useExportBackup';

function Line() {
  return (
    <View className="flex-row items-center bg-input pl-4 pr-1">
      <Tap className="flex-1 py-1" onPress={useExportBackup()}>
        <Txt maxFontSizeMultiplier={DENSE_FONT_SCALE} className="text-[13px] text-muted-strong">
          {t('backup.due')}{' '}
          <Txt className="text-[13px] font-semibold text-on-accent-tint">{t('backup.now')}</Txt>
        </Txt>
      </Tap>
      <IconButton
        icon="close"
        size={18}
        color="mutedStrong"
        label={t('backup.putOff')}
        onPress={() => attempt(putOffBackup())}
      />
    </View>
  );
}

export default function BackupDueLine() {
  return useIsBackupDue() && <Line />;
}
