import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import IconButton from '../../../components/ui/IconButton';

/** `onBodyChange(offset)` hears where a step changed the body. */
export default function HistoryButtons({ draft, isTyping, onBodyChange }) {
  const { t } = useTranslation();
  // On for as long as the user types, so that not even the first key redraws it.
  const canUndo = useStore(draft, (state) => isTyping || state.canUndo);
  const canRedo = useStore(draft, (state) => state.canRedo);

  const button = (name, isOn) => (
    <IconButton
      icon={`arrow-${name}-outline`}
      size={22}
      color={isOn ? 'link' : 'track'}
      disabled={!isOn}
      label={t(`notes.${name}`)}
      onPress={() => {
        const offset = draft[name]();
        if (offset !== undefined) onBodyChange(offset);
      }}
    />
  );

  return (
    <>
      {button('undo', canUndo)}
      {button('redo', canRedo)}
    </>
  );
}
