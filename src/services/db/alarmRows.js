import { LAST_DAY } from '../../constants/limits';
import { CANDIDATES, CANDIDATE_IDS, widenRange } from './candidates';
import { stateTable } from './deviceState';
import { EVENT_SUMMARY_FIELDS, eventTable } from './events';
import { actionTable } from './openActions';
import { reminderTable } from './reminders';
import { snoozeTable } from './snoozes';
import { listTogether } from './table';

export const LEDGER = 'alarmHistory';
// Up to version 2.0, a part of the ledger had a row of its own.
export const EARLIER_SET = 'alarmLedger';

const dueActionsWhere = (test) =>
  actionTable.query(`WHERE ${test} ORDER BY due, note_id, place`, ['due', 'words']);

const ALARM_ROWS = {
  // An exception may give one date a reminder.
  events: eventTable.query(
    `WHERE id IN (${CANDIDATE_IDS}) AND (
       EXISTS (SELECT 1 FROM reminders WHERE event_id = events.id) OR
       EXISTS (SELECT 1 FROM event_exceptions WHERE event_id = events.id))`,
    EVENT_SUMMARY_FIELDS,
  ),
  exceptions: CANDIDATES.exceptions,
  reminders: reminderTable.query(`WHERE event_id IN (${CANDIDATE_IDS})`, [
    'eventId',
    'offsetMinutes',
  ]),
  anyReminder: reminderTable.query('LIMIT 1', ['id']),
  dueActions: dueActionsWhere('due >= ?3'),
  snoozes: snoozeTable.query(''),
  states: stateTable.query(`WHERE id IN ('${LEDGER}', '${EARLIER_SET}')`),
};

/** All that a rebuild starts from: what can still remind from a day on, the snoozes and the ledger. */
export const readAlarmRows = (db, from) =>
  listTogether(db, ALARM_ROWS, [...widenRange(from, LAST_DAY), from]);

export const listActionsDueOn = async (db, day) =>
  (await listTogether(db, { rows: dueActionsWhere('due = ?') }, [day])).rows;
