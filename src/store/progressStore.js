import { create } from 'zustand';

const REDRAW_MS = 80;

export const useProgressStore = create(() => ({ label: null, done: 0 }));

/**
 * Covers the app with a progress bar while `task(onProgress)` runs. `onProgress` takes 0 to 1, and
 * a task that awaits it gives the screen time to draw.
 */
export async function withProgress(label, task) {
  let drawnAt = performance.now();
  async function onProgress(done) {
    if (performance.now() - drawnAt < REDRAW_MS) return;
    useProgressStore.setState({ done });
    await new Promise((resolve) => setTimeout(resolve));
    drawnAt = performance.now();
  }
  useProgressStore.setState({ label, done: 0 });
  try {
    return await task(onProgress);
  } finally {
    useProgressStore.setState({ label: null });
  }
}
