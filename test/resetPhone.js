import { format } from 'node:util';
import { disconnect } from '../src/services/db/connection';
import { storageState } from '../src/services/storageState';
import { device } from './fakes/device';
import { faults } from './fakes/faults';
import { eraseDisk } from './fakes/fileSystem';
import { media } from './fakes/media';
import { system } from './fakes/notifeeNative';
import { speech } from './fakes/speech';
import { eraseDatabase } from './fakes/sqlite';
import { loggedErrors, takeLoggedErrors } from './loggedErrors';

Date.now = () => device.now;

console.error = (...parts) => {
  // Queries and reminders finish in their own time, as they do on a phone.
  if (!String(parts[0]).includes('not wrapped in act')) loggedErrors.push(format(...parts));
};

async function uninstall() {
  await disconnect();
  eraseDatabase();
  eraseDisk();
}

// Every test starts with a fresh install. The last one's is erased here, because this file's
// `afterEach` runs before a test's own has ended the app.
beforeEach(async () => {
  await uninstall();
  storageState.setState(storageState.getInitialState());
  for (const fake of [device, faults, media, speech, system]) fake.reset();
});

afterEach(() => {
  faults.reset();
  expect(takeLoggedErrors()).toEqual([]);
});

afterAll(uninstall);
