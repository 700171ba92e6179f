import { useMemo, useState } from 'react';
import { View } from 'react-native';
import LabelChips from '../../../components/domain/LabelChips';
import Button from '../../../components/ui/Button';
import ChoiceRow from '../../../components/ui/ChoiceRow';
import ScrollBody from '../../../components/ui/ScrollBody';
import SectionLabel from '../../../components/ui/SectionLabel';
import SwitchRow from '../../../components/ui/SwitchRow';
import Txt from '../../../components/ui/Txt';
import { usePreferences } from '../../../hooks/queries/settings';
import { t } from '../../../locales';
import { describeReminder } from '../../../services/events/describe';
import { shortDate } from '../../../services/wording';
import Notices from './Notices';

const say = (key, values) => t(`calendarFiles.preview.${key}`, values);

function describeSpan({ firstDay, lastDay }) {
  const first = shortDate(firstDay);
  if (!lastDay) return t('changes.outcome.endless', { first });
  return firstDay === lastDay
    ? first
    : t('changes.outcome.span', { first, last: shortDate(lastDay) });
}

function Summary({ count, counts, span, removals, hasWork }) {
  const all = { ...counts, removed: removals.flatMap(({ items }) => items).length };
  const outcomes = ['new', 'changed', 'unchanged', 'removed']
    .filter((kind) => all[kind] > 0)
    .map((kind) => say(`counts.${kind}`, { count: all[kind] }));
  if (count === 0 && hasWork) return null;
  return (
    <View className="gap-1 px-4 pb-2 pt-4">
      <Txt className="text-xl font-extrabold">{say('count', { count })}</Txt>
      {count > 0 &&
        [outcomes.join(', '), describeSpan(span)].map((line) => (
          <Txt key={line} className="text-sm text-muted">
            {line}
          </Txt>
        ))}
    </View>
  );
}

function Calendars({ calendars, skipped, onChange }) {
  return (
    <>
      <SectionLabel className="pb-0 pt-4">{say('calendars')}</SectionLabel>
      {calendars.map(({ name, count }, source) => (
        <SwitchRow
          key={source}
          label={name}
          detail={say('calendarCount', { count })}
          value={!skipped.includes(source)}
          onChange={(isOn) =>
            onChange(isOn ? skipped.filter((each) => each !== source) : [...skipped, source])
          }
        />
      ))}
    </>
  );
}

export default function ImportPreview({ preview, onImport }) {
  const { defaultReminder } = usePreferences();
  const [choices, setChoices] = useState(() => ({
    skipped: [],
    takesFile: false,
    removes: true,
    // Whoever opens a file of nothing but what they deleted wants it back.
    restores: preview.summarize().count === 0,
    namesCategories: preview.isZip,
    categoryId: null,
    reminds: true,
  }));
  const { skipped, takesFile, restores, namesCategories, categoryId, reminds } = choices;
  const choose = (name, value) => setChoices({ ...choices, [name]: value });
  const switchOf = (name) => ({
    label: say(name),
    value: choices[name],
    onChange: (value) => choose(name, value),
  });

  const summary = useMemo(() => preview.summarize(skipped), [preview, skipped]);
  const { counts } = summary;
  const newCount = counts.new + (restores ? counts.deleted : 0);
  const unreminded = counts.unreminded + (restores ? counts.deletedUnreminded : 0);
  const hasWork = summary.count + counts.deleted + summary.removals.length > 0;
  const handleImport = () =>
    onImport({ ...choices, reminder: reminds ? defaultReminder : null }, newCount + counts.changed);

  return (
    <>
      <ScrollBody clearance={16}>
        <Summary {...summary} hasWork={hasWork} />
        {preview.isZip && (
          <Calendars
            calendars={preview.calendars}
            skipped={skipped}
            onChange={(next) => choose('skipped', next)}
          />
        )}
        <Notices summary={summary} kind="conflicts">
          <View role="radiogroup" aria-label={say('conflicts')}>
            <ChoiceRow
              label={say('keepMine')}
              isChosen={!takesFile}
              onPress={() => choose('takesFile', false)}
            />
            <ChoiceRow
              label={say('takeFile')}
              isChosen={takesFile}
              onPress={() => choose('takesFile', true)}
            />
          </View>
        </Notices>
        <Notices summary={summary} kind="removals">
          <SwitchRow {...switchOf('removes')} detail={say('removesDetail')} />
        </Notices>
        <Notices summary={summary} kind="deleted">
          <SwitchRow {...switchOf('restores')} />
        </Notices>
        <Notices summary={summary} kind="updates" />
        {newCount > 0 && <SectionLabel className="pb-0 pt-4">{say('newEvents')}</SectionLabel>}
        {unreminded > 0 && defaultReminder !== null && (
          <SwitchRow
            {...switchOf('reminds')}
            detail={say('unreminded', {
              count: unreminded,
              reminder: describeReminder(defaultReminder),
            })}
          />
        )}
        {newCount > 0 && preview.isZip && <SwitchRow {...switchOf('namesCategories')} />}
        {newCount > 0 && !namesCategories && (
          <View role="group" aria-label={t('events.fields.categoryId')} className="px-4 pt-3">
            <Txt>{t('events.fields.categoryId')}</Txt>
            <View className="flex-row flex-wrap gap-x-2">
              <LabelChips
                kind="event"
                chosenIds={[categoryId]}
                onToggle={(id) => choose('categoryId', id === categoryId ? null : id)}
              />
            </View>
          </View>
        )}
        <Notices summary={summary} kind="leftOut" />
        <Notices summary={summary} kind="changed" />
      </ScrollBody>
      {hasWork && (
        <View className="border-t border-input px-4 py-3">
          <Button label={say('confirm')} onPress={handleImport} />
        </View>
      )}
    </>
  );
}
