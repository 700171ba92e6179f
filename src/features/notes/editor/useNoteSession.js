import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { ask } from '../../../components/ui/dialog';
import { showNoteChanges } from '../../../hooks/queries/notes';
import { destinationsOf } from '../../../hooks/useOpen';
import { t } from '../../../locales';
import { guardUnload } from '../../../services/device/unload';

const confirmLoss = (error) =>
  ask({
    title: t('notes.unsaved.title'),
    message: `${error.message}\n${t('notes.unsaved.message')}`,
    choices: [{ label: t('notes.unsaved.confirm'), isDestructive: true }],
    cancelLabel: t('common.keepEditing'),
  });

async function leave(session, reopen) {
  const error = await session.leave();
  if (error && (await confirmLoss(error))) await session.discard();
  else if (error && !session.isVoid()) reopen();
  await showNoteChanges(session);
}

/** Saves the note on every way out of its screen. */
export function useNoteSession(session) {
  const navigation = useNavigation();
  const { params } = useRoute();

  useEffect(() => {
    session.enter();
    const appState = AppState.addEventListener('change', (state) => {
      if (state !== 'active') session.save();
    });
    const stopBlur = navigation.addListener('blur', () =>
      session.save().then(() => showNoteChanges(session)),
    );
    const stopGuard = guardUnload(() => {
      session.save();
      return session.hasUnsaved();
    });
    return () => {
      appState.remove();
      stopBlur();
      const reopen = () => destinationsOf(navigation).note(params);
      leave(session, reopen).catch(console.error).finally(stopGuard);
    };
  }, [session, navigation, params]);
}
