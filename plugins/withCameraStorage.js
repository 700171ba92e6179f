const { withAndroidManifest } = require('expo/config-plugins');

/** expo-image-picker's camera needs the storage permission up to Android 9, and nothing does later. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $ } = mod.modResults.manifest['uses-permission'].find(
      (permission) => permission.$['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    Object.assign($, { 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' });
    return mod;
  });
