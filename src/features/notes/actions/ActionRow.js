/** @jsxImportSource react */
import { memo, useState } from 'react';
import { Text, View } from 'react-native';
import Tap from '../../../components/ui/Tap';
import { attempt } from '../../../hooks/queries/client';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { useOpen } from '../../../hooks/useOpen';
import { t } from '../../../locales';
import { loadActionStart } from '../../../services/actions';
import { describeSource } from '../../../services/actions/listed';
import { lastTick } from '../../../store/clockStore';
import ActionBox from './ActionBox';
import { setActionDay, tickAction } from './changeAction';
import DueChip from './DueChip';
import DueDaySheet from './DueDaySheet';

/** A listed action, away from its note. Its words take at most `lines`. */
function ActionRow({ action, lines = 2 }) {
  const styles = SHEETS[useScheme()];
  const open = useOpen();
  const [isChoosing, setIsChoosing] = useState(false);
  const { noteId, eventId, words, due, isDone } = action;
  const source = t('actions.source', { name: describeSource(action, lastTick().today) });

  const handleOpen = async () => open.note({ id: noteId, at: await loadActionStart(action) });

  return (
    <View style={styles.row}>
      <ActionBox
        text={words}
        isDone={isDone}
        onPress={() => attempt(tickAction(action, !isDone))}
      />
      <Tap
        aria-label={`${words}. ${source}`}
        style={styles.button}
        onPress={() => attempt(handleOpen(), t('common.readFailed'))}
      >
        <Text numberOfLines={lines} style={[styles.words, isDone && styles.done]}>
          {words}
        </Text>
        <Text numberOfLines={1} style={styles.source}>
          {source}
        </Text>
      </Tap>
      <DueChip isBrief due={due} text={words} isDone={isDone} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <DueDaySheet
          text={words}
          due={due}
          eventId={eventId}
          onPick={(day) => attempt(setActionDay(action, day))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

export default memo(ActionRow);

const SHEETS = themedSheets((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1, paddingVertical: 6, paddingRight: 8 },
  words: { fontSize: 15, lineHeight: 20, color: colors.ink },
  done: { textDecorationLine: 'line-through', color: colors.muted },
  source: { fontSize: 12, lineHeight: 16, color: colors.muted },
}));
