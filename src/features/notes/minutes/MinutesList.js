/** @jsxImportSource react */
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '../../../components/ui/EmptyState';
import { attempt } from '../../../hooks/queries/client';
import { changeNoteBody } from '../../../hooks/queries/notes';
import { useOpen } from '../../../hooks/useOpen';
import { t } from '../../../locales';
import { withDue, withTick } from '../../../utils/noteLines';
import { UserError } from '../../../utils/UserError';
import DueDaySheet from '../actions/DueDaySheet';
import { BLOCK_LIST, blocksOf } from '../reader/blocks';
import MinutesBlock from './MinutesBlock';

// In lines of text: what a tall phone shows, and what a note's heading takes of that.
const SCREEN_ROWS = 30;
const HEADING_ROWS = 3;

function cellsOf(note) {
  const blocks = note.lines.length > 0 ? [...blocksOf(note.lines)] : [{ rows: [] }];
  return blocks.map(({ rows }, index) => ({
    key: `${note.id} ${index}`,
    block: { note, rows, isFirst: index === 0, isLast: index === blocks.length - 1 },
  }));
}

function countOnScreen(cells) {
  let count = 0;
  for (let rows = 0; rows < SCREEN_ROWS && count < cells.length; count += 1) {
    rows += cells[count].block.rows.length + HEADING_ROWS;
  }
  return count;
}

/** `change` is `withTick` or `withDue`. */
const changeAction = (change, action, value) =>
  attempt(
    changeNoteBody(action.noteId, (body) => {
      const changed = change(body, action, value);
      if (changed === null) throw new UserError(t('actions.changed'));
      return changed;
    }),
  );

const tick = (action) => changeAction(withTick, action, !action.isDone);

function whyEmpty({ query, from, to }) {
  if (query) return t('minutes.noMatch');
  return t(from || to ? 'minutes.noneInRange' : 'minutes.none');
}

/** The `notes` that were found under `filter`, in full. */
export default function MinutesList({ notes, filter, onEndReached }) {
  const open = useOpen();
  const { bottom } = useSafeAreaInsets();
  const [dueAction, setDueAction] = useState(null);
  const cells = notes.flatMap(cellsOf);

  return (
    <>
      <FlatList
        {...BLOCK_LIST}
        // Another filter's lines start at the top.
        key={JSON.stringify(filter)}
        data={cells}
        renderItem={({ item }) => (
          <MinutesBlock {...item.block} onOpen={open.note} onTick={tick} onDue={setDueAction} />
        )}
        ListEmptyComponent={<EmptyState icon="documents-outline" message={whyEmpty(filter)} />}
        initialNumToRender={countOnScreen(cells)}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        contentContainerStyle={{ paddingBottom: bottom + 16 }}
      />
      {dueAction && (
        <DueDaySheet
          action={dueAction}
          eventId={filter.eventId}
          onPick={(day) => changeAction(withDue, dueAction, day)}
          onClose={() => setDueAction(null)}
        />
      )}
    </>
  );
}
