/** A browser takes a drag or a pinch over for scrolling unless its moves are cancelled. */
export function holdScrollWhile(isDragging) {
  const handleMove = (event) =>
    (isDragging() || event.touches.length > 1) && event.preventDefault();
  document.addEventListener('touchmove', handleMove, { passive: false });
  return () => document.removeEventListener('touchmove', handleMove);
}

/** The release that ends a drag must press nothing. Its click may come late, or never. */
export function swallowClick() {
  const nextTouch = new AbortController();
  const options = { capture: true, signal: nextTouch.signal };
  // A click by keyboard or screen reader has no count.
  document.addEventListener('click', (event) => event.detail && event.stopPropagation(), options);
  document.addEventListener('pointerdown', () => nextTouch.abort(), options);
}
