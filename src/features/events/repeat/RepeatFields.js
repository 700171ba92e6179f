import { useTranslation } from 'react-i18next';
import FieldError from '../../../components/ui/FieldError';
import { choiceOf, describeProblem } from '../../../services/occurrences/rule';
import FoldRow from '../editor/FoldRow';
import RepeatChoices from './RepeatChoices';
import RepeatSummary from './RepeatSummary';

export default function RepeatFields({ draft, initial, target, errors, change, rows }) {
  const { t } = useTranslation();
  const { rule, startDay } = draft;
  const label = t('events.fields.recurrence');
  // The other problems are with the end, which is the last thing in the row.
  const isAtInterval = rows.openName === label && errors.rule === describeProblem('interval');
  const note = errors.rule ? (
    <FieldError message={!isAtInterval && errors.rule} className="px-4 pb-3 pt-0" />
  ) : (
    rule && !errors.end && <RepeatSummary draft={draft} target={target} />
  );
  return (
    <FoldRow label={label} value={t(`events.repeat.${choiceOf(rule)}`)} note={note} rows={rows}>
      {() => (
        <RepeatChoices
          rule={rule}
          openedRule={initial.rule}
          startDay={startDay}
          onOpenPicker={rows.followEnd}
          intervalError={isAtInterval && errors.rule}
          onChange={(next) => change({ rule: next })}
        />
      )}
    </FoldRow>
  );
}
