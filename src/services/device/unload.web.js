/** Has the browser ask before the tab closes, if `hasUnsaved()`. Returns the way to stop. */
export function guardUnload(hasUnsaved) {
  const handleUnload = (event) => hasUnsaved() && event.preventDefault();
  window.addEventListener('beforeunload', handleUnload);
  return () => window.removeEventListener('beforeunload', handleUnload);
}
