const { version } = require('./package.json');
const { PALETTES } = require('./src/constants/colors');

const MICROPHONE_TEXT = 'The microphone is used only while you dictate a note.';

module.exports = {
  name: 'Calendar Notes',
  slug: 'calendar-notes',
  scheme: 'calendarnotes',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.calendarnotes',
    config: { usesNonExemptEncryption: false },
    // Lets a reminder through Focus and Scheduled Summary.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: 'app.calendarnotes',
    allowBackup: false,
    permissions: [
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      // Android 14 denies SCHEDULE_EXACT_ALARM by default, and grants calendar apps this instead.
      'USE_EXACT_ALARM',
    ],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: PALETTES.light.accent,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    './plugins/withNoNetwork',
    './plugins/withNoCloudBackup',
    './plugins/withNotificationIcon',
    './plugins/withCameraStorage',
    [
      'expo-build-properties',
      {
        // Notifee has no config plugin, and ships its core as a local Maven repository.
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
        // An app built with Xcode 27 crashes at launch without scenes.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes photos for your notes. They stay on this device.',
        photosPermission: 'The photos that you choose are copied into your note, on this device.',
        microphonePermission: MICROPHONE_TEXT,
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_TEXT,
        speechRecognitionPermission:
          'Dictation turns your speech into text on this device. It is never sent to a server.',
      },
    ],
    'expo-sqlite',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: PALETTES.light.page,
        dark: { backgroundColor: PALETTES.dark.page },
      },
    ],
  ],
};
