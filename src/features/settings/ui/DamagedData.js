import { ScrollView } from 'react-native';
import Button from '../../../components/ui/Button';
import Icon from '../../../components/ui/Icon';
import Txt from '../../../components/ui/Txt';
import { t } from '../../../locales';
import { importBackup } from '../flows/backupFlows';
import { confirmStartEmpty } from '../flows/recoverData';

/** Stands in for the whole app when its database cannot be opened. */
export default function DamagedData() {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-3 px-8 py-10">
      <Icon name="alert-circle-outline" size={48} />
      <Txt role="heading" aria-level={1} className="text-center text-xl font-extrabold">
        {t('common.storage.damaged')}
      </Txt>
      <Txt className="pb-3 text-center text-muted">{t('backup.damage.wholly')}</Txt>
      <Button label={t('backup.import')} onPress={importBackup} />
      <Button look="danger" label={t('backup.damage.startEmpty')} onPress={confirmStartEmpty} />
    </ScrollView>
  );
}
