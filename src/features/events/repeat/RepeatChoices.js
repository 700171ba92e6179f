import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '../../../components/ui/Chip';
import FieldError from '../../../components/ui/FieldError';
import { RECURRENCES } from '../../../constants/events';
import { MAX_REPEAT_INTERVAL } from '../../../constants/limits';
import { usePreferences } from '../../../hooks/queries/settings';
import {
  WEEKDAY_CODES,
  WORKING_DAYS,
  choiceOf,
  weekdayCodeOf,
  withChoice,
  withParts,
} from '../../../services/occurrences/rule';
import { toggledButOne } from '../../../utils/toggled';
import ChoiceGrid from '../pickers/ChoiceGrid';
import CountRow from './CountRow';
import RepeatEnd from './RepeatEnd';
import RepeatInMonth from './RepeatInMonth';
import WeekdayCircles from './WeekdayCircles';

/** `openedRule` is the rule that the form opened with. */
export default function RepeatChoices({
  rule,
  openedRule,
  startDay,
  intervalError,
  onChange,
  onOpenPicker,
}) {
  const { t } = useTranslation();
  const weekStart = WEEKDAY_CODES[usePreferences().weekStart];
  const form = { startDay, openedRule, weekStart };
  const choice = choiceOf(rule);
  const choices = [...new Set([...RECURRENCES, choiceOf(openedRule)])];
  const change = (parts) => onChange(withParts(rule, parts, form));
  const isWorkingWeek = rule?.byDay.join() === WORKING_DAYS;
  // A newly chosen kind guesses its day from the start, and the first tap on a day replaces that.
  const [isDayGuessed, setIsDayGuessed] = useState(false);

  function handleChoice(picked) {
    if (picked !== choice) setIsDayGuessed(picked !== choiceOf(openedRule));
    onChange(withChoice(rule, picked, form));
  }

  const pickIn = (part) => (day) => {
    const replaces = isDayGuessed && rule[part].length === 1;
    setIsDayGuessed(false);
    change({ [part]: replaces ? [day] : toggledButOne(rule[part], day) });
  };

  return (
    <>
      <ChoiceGrid
        label={t('repeat.form.kind')}
        choices={choices.map((value) => ({ value, text: t(`events.repeat.${value}`) }))}
        chosen={[choice]}
        onPick={handleChoice}
      />
      {choice === rule?.kind && (
        <CountRow
          key={choice}
          words={t('repeat.form.interval', { returnObjects: true })}
          unit={t(`repeat.form.unit.${choice}`, { count: rule.interval })}
          value={rule.interval}
          max={MAX_REPEAT_INTERVAL}
          onChange={(interval) => change({ interval })}
        />
      )}
      <FieldError message={intervalError} className="px-4 pt-0" />
      {choice === 'weekly' && (
        <>
          <WeekdayCircles isMultiple chosen={rule.byDay} onPick={pickIn('byDay')} />
          <View className="flex-row px-4">
            <Chip
              role="checkbox"
              label={t('repeat.form.workingDays')}
              isOn={isWorkingWeek}
              onPress={() =>
                change({
                  byDay: isWorkingWeek ? [weekdayCodeOf(startDay)] : WORKING_DAYS.split(','),
                })
              }
            />
          </View>
        </>
      )}
      {(choice === 'monthly' || choice === 'yearly') && (
        <RepeatInMonth
          rule={rule}
          startDay={startDay}
          onChange={change}
          onPickDate={pickIn('byMonthDay')}
        />
      )}
      {rule && (
        <RepeatEnd rule={rule} startDay={startDay} onChange={change} onOpenPicker={onOpenPicker} />
      )}
    </>
  );
}
