import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../components/ui/Button';
import Header from '../../../components/ui/Header';
import TextField from '../../../components/ui/TextField';
import { targetOf } from '../../../services/occurrences/find';
import { useEventForm } from './useEventForm';
import { useOpenRow } from './useOpenRow';
import { toggled } from '../utils/toggled';
import LabelRow from './LabelRow';
import LengthAndZone from './LengthAndZone';
import ReminderFields from './ReminderFields';
import RepeatFields from '../repeat/RepeatFields';
import TimeFields from './TimeFields';

export default function EventForm({ initial, occurrence }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef(null);
  const { rows, scrollProps } = useOpenRow(scroller, bottom);
  // While the open picker holds text that is no time, it shows why and Save waits.
  const [isUnreadable, setIsUnreadable] = useState(false);

  // The editor slides up from the bottom, and need not wait for the rows that come into view last.
  const isWhole = useDeferredValue(true, false);

  function showFirstError({ description, rule, ...nearTheTop }) {
    if (Object.keys(nearTheTop).length > 0) {
      rows.open(null);
      scroller.current?.scrollTo({ y: 0 });
    } else if (rule) rows.open(t('events.fields.recurrence'));
    else scroller.current?.scrollToEnd();
  }
  const { draft, errors, change, save, remove } = useEventForm({
    initial,
    occurrence,
    navigation,
    onInvalid: showFirstError,
  });
  const form = { draft, errors, change, rows, target: occurrence && targetOf(occurrence) };

  const toggleIn = (field) => (item) =>
    change((now) => ({ ...now, [field]: toggled(now[field], item) }));
  function handleCategory(id) {
    rows.open(null);
    change((now) => ({ ...now, categoryId: now.categoryId === id ? null : id }));
  }
  const textProps = (field) => ({
    label: t(`events.fields.${field}`),
    keepsLabel: true,
    placeholder: t(`events.hints.${field}`),
    value: draft[field],
    error: errors[field],
    onChangeText: (text) => change({ [field]: text }),
  });

  return (
    <>
      <Header title={t(occurrence ? 'events.edit' : 'events.new')} onClose={navigation.goBack}>
        <Button
          look="plain"
          label={t('common.save')}
          onPress={() => (isUnreadable ? scroller.current?.scrollTo({ y: 0 }) : save())}
        />
      </Header>
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={24}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom }}
        {...scrollProps}
      >
        <View className="gap-2 px-4 pt-2.5">
          <TextField {...textProps('title')} autoFocus={initial.title === ''} />
          <TextField {...textProps('location')} />
        </View>
        <TimeFields {...form} onUnreadable={setIsUnreadable} />
        {isWhole && (
          <>
            {!draft.allDay && <LengthAndZone {...form} />}
            <RepeatFields {...form} initial={initial} />
            <ReminderFields {...form} onToggle={toggleIn('reminderOffsets')} />
            <LabelRow
              kind="event"
              label={t('events.fields.categoryId')}
              chosenIds={draft.categoryId ? [draft.categoryId] : []}
              rows={rows}
              onToggle={handleCategory}
            />
            <LabelRow
              kind="tag"
              label={t('events.fields.tagIds')}
              chosenIds={draft.tagIds}
              rows={rows}
              onToggle={toggleIn('tagIds')}
            />
            <View className="ml-4 gap-2 border-t border-input py-2.5 pr-4">
              {/* A fixed height: the keyboard-aware scroll view jumps when an input grows. */}
              <TextField
                {...textProps('description')}
                multiline
                textAlignVertical="top"
                className={initial.description ? 'h-36 py-3' : 'h-16 py-2.5'}
              />
              {occurrence && <Button look="danger" label={t('common.delete')} onPress={remove} />}
            </View>
          </>
        )}
      </KeyboardAwareScrollView>
    </>
  );
}
