import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import LabelChips from '../../../components/domain/LabelChips';
import IconButton from '../../../components/ui/IconButton';
import Txt from '../../../components/ui/Txt';
import { attempt } from '../../../hooks/queries/client';
import { setCategory, showNoteChanges } from '../../../hooks/queries/notes';
import { useUndoRoom } from '../../../hooks/useLayout';
import { t } from '../../../locales';
import DueCalendar from '../actions/DueCalendar';
import { actionAtCursor, setDueDay } from '../editor/edits/dueDay';
import { appendAction, startOutline, toggleStyle } from '../editor/edits/lineStyles';
import { keepFocus } from '../editor/keepFocus';
import AddPhotoButton from '../photos/AddPhotoButton';
import ChipRow from './ChipRow';
import DueRow from './DueRow';
import OutlineOffer from './OutlineOffer';
import StatusSlot from './StatusSlot';
import StyleRow from './StyleRow';
import { useDictation } from './useDictation';

/**
 * A row of buttons that never moves, and above it at most one row for what the user is doing.
 * `hiddenActionCount` is the number of open actions that have given way to the keyboard.
 */
export default function NoteToolbar({ note, typing, hiddenActionCount }) {
  const { session, category, link, outline, photos } = note;
  const { draft } = session;
  const minHeight = Math.max(0, useUndoRoom() - useSafeAreaInsets().bottom);
  const dictation = useDictation(draft);
  // What a button has opened: 'category', 'style' or 'date'.
  const [opened, setOpened] = useState(null);
  const isInBody = typing.field === 'body';
  const isStyling = opened === 'style' && isInBody;
  const { canUndo, canRedo, isEmpty, isInAction } = useStore(
    draft,
    useShallow((state) => ({
      canUndo: state.canUndo,
      canRedo: state.canRedo,
      isEmpty: state.body === '',
      isInAction: isInBody && actionAtCursor(state) !== null,
    })),
  );

  function typeAfter(edit) {
    draft.rewrite(edit);
    typing.start('body');
  }

  function typeWith(row) {
    setOpened(row);
    typing.start('body');
  }

  function handleChoose() {
    setOpened(opened === 'category' ? null : 'category');
    // The category that a new note brings along is among the chips only once the note is stored.
    if (category && !category.id) attempt(session.withStored(() => showNoteChanges(session)));
  }

  function handleCategory(id) {
    setOpened(null);
    attempt(session.withStored(() => setCategory(session.id, id === category?.id ? null : id)));
  }

  function handlePickDate() {
    typing.finish();
    setOpened('date');
  }

  function renderUpperRow() {
    if (opened === 'category') {
      return (
        <ChipRow>
          <LabelChips kind="note" chosenIds={[category?.id]} onToggle={handleCategory} />
        </ChipRow>
      );
    }
    if (dictation.isListening) {
      return (
        <Txt role="status" className="p-3 text-[13px] font-semibold text-error">
          {t('notes.voice.listening')}
        </Txt>
      );
    }
    if (isStyling) return <StyleRow draft={draft} onClose={() => setOpened(null)} />;
    if (isInAction)
      return <DueRow draft={draft} eventId={link?.eventId} onPickDate={handlePickDate} />;
    if (!isEmpty || !outline) return null;
    return (
      <OutlineOffer headings={outline} onPress={() => typeAfter(() => startOutline(outline))} />
    );
  }

  const historyButton = (name, isOn) => (
    <IconButton
      icon={`arrow-${name}-outline`}
      size={22}
      color={isOn ? 'link' : 'track'}
      disabled={!isOn}
      label={t(`notes.${name}`)}
      onPress={() => typing.bringIntoView(draft[name]())}
    />
  );

  return (
    <>
      <View
        className="justify-end border-t border-input"
        style={{ minHeight }}
        onMouseDown={keepFocus}
      >
        <View>{renderUpperRow()}</View>
        <View className="flex-row items-center pl-2 pr-1">
          <View className="flex-1 flex-row">
            <StatusSlot
              category={category}
              isChoosing={opened === 'category'}
              actionCount={hiddenActionCount}
              onChoose={handleChoose}
              onShowActions={typing.finishAtTop}
            />
          </View>
          {historyButton('undo', canUndo)}
          {historyButton('redo', canRedo)}
          <IconButton
            icon={isStyling ? 'text' : 'text-outline'}
            color="link"
            label={t('notes.style.menu')}
            aria-expanded={isStyling}
            onPress={() => typeWith(isStyling ? null : 'style')}
          />
          <IconButton
            icon="checkbox-outline"
            color="link"
            label={t('notes.style.action')}
            // With the keyboard down no cursor shows, so there is no current line to turn.
            onPress={() =>
              typeAfter(isInBody ? (input) => toggleStyle(input, 'action') : appendAction)
            }
          />
          <IconButton
            icon={dictation.isListening ? 'stop-circle' : 'mic-outline'}
            color={dictation.isListening ? 'error' : 'link'}
            label={t(dictation.isListening ? 'notes.voice.stop' : 'notes.voice.start')}
            onPress={dictation.toggle}
          />
          <AddPhotoButton session={session} photoCount={photos.length} />
        </View>
      </View>
      {opened === 'date' && (
        <DueCalendar
          action={actionAtCursor(draft.getState())}
          onPick={(day) => draft.rewrite((input) => setDueDay(input, day))}
          onClose={() => typeWith(null)}
        />
      )}
    </>
  );
}
