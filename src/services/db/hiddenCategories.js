import { listCategories } from './categories';
import { readDeviceState, writeDeviceState } from './deviceState';

const ID = 'hiddenCategories';

/** The ids of the categories that the calendar hides. Null stands for the events that have none. */
export const readHiddenCategories = async (db) => (await readDeviceState(db, ID)) ?? [];

export const writeHiddenCategories = (db, ids) => writeDeviceState(db, ID, ids);

/** Forgets deleted categories. If the only one that was shown has gone, all are shown again. */
export async function pruneHiddenCategories(db) {
  const hidden = await readHiddenCategories(db);
  const ids = [null, ...(await listCategories(db, 'event')).map(({ id }) => id)];
  const kept = ids.filter((id) => hidden.includes(id));
  await writeHiddenCategories(db, kept.length < ids.length ? kept : []);
}
