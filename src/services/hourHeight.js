import { read, write } from './db/connection';
import { readDeviceState, writeDeviceState } from './db/deviceState';

const ID = 'hourHeight';

/** The height of an hour that the last pinch left, or null. */
export const loadHourHeight = () => read((db) => readDeviceState(db, ID));

export const saveHourHeight = (height) => write((db) => writeDeviceState(db, ID, height));
