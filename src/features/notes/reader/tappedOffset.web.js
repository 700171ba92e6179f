export function tappedOffset({ currentTarget, clientX, clientY }) {
  const caret = document.caretPositionFromPoint?.(clientX, clientY);
  if (!caret || !currentTarget.contains(caret.offsetNode)) return Infinity;
  const before = new Range();
  before.setStart(currentTarget, 0);
  before.setEnd(caret.offsetNode, caret.offset);
  return before.toString().length;
}
