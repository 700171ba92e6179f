/** For `onMouseDown`: a browser would move the focus, which a tap on a phone leaves where it is. */
export const keepFocus = (event) => event.preventDefault();
