import { memo } from 'react';
import ReadError from '../../../components/ui/ReadError';
import { useOccurrences } from '../../../hooks/queries/events';
import { useEventColors } from '../../../hooks/queries/labels';
import { addDays } from '../../../utils/days';
import Timeline from './Timeline';

function TimelinePage(props) {
  const lastDay = addDays(props.firstDay, props.dayCount - 1);
  const occurrences = useOccurrences(props.firstDay, lastDay, { withNotes: true });
  const colorOf = useEventColors();
  if (occurrences.isError) return <ReadError query={occurrences} />;
  return <Timeline occurrences={occurrences.data} colorOf={colorOf} {...props} />;
}

export default memo(TimelinePage);
