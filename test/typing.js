import { readClock } from '../src/services/clock';
import { loadNote } from '../src/services/notes/load';

/** The session of a note, as its screen opens it. One that is not stored is made from `seed`. */
export async function enterNote(id, seed) {
  const { session } = await loadNote(id, seed, readClock());
  session.enter();
  return session;
}

/** One whole visit, which saves each of `texts` in turn. A string stands for the body. */
export async function writeNote(id, texts, seed = {}) {
  const session = await enterNote(id, seed);
  for (const text of [texts].flat()) {
    session.draft.edit(typeof text === 'string' ? { body: text } : text);
    await session.save();
  }
  const error = await session.leave();
  if (!error) return;
  await session.discard();
  throw error;
}
