// Whole stretches are compared first, which the engine does far faster than a loop over letters.
const STRIDES = [4096, 64, 1];

function countShared(limit, isSame) {
  let count = 0;
  for (const stride of STRIDES) {
    while (count + stride <= limit && isSame(count, count + stride)) count += stride;
  }
  return count;
}

// A slice can keep alive the whole text that it was cut from.
const copyOf = (text) => JSON.parse(JSON.stringify(text));

// Most emoji share one of their two halves, and a cursor between the halves would break them.
const cutsCharacter = (text, place) => text.codePointAt(place - 1) > 0xffff;

/** The one stretch in which two texts differ, as `{ start, removed, inserted }`. */
export function patchBetween(before, after) {
  const shortest = Math.min(before.length, after.length);
  let start = countShared(shortest, (from, to) => before.slice(from, to) === after.slice(from, to));
  if (cutsCharacter(before, start)) start -= 1;
  const fromEnd = (text, from, to) => text.slice(text.length - to, text.length - from);
  let tail = countShared(
    shortest - start,
    (from, to) => fromEnd(before, from, to) === fromEnd(after, from, to),
  );
  if (cutsCharacter(before, before.length - tail)) tail -= 1;
  const middleOf = (text) => copyOf(text.slice(start, text.length - tail));
  return { start, removed: middleOf(before), inserted: middleOf(after) };
}
