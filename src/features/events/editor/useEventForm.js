import { CommonActions, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ask } from '../../../components/ui/dialog';
import { attempt } from '../../../hooks/queries/client';
import { saveEvent } from '../../../hooks/queries/events';
import { destinationsOf } from '../../../hooks/useOpen';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { readClock } from '../../../services/clock';
import { guardUnload } from '../../../services/device/unload';
import { nearestDateOf } from '../../../services/events/comingDates';
import { changedFields, validateDraft } from '../../../services/events/draft';
import { targetOf } from '../../../services/occurrences/find';
import { withdrawUndo } from '../../../store/undoStore';
import { commitEdit } from '../flows/commitEdit';
import { confirmDelete } from '../flows/confirmDelete';

const paramsOf = ({ eventId, day }) => ({ id: eventId, day });

/** Turns the topmost screen of the event `from` to the date `to`, whose id a change may have changed. */
function redirect(navigation, from, to) {
  const route = navigation
    .getState()
    .routes.findLast(({ name, params }) => name === 'Event' && params.id === from.eventId);
  if (route) navigation.dispatch({ ...CommonActions.setParams(paramsOf(to)), source: route.key });
}

const withoutText = ({ title, location, description, ...choices }) => choices;

/**
 * Owns the draft, its validation, and every way out of the editor. `occurrence` is the one edited.
 * The `draft` that it gives has no text: each text field reads its own from the `store`, so a key
 * draws nothing else.
 */
export function useEventForm({ initial, occurrence, navigation, onInvalid }) {
  const { t } = useTranslation();
  const [store] = useState(() => createStore(() => initial));
  const draft = useStore(store, useShallow(withoutText));
  const isChanged = useStore(
    store,
    (now) => now !== initial && changedFields(initial, now).length > 0,
  );
  const isLeaving = useRef(false);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);

  function leave(navigate) {
    isLeaving.current = true;
    navigate();
  }

  // The event's own page lies under the editor, unless the editor was opened by its address.
  function pageBelow() {
    const route = navigation.getState().routes.at(-2);
    return route.name === 'Event' && route;
  }

  // An undo would change the rows under the open form, and its bar would lie over the fields.
  useEffect(withdrawUndo, []);
  useEffect(() => guardUnload(() => isChanged), [isChanged]);
  usePreventRemove(isChanged, async ({ data }) => {
    const mayLeave =
      isLeaving.current ||
      (await ask({
        title: t('events.discard.title'),
        choices: [{ label: t('events.discard.confirm'), isDestructive: true }],
        cancelLabel: t('common.keepEditing'),
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  async function create(values) {
    await saveEvent({ draft: values });
    const { firstDay: day, allDay, startMinute } = nearestDateOf(values, readClock());
    const minute = allDay ? undefined : startMinute;
    leave(() => destinationsOf(navigation).calendar({ day, minute }));
  }

  async function update(values) {
    const target = targetOf(occurrence);
    const onUndone = () => redirect(navigation, saved, target);
    const saved = await commitEdit({ ...target, draft: values, opened: initial }, { onUndone });
    if (!saved) return;
    const page = pageBelow();
    if (page) redirect(navigation, { eventId: page.params.id }, saved);
    leave(() => (page ? navigation.goBack() : navigation.replace('Event', paramsOf(saved))));
  }

  const save = useSingleFlight(async () => {
    if (isLeaving.current) return;
    const values = store.getState();
    const errors = validateDraft(values, initial);
    if (Object.keys(errors).length > 0) {
      setHasTriedSaving(true);
      onInvalid(errors);
    } else if (occurrence && changedFields(initial, values).length === 0) {
      leave(navigation.goBack);
    } else {
      await attempt(occurrence ? update(values) : create(values));
    }
  });

  const remove = useSingleFlight(async () => {
    if (await confirmDelete(occurrence)) leave(() => navigation.pop(pageBelow() ? 2 : 1));
  });

  const errors = validateDraft({ ...initial, ...draft }, initial);
  return { store, draft, errors, hasTriedSaving, save, remove };
}
