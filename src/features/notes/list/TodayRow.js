import { useTranslation } from 'react-i18next';
import OccurrenceRow from '../../../components/domain/OccurrenceRow';
import IconButton from '../../../components/ui/IconButton';
import { targetOf } from '../../../services/occurrences/find';
import OpenCount from '../actions/OpenCount';

export default function TodayRow({ occurrence, openCount, open, ...props }) {
  const { t } = useTranslation();
  const target = targetOf(occurrence);
  return (
    <OccurrenceRow
      occurrence={occurrence}
      suffix={openCount > 0 && t('actions.count', { count: openCount })}
      onPress={() => open.event(target)}
      {...props}
    >
      {openCount > 0 && <OpenCount count={openCount} className="ml-1.5 px-2 py-0.5 text-[11px]" />}
      <IconButton
        icon={occurrence.hasNotes ? 'document-text' : 'create-outline'}
        size={20}
        color="link"
        label={t('notes.takeFor', { title: occurrence.title })}
        // The icon is filled for the series' notes too.
        onPress={() => open.noteFor(target, { orSeries: true })}
      />
    </OccurrenceRow>
  );
}
