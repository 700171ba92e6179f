const { execFileSync } = require('node:child_process');
const {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

// Prebuild runs on a copy, so that a developer's own android/ and ios/ are left alone.
const project = path.resolve(__dirname, '..');
const copy = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
const readOutput = (file) => readFileSync(path.join(copy, file), 'utf8');
const manifestOf = (variant) => readOutput(`android/app/src/${variant}/AndroidManifest.xml`);

function permissionsOf(variant, { removed = false } = {}) {
  const tags = [
    ...manifestOf(variant).matchAll(
      /<uses-permission android:name="android\.permission\.(\w+)"[^>]*>/g,
    ),
  ];
  return tags
    .filter(([tag]) => tag.includes('tools:node="remove"') === removed)
    .map(([, name]) => name)
    .sort();
}

function copyProjectTo(folder) {
  for (const name of ['package.json', 'app.config.js', 'assets', 'plugins', 'src/constants']) {
    cpSync(path.join(project, name), path.join(folder, name), { recursive: true });
  }
  symlinkSync(path.join(project, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
}

beforeAll(() => {
  copyProjectTo(copy);
  execFileSync(
    process.execPath,
    [path.join(project, 'scripts/expo.js'), 'prebuild', '--no-install'],
    { cwd: copy, stdio: 'pipe' },
  );
});
afterAll(() => rmSync(copy, { recursive: true }));

test('Android asks for alarms, boot and notifications, and nothing that the app does not use', () => {
  expect(permissionsOf('main')).toEqual([
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifestOf('main')).toContain('WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"');
  expect(permissionsOf('main', { removed: true })).toEqual([
    'ACCESS_NOTIFICATION_POLICY',
    'FOREGROUND_SERVICE',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
  ]);
});

test('only debug builds may use the network', () => {
  expect(permissionsOf('release', { removed: true })).toEqual(['ACCESS_NETWORK_STATE', 'INTERNET']);
  expect(permissionsOf('debug')).toContain('INTERNET');
});

test("Gradle asks only Notifee's own folder for its core, and notifications find their icon", () => {
  const [, folder] = /exclusiveContent[^]+url "\$rootDir(.+)"[^]+includeGroup 'app.notifee'/.exec(
    readOutput('android/build.gradle'),
  );
  expect(readOutput(`android${folder}/app/notifee/core/maven-metadata.xml`)).toContain('<version>');
  expect(
    existsSync(path.join(copy, 'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png')),
  ).toBe(true);
});

test('neither phone backs the data up to a cloud', () => {
  expect(manifestOf('main')).toContain('android:allowBackup="false"');
  expect(manifestOf('main')).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
  expect(readOutput('android/app/src/main/res/xml/data_extraction_rules.xml')).toContain(
    '<exclude domain="root"',
  );
  expect(readOutput('ios/CalendarNotes/AppDelegate.swift')).toMatch(
    /didFinishLaunching[^}]+\.documentDirectory[^}]+isExcludedFromBackup = true/,
  );
});

test("iOS explains each permission in the app's own words, and has no push entitlement", () => {
  const texts = [
    ...readOutput('ios/CalendarNotes/Info.plist').matchAll(
      /NS(\w+)UsageDescription<\/key>\s*<string>(.*)</g,
    ),
  ];
  expect(Object.fromEntries(texts.map(([, name, text]) => [name, text]))).toEqual({
    Camera: expect.stringContaining('photos for your notes'),
    Microphone: expect.stringContaining('only while you dictate'),
    PhotoLibrary: expect.stringContaining('copied into your note'),
    SpeechRecognition: expect.stringContaining('on this device'),
    // expo-dev-client adds this one, and a build phase of its own strips it from release builds.
    LocalNetwork: expect.stringContaining('Expo Dev Launcher'),
  });
  expect(readOutput('ios/CalendarNotes.xcodeproj/project.pbxproj')).toContain(
    'Strip Local Network Keys for Release',
  );
  expect(readOutput('ios/CalendarNotes/CalendarNotes.entitlements')).not.toContain(
    'aps-environment',
  );
});

test('iOS starts from a scene, and may send time-sensitive notifications', () => {
  expect(readOutput('ios/CalendarNotes/Info.plist')).toMatch(
    /UIApplicationSceneManifest[^]+UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
  );
  const delegate = readOutput('ios/CalendarNotes/AppDelegate.swift');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('startReactNative');
  expect(readOutput('ios/CalendarNotes/CalendarNotes.entitlements')).toMatch(
    /com\.apple\.developer\.usernotifications\.time-sensitive<\/key>\s*<true\/>/,
  );
});

test.each([
  [
    '@notifee/react-native/android/src/main/java/io/invertase/notifee/NotifeeReactUtils.java',
    'promise.reject(unreadable)',
  ],
  [
    '@notifee/react-native/ios/NotifeeCore/NotifeeCoreUtil.m',
    'calendarUnit | NSCalendarUnitTimeZone',
  ],
  [
    'expo-speech-recognition/ios/ExpoSpeechRecognitionModule.swift',
    'wanted?.supportsOnDeviceRecognition',
  ],
  [
    'expo-image-manipulator/android/src/main/java/expo/modules/imagemanipulator/ImageManipulatorModule.kt',
    'drawColor(Color.WHITE, PorterDuff.Mode.DST_OVER)',
  ],
])('the installed %s has its patch', (file, change) => {
  expect(readOutput(`node_modules/${file}`)).toContain(change);
});

test('Android compiles the patched image library, and needs nothing from JitPack', () => {
  const args = ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json'];
  const { configuration, modules } = JSON.parse(execFileSync('npx', args, { cwd: project }));
  expect(configuration.buildFromSource).toEqual(['expo-image-manipulator']);
  const linked = modules.map(({ packageName }) => packageName);
  expect(linked).toContain('expo-sqlite');
  // Its blur library comes from there, and the app blurs nothing on Android.
  expect(linked).not.toContain('expo-blur');
});

test("build numbers follow the version, and a release is signed with its owner's key", () => {
  const { version } = require('../package.json');
  const [major, minor, patch] = version.split('.').map(Number);
  const gradle = readOutput('android/app/build.gradle');
  expect(gradle).toContain(`versionCode ${major * 1e6 + minor * 1e3 + patch}\n`);
  expect(gradle.match(/signingConfig signingConfigs\.\w+/g).at(-1)).toMatch(/release$/);
  expect(gradle).toContain("findProperty('CALENDAR_NOTES_KEYSTORE')");
  expect(
    /CFBundleVersion<\/key>\s*<string>(.*)</.exec(readOutput('ios/CalendarNotes/Info.plist'))[1],
  ).toBe(version);
});

test('the app id can be set, and a free Apple ID signs no entitlement', () => {
  const settings = 'CALENDAR_NOTES_APP_ID=org.example.planner\nCALENDAR_NOTES_FREE_APPLE_ID=1\n';
  const cwd = path.join(copy, 'clean');
  copyProjectTo(cwd);
  writeFileSync(path.join(cwd, '.env.local'), settings);
  const args = [path.join(project, 'scripts/expo.js'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, NODE_ENV: 'development' };
  const { ios, android } = JSON.parse(execFileSync(process.execPath, args, { cwd, env }));
  expect([ios.bundleIdentifier, android.package, ios.entitlements]).toEqual([
    'org.example.planner',
    'org.example.planner',
    {},
  ]);
});

test('both phones offer the app for a calendar file', () => {
  const filters = manifestOf('main').match(/<intent-filter[^]+?<\/intent-filter>/g);
  const filter = filters.find((each) => each.includes('text/calendar'));
  expect(filter).toContain('android.intent.action.VIEW');
  expect(filter).toContain('android:scheme="content"');
  const plist = readOutput('ios/CalendarNotes/Info.plist');
  expect(plist).toMatch(/CFBundleDocumentTypes[^]+Alternate[^]+com\.apple\.ical\.ics/);
  expect(plist).toMatch(/LSSupportsOpeningDocumentsInPlace<\/key>\s*<false/);
});
