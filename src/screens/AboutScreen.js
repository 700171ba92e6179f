import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import Txt from '../components/ui/Txt';
import SettingsPage from '../features/settings/ui/SettingsPage';

export default function AboutScreen() {
  const { t } = useTranslation();
  return (
    <SettingsPage title={t('settings.about.title')}>
      <View className="items-center gap-1 pb-6 pt-8">
        <Image
          aria-hidden
          source={require('../../assets/splash.png')}
          style={{ width: 80, height: 80 }}
        />
        <Txt className="pt-2 text-xl font-extrabold">{t('common.appName')}</Txt>
        <Txt className="text-sm text-muted">
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </Txt>
      </View>
      {['privacy', 'backup'].map((topic) => (
        <View key={topic} className="mx-4 mb-2.5 gap-1 rounded-xl border border-border bg-card p-4">
          <Txt className="font-bold">{t(`settings.about.${topic}Title`)}</Txt>
          <Txt className="text-sm text-muted">{t(`settings.about.${topic}`)}</Txt>
        </View>
      ))}
    </SettingsPage>
  );
}
