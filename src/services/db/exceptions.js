import { FOLDED_FIELDS, foldedFieldsOf } from './foldedColumns';
import { defineTable } from './table';

export const exceptionTable = defineTable('event_exceptions', {
  fields: ['id', 'eventId', 'originalStart', 'kind', 'overrides'],
  json: ['overrides'],
  derived: ['movedFirstDay', 'movedLastDay', ...FOLDED_FIELDS],
  derive: ({ overrides }) => ({
    movedFirstDay: overrides?.start?.slice(0, 10),
    movedLastDay: overrides?.end?.slice(0, 10),
    ...foldedFieldsOf(overrides ?? {}),
  }),
});
