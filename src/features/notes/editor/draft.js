import { createStore } from 'zustand/vanilla';

const FIELDS = ['title', 'body'];
// Keys with no longer pause between them are undone together.
const PAUSE_MS = 1000;

/** The one stretch in which two texts differ. A step keeps only this, never a copy of the note. */
function patchBetween(before, after) {
  const shortest = Math.min(before.length, after.length);
  let [start, tail] = [0, 0];
  while (start < shortest && before[start] === after[start]) start += 1;
  while (
    tail < shortest - start &&
    before[before.length - 1 - tail] === after[after.length - 1 - tail]
  )
    tail += 1;
  const middleOf = (text) => text.slice(start, text.length - tail);
  return { start, before: middleOf(before), after: middleOf(after) };
}

/**
 * The `{ title, body }` being edited, with Undo and Redo: a store that also has `canUndo` and
 * `canRedo`. `onChange(fields)` hears of every change.
 */
export function createDraft({ title, body }, onChange) {
  const store = createStore(() => ({ title, body, canUndo: false, canRedo: false }));
  const done = [];
  let undone = [];
  // The step that further edits of its `run` still join. It is compared only once it has ended.
  let open = null;

  function show(fields) {
    store.setState({
      ...fields,
      canUndo: Boolean(open) || done.length > 0,
      canRedo: undone.length > 0,
    });
    onChange(fields);
  }

  function endStep() {
    const now = store.getState();
    const changed = FIELDS.filter((field) => open && open.base[field] !== now[field]);
    const step = changed.map((field) => ({ field, ...patchBetween(open.base[field], now[field]) }));
    if (step.length > 0) done.push(step);
    open = null;
  }

  /** Edits with the same `run` are one step. With none, the edit is a step of its own. */
  function edit(fields, run) {
    if (!run || run !== open?.run) {
      endStep();
      open = { run, base: store.getState() };
    }
    open.editedAt = Date.now();
    undone = [];
    show(fields);
  }

  /** Moves the last step of one list to the other. Gives the place where the body changed. */
  function replay(from, to, [old, next]) {
    const step = from.pop() ?? [];
    if (step.length > 0) to.push(step);
    const fields = {};
    let cursor;
    for (const { field, start, [old]: removed, [next]: inserted } of step) {
      const text = store.getState()[field];
      fields[field] = text.slice(0, start) + inserted + text.slice(start + removed.length);
      if (field === 'body') cursor = start + inserted.length;
    }
    show(fields);
    return cursor;
  }

  return {
    ...store,
    edit,
    /** A change from the keyboard. A paste, or a key over a selection, is a step of its own. */
    type(field, text) {
      const growth = text.length - store.getState()[field].length;
      if (open && Date.now() - open.editedAt > PAUSE_MS) endStep();
      edit({ [field]: text }, Math.abs(growth) === 1 && `${field} ${growth}`);
    },
    undo() {
      endStep();
      return replay(done, undone, ['after', 'before']);
    },
    redo: () => replay(undone, done, ['before', 'after']),
  };
}
