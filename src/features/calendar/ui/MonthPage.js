import { memo } from 'react';
import ReadError from '../../../components/ui/ReadError';
import { useEventColors } from '../../../hooks/queries/labels';
import { useMonthOccurrences } from '../hooks/useMonthOccurrences';
import MonthGrid from './MonthGrid';

function MonthPage(props) {
  // Colours are asked for first, so that the dots are drawn once.
  const colorOf = useEventColors();
  const occurrences = useMonthOccurrences(props.month);
  if (occurrences.isError) return <ReadError query={occurrences} />;
  return <MonthGrid occurrences={occurrences.data} colorOf={colorOf} {...props} />;
}

export default memo(MonthPage);
