import { createStore } from 'zustand/vanilla';
import { patchBetween } from './patch';

export const FIELDS = ['title', 'body'];
// Keys with no longer pause between them are undone together.
const PAUSE_MS = 1000;

// A browser's input counts a line break as one character, whatever it was given.
const withPlainBreaks = (body) => (body.includes('\r') ? body.replace(/\r\n?/g, '\n') : body);

export const cursorAt = (place) => ({ start: place, end: place });

const cursorInBody = (body, offset) => cursorAt(withPlainBreaks(body.slice(0, offset)).length);

/** Dictation and the toolbar act at the cursor, so it keeps its words as the text moves. */
function selectionAfter({ text, selection }, changed) {
  if (changed === text) return selection;
  const { end } = selection;
  const { start, removed, inserted } = patchBetween(text, changed);
  return cursorAt(end < start ? end : Math.max(start, end - removed.length) + inserted.length);
}

const patchesBetween = (before, after) =>
  FIELDS.filter((field) => before[field] !== after[field]).map((field) => ({
    field,
    ...patchBetween(before[field], after[field]),
  }));

/**
 * A store of the `title` and `body` being edited, with `canUndo` and `canRedo`. `text` is the body as
 * its input holds it, and `selection` counts in that. `placed` is the last selection that the app
 * made, and not the user. `onChange(patches)` hears of every change.
 */
export function createDraft({ title, body }, onChange) {
  const store = createStore(() => {
    const text = withPlainBreaks(body);
    return { title, body, text, selection: cursorAt(text.length), canUndo: false, canRedo: false };
  });
  // A step keeps only its patches, never a copy of the note.
  const done = [];
  let undone = [];
  // The step that further edits of its `run` still join. It is compared only once it has ended.
  let open = null;

  function show(fields, placed) {
    const before = store.getState();
    const text = 'body' in fields ? withPlainBreaks(fields.body) : before.text;
    store.setState({
      ...fields,
      text,
      selection: placed || fields.selection || selectionAfter(before, text),
      ...(placed && { placed }),
      canUndo: Boolean(open) || done.length > 0,
      canRedo: undone.length > 0,
    });
    const patches = patchesBetween(before, store.getState());
    if (patches.length > 0) onChange(patches);
  }

  function endStep() {
    const step = open ? patchesBetween(open.base, store.getState()) : [];
    if (step.length > 0) done.push(step);
    open = null;
  }

  /** Edits with the same `run` are one step. With none, the edit is a step of its own. */
  function edit(fields, { run, placed } = {}) {
    const base = store.getState();
    if (FIELDS.some((field) => field in fields && fields[field] !== base[field])) {
      if (!run || run !== open?.run) {
        endStep();
        open = { run, base };
      }
      open.editedAt = Date.now();
      undone = [];
    }
    show(fields, placed);
  }

  /** Takes back the last step of one list, and gives the other list the way to take that back. */
  function revert(from, to) {
    endStep();
    const step = from.pop() ?? [];
    const fields = {};
    let offset;
    const inverse = step.map(({ field, start, removed, inserted }) => {
      const now = store.getState()[field];
      fields[field] = now.slice(0, start) + removed + now.slice(start + inserted.length);
      if (field === 'body') offset = start + removed.length;
      return { field, start, removed: inserted, inserted: removed };
    });
    if (step.length > 0) to.push(inverse);
    show(fields, 'body' in fields && cursorInBody(fields.body, offset));
    return offset;
  }

  return {
    ...store,
    edit,
    /** Changes the body by `change({ text, selection })`, which gives both anew. */
    rewrite(change, run) {
      const { text, selection } = change(store.getState());
      edit({ body: text }, { run, placed: selection });
    },
    /** A change from the keyboard. A paste, or a key over a selection, is a step of its own. */
    type(field, typed, selection = store.getState().selection) {
      const growth = typed.length - store.getState()[field].length;
      if (open && Date.now() - open.editedAt > PAUSE_MS) endStep();
      edit({ [field]: typed, selection }, { run: Math.abs(growth) === 1 && `${field} ${growth}` });
    },
    select: (selection) => store.setState({ selection }),
    /** `offset` counts in the body. With none, the cursor goes to its end. */
    placeCursor: (offset) => show({}, cursorInBody(store.getState().body, offset)),
    // Both give the offset at which the body changed, if it did.
    undo: () => revert(done, undone),
    redo: () => revert(undone, done),
  };
}
