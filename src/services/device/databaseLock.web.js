// Long enough for the page before a reload to let go.
const WAIT_MS = 2000;

let isHeld = false;

/** Only one tab can open the database file. The lock is held until the tab closes. */
export async function claimDatabase() {
  isHeld ||= await new Promise((resolve) => {
    navigator.locks
      .request('calendar-notes-database', { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        resolve(true);
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
  return isHeld;
}

/** expo-sqlite's worker stays broken once it has found the file in use, so only a new page helps. */
export const retryOpening = () => location.reload();
