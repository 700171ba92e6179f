const { withAppBuildGradle, withProjectBuildGradle } = require('expo/config-plugins');

// Notifee asks every repository for the newest version of its core, so one that times out would
// fail the build. The core lies in its package, and no other place is asked.
const NOTIFEE_REPOSITORY = `
allprojects {
  repositories {
    exclusiveContent {
      forRepository {
        maven { url "$rootDir/../node_modules/@notifee/react-native/android/libs" }
      }
      filter { includeGroup 'app.notifee' }
    }
  }
}
`;

// The template signs a release with its debug key, which everyone has.
const OWN_KEY = `
android {
    signingConfigs {
        release {
            storeFile file(findProperty('CALENDAR_NOTES_KEYSTORE') ?: 'CALENDAR_NOTES_KEYSTORE-is-not-set')
            storePassword findProperty('CALENDAR_NOTES_KEY_PASSWORD')
            keyAlias 'calendar-notes'
            keyPassword findProperty('CALENDAR_NOTES_KEY_PASSWORD')
        }
    }
    buildTypes {
        release {
            signingConfig signingConfigs.release
        }
    }
}
`;

const append = (lines) => (mod) => {
  if (!mod.modResults.contents.includes(lines)) mod.modResults.contents += lines;
  return mod;
};

module.exports = (config) =>
  withAppBuildGradle(withProjectBuildGradle(config, append(NOTIFEE_REPOSITORY)), append(OWN_KEY));
