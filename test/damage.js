import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { disconnect, read } from '../src/services/db/connection';
import { databasePath } from './fakes/sqlite';

async function zeroBytes(start, length) {
  await disconnect();
  writeFileSync(databasePath(), readFileSync(databasePath()).fill(0, start, start + length));
}

/** Ways to damage the stored database, each while the app is closed. */
export const DAMAGES = {
  header: () => zeroBytes(0, 100),
  async events() {
    const { page, size } = await read((db) =>
      db.first(`SELECT rootpage AS page, page_size AS size FROM sqlite_schema, pragma_page_size
                WHERE name = 'events'`),
    );
    await zeroBytes((page - 1) * size, size);
  },
  emptied: () => disconnect().then(() => writeFileSync(databasePath(), '')),
  missing: () => disconnect().then(() => rmSync(databasePath())),
};
