import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import { t } from '../../locales';
import { isLongerThan } from '../../utils/text';
import { UserError } from '../../utils/UserError';
import { timestampNow } from '../clock';
import { write } from '../db/connection';
import { noteTable } from '../db/notes';
import { newId } from '../device/ids';
import { restoreCount } from '../restoreCount';
import { FIELDS, createDraft } from './draft';
import { settleNewNote, storeText } from './save';
import { createTrail } from './trail';

const PAUSE_MS = 1000;
// Under 3 seconds by enough for the write itself, so a kill never costs more than those.
const NONSTOP_MS = 2500;
const RETRY_MS = 5000;
const LIMITS = { title: MAX_TITLE_LENGTH, body: MAX_TEXT_LENGTH };

// A note has one session however many screens show it, so none can overwrite another's words.
// One whose last words could not be stored outlives its screen, which opens on them again.
const sessions = new Map();

export function findSession(id) {
  const session = sessions.get(id);
  return session?.isVoid() ? undefined : session;
}

const unticked = (body) => body.replace(/\[x\] /gi, '[ ] ');
const isOnlyTicked = (before, after) =>
  before.title === after.title && unticked(before.body) === unticked(after.body);

const isTooLong = (field, text) => isLongerThan(text, LIMITS[field]);
const tooLongError = (field) =>
  new UserError(t(`notes.tooLong.${field}`, { limit: LIMITS[field] }));

const explained = (cause) =>
  cause instanceof UserError ? cause : new UserError(t('notes.saveFailed'), { cause });

/**
 * One visit to a note: its `draft`, and when that is saved. The draft's store also holds the `error`
 * of the last save. A note with a `seed` is not stored yet, and is only once it has something.
 */
export function createSession(note, seed) {
  const { id } = note;
  const restoresBefore = restoreCount();
  const trail = createTrail(note);
  const draft = createDraft(note, handleChange);
  let savedText = { title: note.title, body: note.body };
  // What the database does not hold yet. Writing it twice does no harm.
  let owed = null;
  let isEdited = false;
  let owesVersion = !seed;
  let isStored = !seed;
  let hasNews = false;
  let isDiscarded = false;
  let screenCount = 0;
  let workUnderWay = Promise.resolve();
  let pauseTimer = null;
  let deadlineTimer = null;

  // After a restore, the text is that of the data that was replaced.
  const isReplaced = () => restoreCount() !== restoresBefore;
  const isVoid = () => isDiscarded || isReplaced();
  const changedFields = () =>
    FIELDS.filter((field) => draft.getState()[field] !== savedText[field]);

  function handleChange(patches) {
    patches.forEach(trail.follow);
    isEdited = true;
    clearTimeout(pauseTimer);
    pauseTimer = setTimeout(save, PAUSE_MS);
    deadlineTimer ??= setTimeout(save, NONSTOP_MS);
  }

  function owe(fields) {
    const before = savedText;
    for (const field of fields) savedText = { ...savedText, [field]: draft.getState()[field] };
    const keepsLast = owesVersion && isEdited && !isOnlyTicked(before, savedText);
    if (keepsLast) owesVersion = false;
    const savedAt = timestampNow();
    const due = trail.markSave(savedAt, keepsLast).map((version) => ({ ...version, id: newId() }));
    const versions = [...(owed?.versions ?? []), ...due];
    owed = { id, text: savedText, savedAt, isEdit: isEdited || owed?.isEdit, versions };
  }

  /** Resolves to null once every word is stored, and otherwise to the reason why not. */
  async function save({ isForced = false } = {}) {
    clearTimeout(pauseTimer);
    clearTimeout(deadlineTimer);
    deadlineTimer = null;
    if (isVoid()) return null;
    // A field over its limit is refused, and does not cost the other its words.
    const refused = FIELDS.filter((field) => isTooLong(field, draft.getState()[field]));
    const fitting = changedFields().filter((field) => !refused.includes(field));
    if (isForced || fitting.length > 0) owe(fitting);
    isEdited = false;
    let error = refused.length > 0 ? tooLongError(refused[0]) : null;
    try {
      if (owed) await pay(owed);
    } catch (cause) {
      error = explained(cause);
      deadlineTimer ??= setTimeout(save, RETRY_MS);
    }
    draft.setState({ error });
    return error;
  }

  async function pay(debt) {
    // Asked in the write's own turn, since a restore or a deletion may be ahead of it in the queue.
    await write((db) => isVoid() || storeText(db, debt, seed));
    if (owed === debt) owed = null;
    isStored = true;
    hasNews = true;
  }

  /** As `save`, but it stores an untouched new note too, and rejects if it fails. */
  async function store() {
    const error = await save({ isForced: !isStored });
    if (error) throw error;
  }

  /** Drops a new note that stayed empty. */
  async function end() {
    // A photo may still be on its way from the picker, and then the note is not empty.
    await workUnderWay;
    if (screenCount > 0) return;
    if (sessions.get(id) === session) sessions.delete(id);
    if (!isStored || !note.isNew) return;
    await write((db) => isReplaced() || settleNewNote(db, id));
    hasNews = true;
  }

  const session = {
    id,
    draft,
    seed,
    isVoid,
    save,
    hasUnsaved: () => !isVoid() && (owed !== null || changedFields().length > 0),
    /** Whether anything was written since the last time that this was asked. */
    takeNews() {
      const had = hasNews;
      hasNews = false;
      return had;
    },
    /** Runs an action that needs the stored note, such as a link, a photo or a share. */
    withStored(action) {
      const work = store().then(() => !isVoid() && action());
      workUnderWay = Promise.allSettled([workUnderWay, work]);
      return work;
    },
    changeBody(change) {
      const wasEdited = isEdited;
      draft.edit({ body: change(draft.getState().body) });
      isEdited = wasEdited;
      return store();
    },
    /** The text that `version` replaces becomes a version in its turn. */
    async bringBack({ title, body }) {
      await save();
      owesVersion = true;
      draft.edit({ title, body });
      await store();
    },
    enter() {
      screenCount += 1;
      sessions.set(id, session);
    },
    /** The last screen stores the last words. Resolves as `save` does. */
    async leave() {
      screenCount -= 1;
      if (screenCount > 0) return null;
      const error = await save();
      if (!error) await end();
      return error;
    },
    /** Gives up what is not stored yet. */
    discard() {
      isDiscarded = true;
      return end();
    },
  };
  return session;
}

/**
 * Changes a body from outside its editor, which is no edit: it leaves `updatedAt` alone and makes no
 * version. If the note is open, `change` gets its newest words.
 */
export async function changeBody(id, change) {
  function changeWithinLimit(body) {
    const changed = change(body);
    if (isTooLong('body', changed)) throw tooLongError('body');
    return changed;
  }
  const session = await write(async (db) => {
    const note = await noteTable.get(db, id);
    if (!note) throw new UserError(t('notes.gone'));
    const open = findSession(id);
    if (!open) await noteTable.put(db, [{ ...note, body: changeWithinLimit(note.body) }]);
    return open;
  });
  await session?.changeBody(changeWithinLimit);
}
