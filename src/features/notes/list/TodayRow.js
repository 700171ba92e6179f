/** @jsxImportSource react */
import OccurrenceRow from '../../../components/domain/OccurrenceRow';
import IconButton from '../../../components/ui/IconButton';
import { t } from '../../../locales';
import { targetOf } from '../../../services/occurrences/find';

export default function TodayRow({ occurrence, open, ...props }) {
  const { title, openCount, hasNotes } = occurrence;
  const target = targetOf(occurrence);
  return (
    <OccurrenceRow
      occurrence={occurrence}
      remark={openCount > 0 && t('actions.count', { count: openCount })}
      onPress={() => open.event(target)}
      {...props}
    >
      <IconButton
        icon={hasNotes ? 'document-text' : 'create-outline'}
        size={20}
        color="link"
        label={t('noteList.takeFor', { title })}
        // The icon is filled for the series' notes too.
        onPress={() => open.noteFor(target, { orSeries: true })}
      />
    </OccurrenceRow>
  );
}
