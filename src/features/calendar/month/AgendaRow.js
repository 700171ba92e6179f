import { View } from 'react-native';
import OccurrenceRow from '../../../components/domain/OccurrenceRow';
import Txt from '../../../components/ui/Txt';
import { t } from '../../../locales';
import { targetOf } from '../../../services/occurrences/find';
import { ActionRow } from '../../notes';
import AgendaHeading from './AgendaHeading';

const INSET = { paddingHorizontal: 16 };

/** One of `agendaRows`. */
export default function AgendaRow({ row, now, today, colorOf, onOpenEvent, onUnfold }) {
  const { kind, day, occurrence, action, foldedCount } = row;
  if (kind === 'heading') {
    return <AgendaHeading day={day} today={today} foldedCount={foldedCount} onUnfold={onUnfold} />;
  }
  if (kind === 'empty') {
    return <Txt className="px-4 text-sm text-muted">{t('calendar.emptyDay')}</Txt>;
  }
  if (kind === 'action') {
    return (
      <View className="px-1">
        <ActionRow key={action.key} action={action} />
      </View>
    );
  }
  return (
    <OccurrenceRow
      occurrence={occurrence}
      day={day}
      color={colorOf(occurrence.event.categoryId)}
      now={day === today ? now : undefined}
      style={INSET}
      onPress={() => onOpenEvent(targetOf(occurrence))}
    />
  );
}
