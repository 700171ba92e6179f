import { useTranslation } from 'react-i18next';
import { draftDuration, setDuration } from '../../../services/events/draft';
import { MINUTE_MS } from '../../../utils/days';
import ChoiceGrid from '../pickers/ChoiceGrid';

const USUAL_MINUTES = [15, 30, 45, 60, 90];

export default function LengthChoices({ draft, change, rows }) {
  const { t } = useTranslation();

  function handlePick(minutes) {
    rows.open(null);
    change((current) => setDuration(current, minutes * MINUTE_MS));
  }

  return (
    <ChoiceGrid
      label={t('events.duration.label')}
      choices={USUAL_MINUTES.map((value) => ({
        value,
        text: t('events.duration.minutes', { minutes: value }),
      }))}
      chosen={[draftDuration(draft) / MINUTE_MS]}
      className="pb-0.5"
      onPick={handlePick}
    />
  );
}
