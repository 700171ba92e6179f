import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Txt from '../../../components/ui/Txt';
import { MAX_REPEAT_COUNT } from '../../../constants/limits';
import { endingOf, withEnding } from '../../../services/occurrences/rule';
import ChoiceGrid from '../pickers/ChoiceGrid';
import CountRow from './CountRow';
import WhenRow from '../pickers/WhenRow';

export default function RepeatEnd({ rule, startDay, onChange, onOpenPicker }) {
  const { t } = useTranslation();
  // Its picker opens inside the open row, so it is not one of the form's rows.
  const [openName, setOpenName] = useState(null);
  const ending = endingOf(rule);
  const label = t('repeat.form.ending.label');

  function open(name) {
    if (name) onOpenPicker();
    setOpenName(name);
  }

  function handlePick(picked) {
    setOpenName(null);
    onChange(withEnding(rule, picked, startDay));
  }

  return (
    <>
      <Txt aria-hidden className="px-4 pt-2.5 text-sm font-bold text-muted">
        {label}
      </Txt>
      <ChoiceGrid
        label={label}
        columns={3}
        choices={['never', 'until', 'count'].map((value) => ({
          value,
          text: t(`repeat.form.ending.${value}`),
        }))}
        chosen={[ending]}
        onPick={handlePick}
      />
      {ending === 'until' && (
        <WhenRow
          label={t('repeat.form.until')}
          rows={{ openName, open }}
          chips={[
            {
              name: t('events.fields.recurrenceUntil'),
              mode: 'date',
              value: rule.until,
              onChange: (until) => onChange({ until }),
            },
          ]}
        />
      )}
      {ending === 'count' && (
        <CountRow
          words={t('repeat.form.count', { returnObjects: true })}
          unit={t('repeat.form.unit.count', { count: rule.count })}
          value={rule.count}
          max={MAX_REPEAT_COUNT}
          onChange={(count) => onChange({ count })}
        />
      )}
    </>
  );
}
