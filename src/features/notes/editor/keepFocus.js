/** For `onMouseDown`: a browser would move the focus, which a tap on a phone leaves where it is. */
export function keepFocus(event) {
  // React also passes on the events of a sheet that was opened from here.
  if (event.currentTarget.contains(event.target)) event.preventDefault();
}
