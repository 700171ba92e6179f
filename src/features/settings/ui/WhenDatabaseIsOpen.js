import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import Page from '../../../components/ui/Page';
import ReadError from '../../../components/ui/ReadError';
import Txt from '../../../components/ui/Txt';
import { usePreferencesQuery } from '../../../hooks/queries/settings';
import { t } from '../../../locales';
import { retryOpening } from '../../../services/device/databaseLock';
import { storageState } from '../../../services/storageState';
import { offerRecovery } from '../flows/recoverData';
import DamagedData from './DamagedData';

function Upgrading() {
  return (
    <View role="status" className="items-center gap-3 px-8">
      <ActivityIndicator aria-label={t('common.storage.upgrading')} size="large" />
      <Txt className="text-center font-semibold">{t('common.storage.upgrading')}</Txt>
      <Txt className="text-center text-muted">{t('common.storage.upgradingDetail')}</Txt>
    </View>
  );
}

/** Reading the settings is what opens the database, so whatever keeps it shut shows here. */
export default function WhenDatabaseIsOpen({ children }) {
  const preferences = usePreferencesQuery();
  const { isUpgrading, isDamaged } = useStore(storageState);
  const isOpen = Boolean(preferences.data);

  useEffect(() => {
    if (isOpen && isDamaged) offerRecovery();
  }, [isOpen, isDamaged]);

  if (isOpen) return children;
  return (
    <Page className="justify-center">
      {isUpgrading && <Upgrading />}
      {isDamaged ? (
        <DamagedData />
      ) : (
        preferences.isError && (
          <ReadError query={preferences} onRetry={() => retryOpening(preferences.refetch)} />
        )
      )}
    </Page>
  );
}
