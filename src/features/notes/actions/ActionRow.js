/** @jsxImportSource react */
import { memo, useState } from 'react';
import { Text, View } from 'react-native';
import Tap from '../../../components/ui/Tap';
import { attempt } from '../../../hooks/queries/client';
import { useClock } from '../../../hooks/useClock';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { useOpen } from '../../../hooks/useOpen';
import { t } from '../../../locales';
import { loadActionStart } from '../../../services/actions';
import { describeSource } from '../../../services/actions/listed';
import { briefDate } from '../../../services/wording';
import ActionBox from './ActionBox';
import { setActionDay, tickAction } from './changeAction';
import DueButton from './DueButton';
import DueChip from './DueChip';
import DueDaySheet from './DueDaySheet';

/**
 * A listed action, away from its note. Its words take at most `lines`. Most lists are of one day, so
 * a row shows its own only if that is past, or if it `showsDay`.
 */
function ActionRow({ action, lines = 2, showsDay, hidesSource }) {
  const styles = SHEETS[useScheme()];
  const open = useOpen();
  const { today } = useClock();
  const [isChoosing, setIsChoosing] = useState(false);
  const { noteId, eventId, words, due, isDone } = action;
  const source = t('actions.source', { name: describeSource(action, today) });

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
        {!hidesSource && (
          <View style={styles.foot}>
            {due && (showsDay || due < today) && (
              <DueChip label={briefDate(due, today)} isLate={!isDone && due < today} />
            )}
            <Text numberOfLines={1} style={styles.source}>
              {source}
            </Text>
          </View>
        )}
      </Tap>
      <DueButton action={action} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <DueDaySheet
          action={action}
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
  button: { flex: 1, gap: 1, paddingVertical: 6 },
  words: { fontSize: 15, lineHeight: 20, color: colors.ink },
  done: { textDecorationLine: 'line-through', color: colors.muted },
  foot: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  source: { flex: 1, fontSize: 12, lineHeight: 16, color: colors.muted },
}));
