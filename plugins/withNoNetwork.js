const { readFileSync } = require('node:fs');
const { withAndroidManifest } = require('expo/config-plugins');
const withAndroidFile = require('./withAndroidFile');

const INTERNET = 'android.permission.INTERNET';
const DEBUG_VARIANTS = ['debug', 'debugOptimized'];

// Libraries bring these in through their own manifests, so release builds must remove them.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="${INTERNET}" tools:node="remove" />
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />
</manifest>
`;

// Debug builds load their JavaScript from Metro.
function allowInternet(file) {
  const xml = readFileSync(file, 'utf8');
  if (xml.includes(INTERNET)) return xml;
  return xml.replace(
    '<application',
    `<uses-permission android:name="${INTERNET}"/>\n\n    <application`,
  );
}

/** Android release builds get no INTERNET permission, so they cannot send anything. */
module.exports = (config) => {
  let next = withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-permission'] = manifest['uses-permission'].filter(
      ({ $ }) => $['android:name'] !== INTERNET,
    );
    return mod;
  });
  for (const variant of DEBUG_VARIANTS) {
    next = withAndroidFile(next, `${variant}/AndroidManifest.xml`, allowInternet);
  }
  return withAndroidFile(next, 'release/AndroidManifest.xml', () => RELEASE_MANIFEST);
};
