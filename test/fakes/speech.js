import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

const events = new EventEmitter();

export const speech = {
  reset() {
    events.removeAllListeners();
    Object.assign(this, {
      isAllowed: true,
      isOnDevice: true,
      installedLocales: ['en-GB'],
      started: [],
      isAudioActive: false,
    });
  },
  hear: (transcript) => events.emit('result', { isFinal: false, results: [{ transcript }] }),
  fail: (error) => events.emit('error', { error }),
};

export const nativeSpeech = {
  isRecognitionAvailable: () => true,
  supportsOnDeviceRecognition: () => speech.isOnDevice,
  getSupportedLocales: async () => ({
    locales: ['en-GB'],
    installedLocales: speech.installedLocales,
  }),
  requestPermissionsAsync: async () => ({ granted: speech.isAllowed }),
  start(options) {
    speech.started.push(options);
    speech.isAudioActive = Platform.OS === 'ios';
  },
  setAudioSessionActiveIOS(isActive) {
    speech.isAudioActive = isActive;
  },
  stop: () => events.emit('end'),
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
};
