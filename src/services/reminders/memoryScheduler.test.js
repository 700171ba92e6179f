import { draftAt } from '../../../test/edit';
import { reminderScheduler } from '../../../test/fakes/memoryScheduler';
import { createEvent } from '../events';
import { listenToReminders, startReminding } from '.';
import { reminderState } from './state';

jest.mock('../device/reminderScheduler', () => require('../../../test/fakes/memoryScheduler'));

test.each([
  ['granted', [{ title: 'Meeting', isExact: true }]],
  ['exact-alarms-off', [{ title: 'Meeting', isExact: false }]],
  ['denied', []],
])('with the permission %s', async (status, shown) => {
  reminderScheduler.reset();
  reminderScheduler.status = status;
  listenToReminders();
  const { eventId } = await createEvent(draftAt('2027-01-06T12:16', { reminderOffsets: [15] }));
  await startReminding(eventId);
  await reminderScheduler.advance(59_000);
  expect(reminderScheduler.shown).toEqual([]);
  await reminderScheduler.advance(1000);
  expect(reminderScheduler.shown).toMatchObject(shown);
  expect(reminderState.getState().permission).toBe(status);
});
