// Installs the packages of a folder (the project by default) unless they are already current.
const { execSync } = require('node:child_process');
const { statSync } = require('node:fs');
const path = require('node:path');

const folder = path.resolve(__dirname, '..', process.argv[2] ?? '.');
const changedAt = (file) => statSync(path.join(folder, file), { throwIfNoEntry: false })?.mtimeMs;

const lockedAt = changedAt('package-lock.json');
const installedAt = changedAt('node_modules/.package-lock.json');

if (!installedAt || installedAt < lockedAt) {
  // A tarball from `npm pack` has no lock file.
  execSync(`npm ${lockedAt ? 'ci' : 'install'} --include=dev`, { cwd: folder, stdio: 'inherit' });
}
