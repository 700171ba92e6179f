import { useTranslation } from 'react-i18next';
import FieldError from '../../../components/ui/FieldError';
import { choiceOf } from '../../../services/occurrences/rule';
import FoldRow from './FoldRow';
import RepeatChoices from './RepeatChoices';
import RepeatSummary from './RepeatSummary';

export default function RepeatFields({ draft, initial, target, errors, change, rows }) {
  const { t } = useTranslation();
  const { rule, startDay } = draft;
  const note = errors.rule ? (
    <FieldError message={errors.rule} className="px-4 pb-3 pt-0" />
  ) : (
    rule && !errors.end && <RepeatSummary draft={draft} target={target} />
  );
  return (
    <FoldRow
      label={t('events.fields.recurrence')}
      value={t(`events.repeat.${choiceOf(rule)}`)}
      note={note}
      rows={rows}
    >
      {() => (
        <RepeatChoices
          rule={rule}
          openedRule={initial.rule}
          startDay={startDay}
          onChange={(next) => change({ rule: next })}
        />
      )}
    </FoldRow>
  );
}
