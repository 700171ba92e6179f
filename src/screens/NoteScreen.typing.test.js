import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Platform, StyleSheet, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { eventRow, linkRow, noteRow } from '../../test/data/rows';
import { system } from '../../test/fakes/notifeeNative';
import { eventually, find, findField, findText, launch, press, quit } from '../../test/launch';
import { bodyInput, select, typeKeys } from '../../test/noteInput';
import { settle, storeRows, storedRows } from '../../test/store';
import { queryClient } from '../hooks/queries/client';
import { reminderState } from '../services/reminders/state';

const { blur, setSelection } = TextInput.prototype;
const shownText = async () => (await bodyInput()).props.value;

async function openNote(fields) {
  await storeRows({ notes: [noteRow('n', fields)] });
  launch('/notes/n');
  await bodyInput();
}

async function startMinutes() {
  await storeRows({
    categories: [{ id: 'work', name: 'Work', color: '#D50000', scope: 'event' }],
    events: [eventRow('Sync', '2026-12-30T09:00', { recurrence: 'weekly', categoryId: 'work' })],
    notes: [noteRow('Last', { body: '# Present\nAll\n## Decisions\nNone' })],
    noteEventLinks: [linkRow('Last', 'Sync', '2026-12-30T09:00:00+01:00')],
  });
  launch('/notes/new?fresh=1&eventId=Sync&day=2027-01-06');
  await bodyInput();
}

beforeEach(() =>
  [blur, setSelection, KeyboardEvents.addListener].forEach((fake) => fake.mockClear()),
);

describe('the toolbar', () => {
  test('Undo is on only while there is something to undo, and shows where it acted', async () => {
    await openNote({ body: 'Plan' });
    await typeKeys('');
    expect(await find('Undo edit')).toBeDisabled();
    await typeKeys('s');
    await press('Undo edit');
    expect([await shownText(), setSelection.mock.lastCall]).toEqual(['Plan', [4, 4]]);
    expect(await find('Undo edit')).toBeDisabled();
  });

  test('styles reach every selected line, and the next key closes them', async () => {
    await openNote({ body: 'Milk\nEggs' });
    await typeKeys('');
    await select(0, 9);
    await press('Action');
    expect(await shownText()).toBe('- [ ] Milk\n- [ ] Eggs');
    await press('Text style');
    await press('Number', 'checkbox');
    expect(await find('Number', 'checkbox')).toBeChecked();
    await select(15);
    await typeKeys('\nT');
    expect(await shownText()).toBe('1. Milk\n2. Eggs\n3. T');
    expect(screen.queryAllByText('Number').length).toBe(0);
  });

  test('an action gets its day from its words, its meeting or a chip', async () => {
    await startMinutes();
    await press('Action');
    await typeKeys(['Send it by Friday']);
    for (const [chip, day] of [
      ['Fri 8 Jan', '08'],
      ['Next meeting', '13'],
      ['Tomorrow', '07'],
    ]) {
      await press(chip, 'radio');
      expect(await shownText()).toBe(`- [ ] Send it by Friday due:2027-01-${day}`);
    }
    await press('Clear due day');
    expect(await shownText()).toBe('- [ ] Send it by Friday');
    expect(await find('Done')).toBeTruthy();
  });

  test('an action that is being read gets its day too, and nothing else changes', async () => {
    await openNote({ body: '- [ ] Pay\r\n- [ ] Call' });
    await press(/Pay/);
    await press(/^Tomorrow/);
    await quit();
    expect((await storedRows()).notes[0].body).toBe('- [ ] Pay due:2027-01-07\r\n- [ ] Call');
  });

  test("new minutes take last time's outline and their event's category", async () => {
    await startMinutes();
    await press("Use last time's outline, Present · Decisions");
    expect(await shownText()).toBe('# Present\n\n## Decisions\n');
    expect(setSelection).toHaveBeenLastCalledWith(10, 10);
    await press('Category, Work');
    await eventually(async () => expect(await find('Work', 'checkbox')).toBeChecked());
  });
});

test('the list underneath is not read for a look at a note or for an autosave', async () => {
  const listReads = () =>
    queryClient.getQueryCache().find({ queryKey: ['notes', 'list'], exact: false }).state
      .dataUpdateCount;
  await storeRows({ notes: [noteRow('Plan')] });
  launch('/notes');
  await press('Plan');
  const before = listReads();
  await bodyInput();
  await press('Back');
  await press('Plan');
  await typeKeys('!');
  await eventually(async () => expect((await storedRows()).notes[0].body).toBe('!'));
  await settle();
  expect(listReads()).toBe(before);
  await press('Back');
  await find('Plan, !');
  await settle();
  expect(listReads()).toBe(before + 1);
});

test('the first due day asks for permission, and other typing leaves the reminders alone', async () => {
  async function saved(ending) {
    await eventually(async () => expect((await storedRows()).notes[0].body).toMatch(ending));
    await act(settle);
  }
  await openNote({ body: '- [ ] Pay' });
  await typeKeys('!');
  await saved(/!$/);
  expect(system.timesAsked).toBe(0);
  await press('Tomorrow', 'radio');
  await eventually(() => expect([system.timesAsked, system.triggers.size]).toEqual([1, 1]));
  await act(settle);

  const rebuilt = jest.fn();
  const stop = reminderState.subscribe(rebuilt);
  await select((await shownText()).length);
  await typeKeys(['\n', 'Another, with no day']);
  await saved(/no day$/);
  stop();
  expect(rebuilt).not.toHaveBeenCalled();
});

describe('on a phone', () => {
  test("a long note's input asks for the keyboard as it mounts, and then takes the cursor", async () => {
    await openNote({ body: `First\n${'More words\n'.repeat(1000)}` });
    fireEvent.press(await findText('First'));
    const input = await bodyInput();
    expect([input.props.autoFocus, input.props.selection]).toEqual([true, undefined]);
    setSelection.mockClear();
    await select(input.props.value.length);
    fireEvent(input, 'focus');
    expect(setSelection).toHaveBeenLastCalledWith(5, 5);
  });

  test('the cursor is shown again as the keyboard rises', async () => {
    await openNote({ body: 'Some words' });
    await typeKeys('');
    await select(4);
    fireEvent(await bodyInput(), 'layout', { nativeEvent: { layout: { height: 200 } } });
    expect(setSelection).toHaveBeenLastCalledWith(4, 4);
  });

  test('a hidden keyboard blurs only the note, and only on Android', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await openNote();
    await typeKeys('a');
    await press('Category');
    await press('New category');
    await findField('Name');
    for (const [name, listener] of KeyboardEvents.addListener.mock.calls) {
      if (name === 'keyboardDidHide') act(listener);
    }
    const blurred = blur.mock.contexts.map(({ props }) => props['aria-label']);
    expect(blurred).toEqual(Platform.OS === 'android' ? ['Note text'] : []);
    expect(dismiss).not.toHaveBeenCalled();
  });

  test('a title that gives way to the keyboard is clipped by its height, not by its rows', async () => {
    const clipping = async () => {
      const { rows, numberOfLines, style } = (await findField('Title')).props;
      return [rows ?? numberOfLines, StyleSheet.flatten(style).maxHeight > 0];
    };
    await openNote();
    await typeKeys('a');
    fireEvent(await find('Share note'), 'layout', { nativeEvent: { layout: { height: 700 } } });
    expect(await clipping()).toEqual([undefined, true]);
    await press('Done');
    expect(await clipping()).toEqual([undefined, false]);
  });
});
