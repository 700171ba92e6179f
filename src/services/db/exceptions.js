import { defineTable } from './table';

export const exceptionTable = defineTable('event_exceptions', {
  fields: ['id', 'eventId', 'originalStart', 'kind', 'overrides'],
  json: ['overrides'],
  derived: ['movedFirstDay', 'movedLastDay'],
  derive: ({ overrides }) => ({
    movedFirstDay: overrides?.start?.slice(0, 10),
    movedLastDay: overrides?.end?.slice(0, 10),
  }),
});
