import { AppState } from 'react-native';
import { create } from 'zustand';

const REDRAW_MS = 80;

// Android stops timers in the background, and a backup must go on there.
function letScreenDraw() {
  if (AppState.currentState === 'background') return undefined;
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', goOn);
    const timer = setTimeout(goOn);
    function goOn() {
      subscription.remove();
      clearTimeout(timer);
      resolve();
    }
  });
}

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
    await letScreenDraw();
    drawnAt = performance.now();
  }
  useProgressStore.setState({ label, done: 0 });
  try {
    return await task(onProgress);
  } finally {
    useProgressStore.setState({ label: null });
  }
}
