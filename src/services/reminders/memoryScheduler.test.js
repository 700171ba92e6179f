import { draftAt } from '../../../test/edit';
import { reminderScheduler } from '../../../test/fakes/memoryScheduler';
import { createEvent } from '../events';
import { listenToReminders, startReminding } from '.';
import { reminderState } from './state';

jest.mock('../device/reminderScheduler', () => require('../../../test/fakes/memoryScheduler'));

test.each(['granted', 'exact-alarms-off', 'denied'])(
  'with the permission %s, the event saves, its alarm is set and the screens are told',
  async (status) => {
    reminderScheduler.reset();
    reminderScheduler.status = status;
    listenToReminders();
    const { eventId } = await createEvent(draftAt('2027-01-06T12:16', { reminderOffsets: [15] }));
    await startReminding(eventId);
    expect(reminderScheduler.pending).toMatchObject([
      { title: 'Meeting', fireAt: Date.parse('2027-01-06T12:01+01:00'), covers: [{ eventId }] },
    ]);
    expect(reminderState.getState()).toMatchObject({ permission: status, hasReminders: true });
    await reminderScheduler.advance(60_000);
    expect(reminderState.getState().scheduledThrough).toBeNull();
  },
);
