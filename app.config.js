const { version } = require('./package.json');
const { PALETTES } = require('./src/constants/colors');

// docs/install.md explains both. A free Apple ID cannot sign for time-sensitive notifications.
const hasFreeAppleId = process.env.CALENDAR_NOTES_FREE_APPLE_ID === '1';
const appId = process.env.CALENDAR_NOTES_APP_ID || 'app.calendarnotes';

// It must rise with each release: 3.1.4 is 3001004.
const versionCode = version.split('.').reduce((code, part) => code * 1000 + parseInt(part), 0);

const CALENDAR_FILE_TYPES = ['text/calendar', 'text/x-vcalendar', 'application/ics'];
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
    bundleIdentifier: appId,
    buildNumber: version,
    config: { usesNonExemptEncryption: false },
    // Lets a reminder through Focus and Scheduled Summary.
    entitlements: hasFreeAppleId
      ? {}
      : { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Calendar file',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['com.apple.ical.ics'],
        },
      ],
      // The app is handed a copy, so the original is never in its reach.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: appId,
    versionCode,
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        // With no scheme here, the dev client would add its own, and no file would match.
        data: CALENDAR_FILE_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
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
    './plugins/withGradleLines',
    [
      'expo-build-properties',
      {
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
