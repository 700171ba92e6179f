import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../components/ui/Button';
import { useClock } from '../../../hooks/useClock';
import { t } from '../../../locales';
import { layOutOverview } from '../../../services/actions/overview';
import { cn } from '../../../utils/cn';
import GroupLabel from '../list/GroupLabel';
import ActionRow from './ActionRow';
import FoldedNoteRow from './FoldedNoteRow';

/** An overview of the open actions. The rows under each heading form one card. */
export default function ActionList({ overview, onToggle, onShowOverdue, onEndReached }) {
  const { today } = useClock();
  const { bottom } = useSafeAreaInsets();
  const rows = layOutOverview(overview, today);

  function renderRow({ item: { heading, note, action, overdueCount }, index }) {
    if (heading) return <GroupLabel text={heading} />;
    const isLast = index === rows.length - 1 || rows[index + 1].heading;
    return (
      <View
        className={cn(
          'mx-4 border-x border-b border-border bg-card',
          rows[index - 1].heading && 'rounded-t-xl border-t',
          isLast && 'mb-2.5 rounded-b-xl',
        )}
      >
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
