import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ask } from '../../../components/ui/dialog';
import { attempt } from '../../../hooks/queries/client';
import { saveEvent } from '../../../hooks/queries/events';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { guardUnload } from '../../../services/device/unload';
import { changedFields, validateDraft } from '../../../services/events/draft';
import { targetOf } from '../../../services/occurrences/find';
import { commitEdit } from '../flows/commitEdit';
import { confirmDelete } from '../flows/confirmDelete';

/** Owns the draft, its validation, and every way out of the editor. `occurrence` is the one edited. */
export function useEventForm({ initial, occurrence, navigation, onInvalid }) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(initial);
  // Save reads this, so a letter typed just before it counts even if it is not drawn yet.
  const latest = useRef(initial);
  const isLeaving = useRef(false);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const isChanged = changedFields(initial, draft).length > 0;

  const validate = (values) => validateDraft(values, initial);
  const { title: titleError, ...otherErrors } = validate(draft);

  function change(update) {
    latest.current =
      typeof update === 'function' ? update(latest.current) : { ...latest.current, ...update };
    setDraft(latest.current);
  }

  function leave(navigate) {
    isLeaving.current = true;
    navigate();
  }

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

  const save = useSingleFlight(async () => {
    if (isLeaving.current) return;
    const values = latest.current;
    const errors = validate(values);
    setHasTriedSaving(true);
    if (Object.keys(errors).length > 0) {
      onInvalid(errors);
    } else if (!occurrence) {
      if (await attempt(saveEvent({ draft: values }))) leave(navigation.goBack);
    } else if (changedFields(initial, values).length === 0) {
      leave(navigation.goBack);
    } else {
      const saved = await attempt(commitEdit({ ...targetOf(occurrence), draft: values }));
      if (saved) leave(() => navigation.popTo('Event', { id: saved.eventId, day: saved.day }));
    }
  });

  const remove = useSingleFlight(async () => {
    if (!(await confirmDelete(occurrence))) return;
    // The event's own page lies under the editor, unless the editor was opened by its address.
    leave(() => navigation.pop(navigation.getState().routes.at(-2).name === 'Event' ? 2 : 1));
  });

  // An empty title is how every new event starts, so it is no error until Save.
  const errors = { ...otherErrors, title: hasTriedSaving || draft.title ? titleError : undefined };
  return { draft, errors, change, save, remove };
}
