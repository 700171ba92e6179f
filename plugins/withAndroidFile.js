const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Writes `makeContent(filePath)` to a path under android/app/src. */
module.exports = (config, name, makeContent) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', name);
      mkdirSync(path.dirname(file), { recursive: true });
      writeFileSync(file, makeContent(file));
      return mod;
    },
  ]);
