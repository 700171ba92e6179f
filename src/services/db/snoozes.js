import { defineTable } from './table';

export const snoozeTable = defineTable('snoozes', { fields: ['id', 'eventId', 'day', 'fireAt'] });

export const deleteSnoozesUpTo = (db, instant) =>
  db.run('DELETE FROM snoozes WHERE fire_at <= ?', [instant]);
