// Replaces what is native. Everything above that line is the app's and the libraries' own code.
const { AppRegistry, NativeModules } = require('react-native');
const { headlessTasks, nativeNotifee } = require('./fakes/notifeeNative');

NativeModules.NotifeeApiModule = nativeNotifee;
for (const picker of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  NativeModules[`RNC${picker}`] = { open: jest.fn(), dismiss: jest.fn() };
}
AppRegistry.registerHeadlessTask = (name, task) => headlessTasks.set(name, task);
Date.parse = require('./fakes/hermesDate').parseDate;

jest.mock('expo-sqlite', () => require('./fakes/sqlite'));
jest.mock(
  '../node_modules/expo-file-system/src/ExpoFileSystem',
  () => require('./fakes/fileSystem').nativeFileSystem,
);
jest.mock('expo-file-system/legacy', () => require('./fakes/fileSystem').legacyFileSystem);
jest.mock('expo-localization', () => require('./fakes/device').localization);
jest.mock('expo-crypto', () => require('./fakes/ids'));
jest.mock('expo-image-picker', () => require('./fakes/media').imagePicker);
jest.mock('expo-image-manipulator', () => require('./fakes/media').imageManipulator);
jest.mock('expo-print', () => require('./fakes/media').printer);
jest.mock('expo-sharing', () => require('./fakes/media').sharing);
jest.mock('expo-document-picker', () => require('./fakes/media').documentPicker);
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: require('./fakes/speech').nativeSpeech,
}));

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own Jest setup is broken. It needs sizes, since nothing is laid out here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(80),
  };
});
