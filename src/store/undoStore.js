import { create } from 'zustand';

const OFFER_MS = 8000;

export const useUndoStore = create(() => ({ offer: null }));

let timer;

function replaceOffer(offer) {
  const previous = useUndoStore.getState().offer;
  clearTimeout(timer);
  if (offer) timer = setTimeout(withdrawUndo, OFFER_MS);
  useUndoStore.setState({ offer });
  return previous;
}

/**
 * Offers to take back a `change` from `changeRows`, in place of any earlier offer. `onKept` runs once
 * it can no longer be undone.
 */
export function offerUndo(title, change, onKept) {
  replaceOffer({ title, change, onKept })?.onKept?.();
}

export function withdrawUndo() {
  replaceOffer(null)?.onKept?.();
}

/** Withdraws the offer if a later write has touched its rows. */
export async function reviewUndo() {
  const { offer } = useUndoStore.getState();
  const isLost = offer && !(await offer.change.canUndo());
  if (isLost && useUndoStore.getState().offer === offer) withdrawUndo();
}

export async function takeUndo() {
  const offer = replaceOffer(null);
  await offer?.change.undo().catch((error) => {
    offer.onKept?.();
    throw error;
  });
}
