const { readFileSync } = require('node:fs');
const withAndroidFile = require('./withAndroidFile');

// The icon is looked up by name, so resource shrinking has to be told that it is used.
const KEEP = `<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/notification_icon" />\n`;

module.exports = (config) =>
  withAndroidFile(
    withAndroidFile(config, 'main/res/raw/keep_notification_icon.xml', () => KEEP),
    'main/res/drawable-xxxhdpi/notification_icon.png',
    () => readFileSync(require.resolve('../assets/notification-icon.png')),
  );
