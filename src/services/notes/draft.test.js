import v8 from 'node:v8';
import vm from 'node:vm';
import * as fc from 'fast-check';
import { device } from '../../../test/fakes/device';
import { createDraft, cursorAt } from './draft';

const textOf = (draft) => ({ title: draft.getState().title, body: draft.getState().body });

const pieces = fc.constantFrom('', 'a', 'a', '\r\n', '😀', '😁', 'שלום', '- [ ] same\n');
const texts = fc.array(pieces, { maxLength: 8 }).map((parts) => parts.join(''));
const edits = fc.record({
  field: fc.constantFrom('title', 'body', 'body'),
  at: fc.nat(40),
  removed: fc.constantFrom(0, 0, 1, 5, 1000),
  inserted: pieces,
});

test('Undo returns through every edit to the first text, and Redo to the last', () => {
  let steps = 0;
  fc.assert(
    fc.property(texts, fc.array(edits, { maxLength: 25 }), (body, changes) => {
      let heard = { title: 'Sync', body };
      const draft = createDraft(heard, (patches) => {
        for (const { field, start, removed, inserted } of patches) {
          const old = heard[field];
          heard = {
            ...heard,
            [field]: old.slice(0, start) + inserted + old.slice(start + removed.length),
          };
        }
      });
      const history = [textOf(draft)];
      for (const { field, at, removed, inserted } of changes) {
        const old = textOf(draft)[field];
        const next = old.slice(0, at) + inserted + old.slice(at + removed);
        device.now += 2000;
        draft.type(field, next);
        if (next !== old) history.push(textOf(draft));
      }
      for (const earlier of history.slice(0, -1).reverse()) {
        draft.undo();
        expect([textOf(draft), heard]).toEqual([earlier, earlier]);
      }
      for (const later of history.slice(1)) {
        draft.redo();
        expect(textOf(draft)).toEqual(later);
      }
      steps += history.length - 1;
    }),
    { seed: 14, numRuns: 200 },
  );
  expect(steps).toBeGreaterThan(500);
});

test('a run of keys is one step, and a key over a selection is its own', () => {
  const draft = createDraft({ title: '', body: 'Old' }, () => {});
  for (const body of ['Old ', 'Old n', 'Old ne', 'Old new', 'x', 'xy']) draft.type('body', body);
  const undone = [1, 2, 3].map(() => [draft.undo(), draft.getState().body]);
  expect(undone).toEqual([
    [1, 'x'],
    [7, 'Old new'],
    [3, 'Old'],
  ]);
  expect(draft.getState()).toMatchObject({ canUndo: false, canRedo: true });
  draft.type('body', 'Old!');
  expect(draft.getState()).toMatchObject({ canUndo: true, canRedo: false });
});

test.each([
  ['😀', '😁😀', 0],
  ['😁😀', '😀', 2],
  ['🈀!', '😀!', 2],
  ['😀', '😁', 2],
])('Undo from %s and %s leaves the cursor between whole characters', (body, typed, place) => {
  const draft = createDraft({ title: '', body }, () => {});
  draft.type('body', typed);
  draft.undo();
  expect(draft.getState()).toMatchObject({ body, selection: cursorAt(place) });
});

test('the cursor keeps its words when the text changes elsewhere', () => {
  const draft = createDraft({ title: '', body: '- [ ] Pay\r\nNext week' }, () => {});
  draft.placeCursor('- [ ] Pay\r\nNext'.length);
  draft.edit({ body: '- [ ] Pay due:2027-01-15\r\nNext week' });
  const { text, selection } = draft.getState();
  expect(text.slice(selection.end)).toBe(' week');
  draft.edit({ body: 'Other' });
  expect(draft.getState().selection).toEqual(cursorAt('Other'.length));
});

test('there is nothing to undo after an edit that changes nothing', () => {
  const draft = createDraft({ title: '', body: 'Old' }, () => {});
  draft.edit({ body: 'Old' });
  expect(draft.getState().canUndo).toBe(false);
});

test('the steps of a long note keep no copies of it alive', () => {
  v8.setFlagsFromString('--expose-gc');
  function usedBytes() {
    vm.runInNewContext('gc')();
    return process.memoryUsage().heapUsed;
  }
  const body = 'A line of minutes\n'.repeat(50_000);
  const draft = createDraft({ title: '', body }, () => {});
  const before = usedBytes();
  for (let number = 0; number < 100; number += 1) {
    draft.type('body', `${draft.getState().body}This is paste number ${number}. `);
  }
  expect(usedBytes() - before).toBeLessThan(20 * body.length);
  while (draft.getState().canUndo) draft.undo();
  expect(draft.getState().body === body).toBe(true);
});
