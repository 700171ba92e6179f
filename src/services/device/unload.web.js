/** Calls `onUnload` and has the browser ask before the tab closes. Returns the way to stop. */
export function guardUnload(onUnload) {
  const handleUnload = (event) => {
    event.preventDefault();
    onUnload?.();
  };
  window.addEventListener('beforeunload', handleUnload);
  return () => window.removeEventListener('beforeunload', handleUnload);
}
