/** A browser takes a drag or a pinch over for scrolling unless its moves are cancelled. */
export function holdScrollWhile(isDragging) {
  const handleMove = (event) =>
    (isDragging() || event.touches.length > 1) && event.preventDefault();
  document.addEventListener('touchmove', handleMove, { passive: false });
  return () => document.removeEventListener('touchmove', handleMove);
}
