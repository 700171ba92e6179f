import { useState } from 'react';
import { useStore } from 'zustand';
import { useEarlierEvents, useSentenceReader } from '../../../hooks/queries/editor';
import { usePreferences } from '../../../hooks/queries/settings';
import { useClock, useNow } from '../../../hooks/useClock';
import { likeEarlier } from '../../../services/editor/earlier';
import { changedFields } from '../../../services/events/draft';

/** The `offers` for a new event's title, each `{ kind, draft }`, and the way to `take` one. */
export function useOffers(store) {
  const form = useStore(store);
  // A duplicate's title was not typed.
  const title = form.title === store.getInitialState().title ? '' : form.title;
  const [taken, setTaken] = useState(null);
  // "Sunday roast tomorrow" leaves "Sunday roast", which is a title and no sentence.
  const readSentence = useSentenceReader(title === taken ? '' : title);
  const earlier = useEarlierEvents(title);
  const clock = { today: useClock().today, now: useNow(), weekStart: usePreferences().weekStart };

  const offers = [
    ...(readSentence?.(form, clock) ?? []).map((draft) => ({ kind: 'sentence', draft })),
    ...earlier
      .map((event) => likeEarlier(form, event))
      .filter((draft) => draft && changedFields(form, draft).length > 0)
      .map((draft) => ({ kind: 'earlier', draft })),
  ];

  function take({ draft }) {
    setTaken(draft.title);
    store.setState(draft);
  }
  return { offers, take };
}
