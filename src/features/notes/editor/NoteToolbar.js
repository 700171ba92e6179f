import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import LabelChips from '../../../components/domain/LabelChips';
import Chip from '../../../components/ui/Chip';
import IconButton from '../../../components/ui/IconButton';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { useMenu } from '../../../components/ui/useMenu';
import { MAX_PHOTOS_PER_NOTE } from '../../../constants/limits';
import { useLabels } from '../../../hooks/queries/labels';
import { setCategory } from '../../../hooks/queries/notes';
import { useUndoRoom } from '../../../hooks/useLayout';
import { showToast } from '../../../store/toast';
import { useDictation } from './useDictation';
import { addPhotosFrom } from '../photos/addPhotosFrom';
import { keepFocus } from './keepFocus';
import HistoryButtons from './HistoryButtons';
import OpenCount from '../actions/OpenCount';

/** `hiddenActionCount` is the number of open actions that have given way to the keyboard. */
export default function NoteToolbar({
  session,
  categoryId,
  photoCount,
  hiddenActionCount,
  typing,
  body,
}) {
  const { id, draft, withStored } = session;
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const undoRoom = useUndoRoom();
  const showMenu = useMenu();
  const dictation = useDictation(body);
  const category = useLabels('note').data?.find((each) => each.id === categoryId);
  const [isChoosing, setIsChoosing] = useState(false);

  function handleAddPhoto() {
    const room = MAX_PHOTOS_PER_NOTE - photoCount;
    if (room <= 0) return showToast('info', t('notes.photos.full', { limit: MAX_PHOTOS_PER_NOTE }));
    // The note is stored first, since Android may end the app while the camera is open.
    const from = (source) => ({
      label: t(`notes.photos.${source}`),
      onPress: () => withStored(() => addPhotosFrom(source, id, room), t('notes.photos.failed')),
    });
    return showMenu(t('notes.photos.add'), [from('camera'), from('gallery')]);
  }

  function handleToggleCategory(pressedId) {
    setIsChoosing(false);
    withStored(() => setCategory(id, pressedId === categoryId ? null : pressedId));
  }

  function renderStatus() {
    if (dictation.isListening) {
      return (
        <Txt aria-live="polite" className="text-[13px] font-semibold text-error">
          {t('notes.voice.listening')}
        </Txt>
      );
    }
    if (hiddenActionCount > 0) {
      return (
        <Tap
          aria-label={t('notes.actions.count', { count: hiddenActionCount })}
          onPress={typing.finishAtTop}
        >
          <OpenCount count={hiddenActionCount} className="px-3 py-1.5 text-[13px]" />
        </Tap>
      );
    }
    return (
      <Chip
        aria-label={category ? `${t('notes.category')}, ${category.name}` : undefined}
        aria-expanded={isChoosing}
        color={category?.color}
        label={category?.name ?? t('notes.category')}
        onPress={() => setIsChoosing(!isChoosing)}
      />
    );
  }

  return (
    <View
      className="justify-end border-t border-input"
      style={{ minHeight: Math.max(0, undoRoom - bottom) }}
    >
      {isChoosing && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          contentContainerClassName="gap-2 px-4 pt-1"
        >
          <LabelChips kind="note" chosenIds={[categoryId]} onToggle={handleToggleCategory} />
        </ScrollView>
      )}
      <View className="flex-row items-center pl-4 pr-1" onMouseDown={keepFocus}>
        <View className="flex-1 flex-row">{renderStatus()}</View>
        <HistoryButtons
          draft={draft}
          isTyping={typing.field !== null}
          onBodyChange={(offset) => body.current.moveTo(offset)}
        />
        <IconButton
          icon="checkbox-outline"
          color="link"
          label={t('notes.actions.toggle')}
          onPress={() => body.current.toggleAction()}
        />
        <IconButton
          icon={dictation.isListening ? 'stop-circle' : 'mic-outline'}
          color={dictation.isListening ? 'error' : 'link'}
          label={t(dictation.isListening ? 'notes.voice.stop' : 'notes.voice.start')}
          onPress={dictation.toggle}
        />
        <IconButton
          icon="camera-outline"
          color="link"
          label={t('notes.photos.add')}
          onPress={handleAddPhoto}
        />
      </View>
    </View>
  );
}
