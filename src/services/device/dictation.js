import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';
import { Platform } from 'react-native';

const ANDROID_13 = 33;
const QUIET_ENDINGS = ['no-speech', 'speech-timeout', 'aborted', 'interrupted'];

// Android names Mandarin "cmn".
const languageOf = (locale) => locale.split('-')[0].replace('cmn', 'zh');

// Both systems send speech to a server unless the locale has a model on the device. iOS lists every
// locale as installed, so there the module's patch refuses one that has no model.
async function findOnDeviceLocale() {
  if (!speech.isRecognitionAvailable() || !speech.supportsOnDeviceRecognition()) return null;
  if (Platform.OS === 'android' && Platform.Version < ANDROID_13) return null;
  const [{ languageCode, languageRegionCode, regionCode }] = getLocales();
  const { installedLocales } = await speech.getSupportedLocales({});
  const spoken = installedLocales.filter((locale) => languageOf(locale) === languageCode);
  // A pair such as English in Germany has no model of its own.
  const nearest = [languageRegionCode ?? regionCode, languageCode.toUpperCase(), 'US']
    .map((region) => spoken.find((locale) => locale.endsWith(`-${region}`)))
    .find(Boolean);
  return nearest ?? spoken[0];
}

// The module leaves iOS's audio session active, which keeps the user's music paused.
function releaseAudio() {
  if (Platform.OS !== 'ios') return;
  try {
    speech.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch (error) {
    console.error('The audio session could not be released', error);
  }
}

/**
 * Listens until `stop()` or a pause. `onWords` gets all that was heard so far, and `onEnd` whether
 * it failed. Resolves to `{ stop }`, or to null where dictation cannot stay on the device.
 */
export async function startDictation({ onWords, onEnd }) {
  const lang = await findOnDeviceLocale();
  if (!lang || !(await speech.requestPermissionsAsync()).granted) return null;

  function finish(hasFailed) {
    subscriptions.forEach((subscription) => subscription.remove());
    onEnd(hasFailed);
  }
  const subscriptions = [
    speech.addListener('result', ({ results }) => {
      if (results[0]?.transcript) onWords(results[0].transcript);
    }),
    // On iOS no end follows a failure to start.
    speech.addListener('error', ({ error }) => QUIET_ENDINGS.includes(error) || finish(true)),
    speech.addListener('end', () => {
      finish(false);
      releaseAudio();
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
