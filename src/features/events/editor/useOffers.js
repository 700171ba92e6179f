import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useEarlierEvents, useSentenceReader } from '../../../hooks/queries/editor';
import { usePreferences } from '../../../hooks/queries/settings';
import { useClock, useNow } from '../../../hooks/useClock';
import { MAX_EARLIER, likeEarlier } from '../../../services/editor/earlier';
import { changedFields } from '../../../services/events/draft';
import { mayBeSentence } from '../../../services/sentences';
import { foldText } from '../../../utils/text';

// One letter starts too many titles to mean any of them.
const SHORTEST_START = 2;

// A duplicate's title was not typed.
const typedIn = (store, { title }) => (title === store.getInitialState().title ? '' : title);

function startOf(title) {
  const start = foldText(title).trimStart();
  return start.length < SHORTEST_START ? null : start;
}

/** The earlier events whose titles start as typed. Once all are known, more letters read nothing. */
function useEarlier(store) {
  const [asked, setAsked] = useState(null);
  const { data = [], isPlaceholderData } = useEarlierEvents(asked);
  const mayHoldAll = asked !== null && (isPlaceholderData || data.length < MAX_EARLIER);
  const [toAsk, ...found] = useStore(
    store,
    useShallow((draft) => {
      const start = startOf(typedIn(store, draft));
      return [
        mayHoldAll && start?.startsWith(asked) ? asked : start,
        ...data.filter(({ title }) => start !== null && foldText(title).startsWith(start)),
      ];
    }),
  );
  if (toAsk !== asked) setAsked(toAsk);
  return found;
}

/**
 * The `offers` for a new event's title, each `{ id, kind, draft }`, and the way to `take` one. It follows
 * the draft only while there may be an offer, so most keys draw nothing here.
 */
export function useOffers(store) {
  const earlier = useEarlier(store);
  // "Sunday roast tomorrow" leaves "Sunday roast", which is a title and no sentence.
  const [taken, setTaken] = useState(null);
  const isSentence = useStore(
    store,
    (draft) => draft.title !== taken && mayBeSentence(typedIn(store, draft)),
  );
  const form = useStore(store, (draft) => (isSentence || earlier.length > 0 ? draft : null));
  const readSentence = useSentenceReader(isSentence).data;
  const clock = { today: useClock().today, now: useNow(), weekStart: usePreferences().weekStart };

  const sentences = isSentence && readSentence ? readSentence(form, clock) : [];
  const offers = [
    ...sentences.map((draft, index) => ({ id: index, kind: 'sentence', draft })),
    ...earlier
      .map((event) => ({ id: event.id, kind: 'earlier', draft: likeEarlier(form, event) }))
      .filter(({ draft }) => draft && changedFields(form, draft).length > 0),
  ];

  function take({ draft }) {
    setTaken(draft.title);
    store.setState(draft);
  }
  return { offers, take };
}
