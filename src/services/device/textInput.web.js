import { clamp } from '../../utils/clamp';

// A textarea does not tell where a letter is, so a twin is given the text up to that word's end.
function heightUpTo(input, place) {
  const twin = input.cloneNode();
  const [restOfWord] = /^\S*/.exec(input.value.slice(place, place + 30));
  twin.value = input.value.slice(0, place) + restOfWord;
  const width = `${input.clientWidth}px`;
  Object.assign(twin.style, { position: 'absolute', overflow: 'hidden', height: 0, width });
  input.after(twin);
  const height = twin.scrollHeight;
  twin.remove();
  return height;
}

/** A browser scrolls to the cursor only when the user types. */
export function showSelection(input, { start, end }) {
  if (input.selectionStart !== start || input.selectionEnd !== end) {
    input.setSelectionRange(start, end);
  }
  if (input.scrollHeight <= input.clientHeight) return;
  const bottom = heightUpTo(input, end);
  const line = parseFloat(getComputedStyle(input).lineHeight);
  input.scrollTop = clamp(input.scrollTop, bottom - input.clientHeight, bottom - 2 * line);
}

export const blurWithKeyboard = () => undefined;
