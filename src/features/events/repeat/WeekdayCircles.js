import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../../hooks/queries/settings';
import { WEEKDAY_CODES } from '../../../services/occurrences/rule';
import { LONG_WEEKDAYS, SHORT_WEEKDAYS } from '../../../utils/monthWeeks';
import ChoiceGrid from '../pickers/ChoiceGrid';

/** The week in the user's order. Its values are a rule's weekday codes. */
export default function WeekdayCircles(props) {
  const { t } = useTranslation();
  const { weekStart } = usePreferences();
  const choices = WEEKDAY_CODES.map((_, column) => (column + weekStart) % 7).map((weekday) => ({
    value: WEEKDAY_CODES[weekday],
    text: SHORT_WEEKDAYS[weekday],
    name: LONG_WEEKDAYS[weekday],
  }));
  return (
    <ChoiceGrid
      isRound
      columns={7}
      label={t('repeat.form.weekdays')}
      choices={choices}
      {...props}
    />
  );
}
