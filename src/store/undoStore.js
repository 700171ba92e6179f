import { create } from 'zustand';
import { t } from '../locales';
import { announce, isScreenReaderOn } from '../services/device/screenReader';

const OFFER_MS = 8000;
// It has to be heard first, and then found by touch.
const SPOKEN_OFFER_MS = 30_000;

export const useUndoStore = create(() => ({ offer: null }));

let timer;

function replaceOffer(offer, lasts = OFFER_MS) {
  const previous = useUndoStore.getState().offer;
  clearTimeout(timer);
  if (offer) timer = setTimeout(withdrawUndo, lasts);
  useUndoStore.setState({ offer });
  return previous;
}

/**
 * Offers to take back a `change` from `changeRows`, in place of any earlier offer. `onKept` runs once
 * it can no longer be undone.
 */
export function offerUndo(title, change, onKept) {
  const offer = { title, change, onKept };
  replaceOffer(offer)?.onKept?.();
  announce(t('common.undoOffered', { title }));
  isScreenReaderOn().then((isOn) => {
    if (isOn && useUndoStore.getState().offer === offer) replaceOffer(offer, SPOKEN_OFFER_MS);
  });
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
