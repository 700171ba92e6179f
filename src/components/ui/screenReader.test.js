import { AccessibilityInfo } from 'react-native';
import { eventRow } from '../../../test/data/rows';
import {
  answer,
  eventually,
  find,
  findField,
  launch,
  pickFile,
  press,
  type,
} from '../../../test/launch';
import { storeRows } from '../../../test/store';
import { offerUndo, useUndoStore } from '../../store/undoStore';

const speak = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
const heard = (words) =>
  eventually(() =>
    expect(speak).toHaveBeenCalledWith(expect.stringMatching(words), { queue: true }),
  );

beforeEach(() => speak.mockClear());

test('a field’s error is spoken, and a switch has the name that phones read', async () => {
  launch('/event-editor');
  await press('Save');
  await heard(/title/i);
  expect((await findField('All day')).props.accessibilityLabel).toBe('All day');
});

test('a toast is spoken with its second line', async () => {
  launch('/settings');
  await pickFile('Import backup', 'Only some words');
  await heard(/^File is not a valid backup\. It is not a zip file/);
});

test('a note that cannot be saved says so', async () => {
  launch('/notes');
  await press('New note');
  await type('Title', 'Long '.repeat(1000));
  await heard(/^The title is not saved/);
});

test('an offer to undo is spoken', async () => {
  await storeRows({ events: [eventRow('Sync', '2027-01-07T09:00')] });
  launch('/events/Sync');
  await press('Delete');
  await answer('Delete');
  await find('Undo');
  await heard(/deleted\. Undo/);
});

test('with a screen reader on, the offer lasts 30 seconds', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  jest.useFakeTimers({ doNotFake: ['Date'] });
  offerUndo('Deleted', {});
  const stands = [];
  for (const wait of [29_999, 1]) {
    await jest.advanceTimersByTimeAsync(wait);
    stands.push(useUndoStore.getState().offer !== null);
  }
  jest.useRealTimers();
  expect(stands).toEqual([true, false]);
});
