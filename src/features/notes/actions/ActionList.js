/** @jsxImportSource react */
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../components/ui/Button';
import { useClock } from '../../../hooks/useClock';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { layOutOverview } from '../../../services/actions/overview';
import GroupLabel from '../list/GroupLabel';
import ActionRow from './ActionRow';
import FoldedNoteRow from './FoldedNoteRow';

/** An overview of the open actions. The rows under each heading form one card. */
export default function ActionList({ overview, onToggle, onShowOverdue, onEndReached }) {
  const styles = SHEETS[useScheme()];
  const { today } = useClock();
  const { bottom } = useSafeAreaInsets();
  const rows = layOutOverview(overview, today);

  function renderRow({ item: { heading, note, action, overdueCount }, index }) {
    if (heading) return <GroupLabel text={heading} />;
    const isLast = index === rows.length - 1 || rows[index + 1].heading;
    return (
      <View style={[styles.row, rows[index - 1].heading && styles.first, isLast && styles.last]}>
        {note && <FoldedNoteRow note={note} today={today} onToggle={onToggle} />}
        {action && <ActionRow action={action} lines={4} hidesSource={!action.due} />}
        {overdueCount && (
          <Button
            look="plain"
            label={t('common.showAll', { count: overdueCount })}
            onPress={onShowOverdue}
          />
        )}
      </View>
    );
  }

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      initialNumToRender={16}
      windowSize={5}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottom + 24 }}
    />
  );
}

const SHEETS = themedSheets((colors) => ({
  row: {
    marginHorizontal: 16,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: 12, borderTopRightRadius: 12 },
  last: { borderBottomLeftRadius: 12, borderBottomRightRadius: 12, marginBottom: 10 },
}));
