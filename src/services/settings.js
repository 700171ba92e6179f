import { read, write } from './db/connection';
import { changeSettings, readSettings } from './db/settings';

export const loadSettings = () => read(readSettings);

export const saveSettings = (changes) => write((db) => changeSettings(db, changes));
