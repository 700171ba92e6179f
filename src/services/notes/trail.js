import { FIELDS } from './draft';

// The trail remembers every saved text of one visit, without a copy of each. A field is a row of
// pieces, and a piece was in the saves numbered `from` up to, but not including, `until`.

const LOSS_LENGTH = 20;

const isIn = (piece, save) => piece.from <= save && save < piece.until;
const isGone = (piece) => piece.until !== Infinity;
const lengthOf = (pieces) => pieces.reduce((sum, { text }) => sum + text.length, 0);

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
 * The stretches of a save that are gone by now. A few letters that are left do not part them: a patch
 * cannot tell which of two equal letters went, and new words share some with those they replace.
 */
function stretchesGoneFrom(pieces, save) {
  const bounds = [];
  let lettersLeft = Infinity;
  pieces.forEach((piece, index) => {
    if (!isIn(piece, save)) return;
    if (isGone(piece)) {
      if (lettersLeft >= LOSS_LENGTH) bounds.push([index]);
      bounds.at(-1)[1] = index + 1;
    }
    lettersLeft = isGone(piece) ? 0 : lettersLeft + piece.text.length;
  });
  return bounds.map((range) => pieces.slice(...range));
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

  function keep(save, isMinor) {
    kept.push(save);
    const [title, body] = FIELDS.map((field) =>
      fields[field].map((piece) => (isIn(piece, save) ? piece.text : '')).join(''),
    );
    return { title, body, savedAt: savedAt[save], isMinor };
  }

  /** The pieces that a save has lost in long stretches, which no version holds as they stood. */
  function lossOf(save) {
    const isHeld = (stretch) =>
      kept.some((other) => stretch.every((piece) => isIn(piece, other) === isIn(piece, save)));
    return FIELDS.flatMap((field) => stretchesGoneFrom(fields[field], save)).flatMap((stretch) => {
      const lost = stretch.filter((piece) => isGone(piece) && isIn(piece, save));
      return lengthOf(lost) >= LOSS_LENGTH && !isHeld(stretch) ? lost : [];
    });
  }

  function keepIfNeeded({ save }) {
    const lost = lossOf(save);
    const onlyHere = lost.filter((piece) => !kept.some((other) => isIn(piece, other)));
    return lost.length > 0 ? keep(save, lengthOf(onlyHere) < LOSS_LENGTH) : [];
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
      const owed = keepsLast ? [keep(last, false)] : [];
      // The fullest goes first, since it mostly holds what the others lost too.
      const candidates = [...shortenedSaves]
        .filter((save) => save >= oldestTouched)
        .map((save) => ({ save, length: lengthOf(lossOf(save)) }))
        .sort((a, b) => b.length - a.length || b.save - a.save);
      oldestTouched = Infinity;
      savedAt.push(time);
      return [...owed, ...candidates.flatMap(keepIfNeeded)];
    },
  };
}
