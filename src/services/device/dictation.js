import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';
import { Platform } from 'react-native';

const ANDROID_13 = 33;
const QUIET_ENDINGS = ['no-speech', 'speech-timeout', 'aborted', 'interrupted'];

// Both systems send speech to a server unless the locale has a model on the device.
async function findOnDeviceLocale() {
  const [{ languageCode, languageRegionCode, regionCode }] = getLocales();
  const locale = `${languageCode}-${languageRegionCode ?? regionCode}`;
  if (!speech.isRecognitionAvailable() || !speech.supportsOnDeviceRecognition()) return null;
  if (Platform.OS === 'ios') return locale;
  if (Platform.Version < ANDROID_13) return null;
  const { installedLocales } = await speech.getSupportedLocales({});
  return installedLocales.includes(locale) ? locale : null;
}

/**
 * Listens until `stop()` or a pause. `onWords` gets all that was heard so far, and `onEnd` whether
 * it failed. Resolves to `{ stop }`, or to null where dictation cannot stay on the device.
 */
export async function startDictation({ onWords, onEnd }) {
  const lang = await findOnDeviceLocale();
  if (!lang || !(await speech.requestPermissionsAsync()).granted) return null;

  let hasFailed = false;
  const subscriptions = [
    speech.addListener('result', ({ results }) => {
      if (results[0]?.transcript) onWords(results[0].transcript);
    }),
    speech.addListener('error', ({ error }) => {
      hasFailed = !QUIET_ENDINGS.includes(error);
    }),
    speech.addListener('end', () => {
      subscriptions.forEach((subscription) => subscription.remove());
      onEnd(hasFailed);
    }),
  ];
  speech.start({
    lang,
    interimResults: true,
    addsPunctuation: true,
    requiresOnDeviceRecognition: true,
  });
  return { stop: () => speech.stop() };
}
