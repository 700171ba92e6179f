/** A browser takes a touch over for scrolling unless its moves are cancelled. */
export function holdScrollWhile(isDragging) {
  const handleMove = (event) => isDragging() && event.preventDefault();
  document.addEventListener('touchmove', handleMove, { passive: false });
  return () => document.removeEventListener('touchmove', handleMove);
}
