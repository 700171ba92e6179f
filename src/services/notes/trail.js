import { FIELDS } from './draft';

// The trail remembers every saved text of one visit, without a copy of each. A field is a row of
// pieces, and a piece was in the saves numbered `from` up to, but not including, `until`.

export const MAX_VERSIONS = 30;
const LOSS_LENGTH = 20;

const isIn = (piece, save) => piece.from <= save && save < piece.until;
const isGone = (piece) => piece.until !== Infinity;
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** The index of the piece that begins at `place` in the present text, cut there if need be. */
function cutAt(pieces, place) {
  let index = 0;
  for (let left = place; left > 0; index += 1) {
    const piece = pieces[index];
    if (isGone(piece)) continue;
    const { text } = piece;
    if (left < text.length) {
      const halves = [text.slice(0, left), text.slice(left)];
      pieces.splice(index, 1, ...halves.map((half) => ({ ...piece, text: half })));
    }
    left -= text.length;
  }
  return index;
}

/**
 * The stretches of `pieces` in which a save has `lost` many letters by now. A few that are left do not part
 * them: a patch cannot tell which of two equal letters went, and new words share some with those they replace.
 */
function stretchesGoneFrom(pieces, save) {
  const found = [];
  let lettersLeft = Infinity;
  // An hour's typing leaves thousands of pieces, and each of its saves may be asked about.
  for (let index = 0; index < pieces.length; index += 1) {
    const { from, until, text } = pieces[index];
    if (from > save || until <= save) continue;
    if (until === Infinity) {
      lettersLeft += text.length;
      continue;
    }
    if (lettersLeft >= LOSS_LENGTH) found.push({ start: index, lost: 0 });
    const stretch = found[found.length - 1];
    stretch.end = index + 1;
    stretch.lost += text.length;
    lettersLeft = 0;
  }
  return found
    .filter(({ lost }) => lost >= LOSS_LENGTH)
    .map(({ start, end, lost }) => ({ pieces: pieces.slice(start, end), lost }));
}

/** Follows the edits of a stored note, and tells which of its saved texts must become versions. */
export function createTrail(note) {
  const fields = Object.fromEntries(
    FIELDS.map((field) => [field, [{ text: note[field], from: 0, until: Infinity }]]),
  );
  const savedAt = [note.updatedAt];
  const kept = [];
  // A save that the next one only added to has no words of its own, so it is never needed.
  const shortenedSaves = new Set();
  let oldestTouched = Infinity;

  /** `ownLength` counts the letters that no other version of this visit holds. */
  function versionOf({ save, ownLength }) {
    const [title, body] = FIELDS.map((field) =>
      fields[field].map((piece) => (isIn(piece, save) ? piece.text : '')).join(''),
    );
    // A few letters of its own are a typo if a later version mends them, and else a correction.
    const isMinor = ownLength < (kept.some((other) => other > save) ? LOSS_LENGTH : 1);
    return { title, body, savedAt: savedAt[save], isMinor };
  }

  /** The stretches that a save has lost, and that no version holds as they stood. */
  function lossesOf(save) {
    const isHeld = ({ pieces }) =>
      kept.some((other) => pieces.every((piece) => isIn(piece, other) === isIn(piece, save)));
    return FIELDS.flatMap((field) => stretchesGoneFrom(fields[field], save)).filter(
      (stretch) => !isHeld(stretch),
    );
  }

  return {
    follow({ field, start, removed, inserted }) {
      const pieces = fields[field];
      const save = savedAt.length;
      const first = cutAt(pieces, start);
      const end = cutAt(pieces, start + removed.length);
      const onceSaved = pieces.slice(first, end).filter(({ from }) => from < save);
      for (const piece of onceSaved.filter((each) => !isGone(each))) {
        piece.until = save;
        shortenedSaves.add(save - 1);
        oldestTouched = Math.min(oldestTouched, piece.from);
      }
      const head = pieces.slice(0, first);
      if (head.at(-1)?.from === save) head.at(-1).text += inserted;
      else if (inserted) head.push({ text: inserted, from: save, until: Infinity });
      fields[field] = [...head, ...onceSaved, ...pieces.slice(end)];
    },
    /**
     * Marks the present text as saved, and gives the versions that are due, with the text before it
     * if `keepsLast`. One that adds only a few letters to the others, such as a typo, `isMinor`.
     */
    markSave(time, keepsLast) {
      const last = savedAt.length - 1;
      const due = [];
      function keep(save, ownLength) {
        kept.push(save);
        due.push({ save, ownLength });
      }
      if (keepsLast) keep(last, Infinity);
      // The fullest goes first, since it mostly holds what the others lost too.
      const candidates = [...shortenedSaves]
        .filter((save) => save >= oldestTouched)
        .map((save) => ({ save, length: sum(lossesOf(save).map(({ lost }) => lost)) }))
        .filter(({ length }) => length > 0)
        .sort((a, b) => b.length - a.length || b.save - a.save);
      for (const { save } of candidates) {
        // The rest would not outlast this save, and there may be hundreds.
        if (due.length >= MAX_VERSIONS && save !== last) continue;
        const isOnlyHere = (piece) =>
          isGone(piece) && isIn(piece, save) && !kept.some((other) => isIn(piece, other));
        const around = lossesOf(save).flatMap(({ pieces }) => pieces);
        if (around.length > 0)
          keep(save, sum(around.filter(isOnlyHere).map(({ text }) => text.length)));
      }
      oldestTouched = Infinity;
      savedAt.push(time);
      return due.map(versionOf);
    },
  };
}
