import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../../../components/ui/Button';
import Header from '../../../components/ui/Header';
import { targetOf } from '../../../services/occurrences/find';
import { useEventForm } from './useEventForm';
import { useOpenRow } from './useOpenRow';
import { toggled } from '../../../utils/toggled';
import ClashLine from './ClashLine';
import DraftField from './DraftField';
import LabelRow from './LabelRow';
import LengthChoices from './LengthChoices';
import Offers from './Offers';
import ReminderFields from './ReminderFields';
import RepeatFields from '../repeat/RepeatFields';
import TimeFields from './TimeFields';
import ZoneNote from './ZoneNote';
import ZoneRow from './ZoneRow';

export default function EventForm({ initial, occurrence }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef(null);
  const { rows, scrollProps } = useOpenRow(scroller, bottom);
  // While the open picker holds text that is no time, it shows why and Save waits.
  const [isUnreadable, setIsUnreadable] = useState(false);

  function showFirstError({ description, rule, ...nearTheTop }) {
    if (Object.keys(nearTheTop).length > 0) {
      rows.open(null);
      scroller.current?.scrollTo({ y: 0 });
    } else if (rule) rows.open(t('events.fields.recurrence'));
    else scroller.current?.scrollToEnd();
  }
  const { store, draft, errors, hasTriedSaving, save, remove } = useEventForm({
    initial,
    occurrence,
    navigation,
    onInvalid: showFirstError,
  });
  const change = store.setState;
  const hasTimes = !draft.allDay && !errors.end;
  const form = { draft, errors, change, rows, target: occurrence && targetOf(occurrence) };

  const toggleIn = (field) => (item) => change((now) => ({ [field]: toggled(now[field], item) }));
  function handleCategory(id) {
    rows.open(null);
    change((now) => ({ categoryId: now.categoryId === id ? null : id }));
  }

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
        <View className="px-4 pb-1 pt-1.5">
          <DraftField
            store={store}
            field="title"
            icon="create-outline"
            hasTriedSaving={hasTriedSaving}
            autoFocus={initial.title === ''}
            placeholder={t(occurrence ? 'events.fields.title' : 'editor.titleExample')}
          />
        </View>
        {!occurrence && <Offers store={store} />}
        <View className="px-4 pt-1">
          <DraftField store={store} field="location" icon="location-outline" />
        </View>
        <TimeFields {...form} onUnreadable={setIsUnreadable} />
        {hasTimes && <ZoneNote draft={draft} />}
        {hasTimes && !errors.rule && <ClashLine draft={draft} occurrence={occurrence} />}
        {!draft.allDay && <LengthChoices {...form} />}
        <RepeatFields {...form} initial={initial} />
        <ReminderFields {...form} onToggle={toggleIn('reminderOffsets')} />
        {!draft.allDay && <ZoneRow {...form} />}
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
        <View className="ml-4 gap-2 border-t border-input pb-2.5 pr-4 pt-1">
          {/* A fixed height: the keyboard-aware scroll view jumps when an input grows. */}
          <DraftField
            store={store}
            field="description"
            keepsLabel
            multiline
            placeholder={t('editor.descriptionExample')}
            textAlignVertical="top"
            className={initial.description ? 'h-36 py-3' : 'h-14 py-2'}
          />
          {occurrence && <Button look="danger" label={t('common.delete')} onPress={remove} />}
        </View>
      </KeyboardAwareScrollView>
    </>
  );
}
