import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import LabelChips from '../../../components/domain/LabelChips';
import Button from '../../../components/ui/Button';
import ChipGroup from '../../../components/ui/ChipGroup';
import Header from '../../../components/ui/Header';
import TextField from '../../../components/ui/TextField';
import { useEventForm } from '../hooks/useEventForm';
import ReminderFields from './ReminderFields';
import RepeatFields from './RepeatFields';
import TimeFields from './TimeFields';

const toggled = (list, item) =>
  list.includes(item) ? list.filter((each) => each !== item) : [...list, item];

export default function EventForm({ initial, occurrence }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef(null);
  const [openName, setOpenName] = useState(null);
  // While the open picker holds text that is no time, it shows why and Save waits.
  const [isUnreadable, setIsUnreadable] = useState(false);
  function handleOpen(name) {
    setIsUnreadable(false);
    setOpenName(name);
  }
  const picker = { openName, onOpen: handleOpen, onUnreadable: setIsUnreadable };

  function showFirstError({ description, ...nearTheTop }) {
    setOpenName(null);
    if (Object.keys(nearTheTop).length > 0) scroller.current?.scrollTo({ y: 0 });
    else scroller.current?.scrollToEnd();
  }
  const { draft, errors, change, save, remove } = useEventForm({
    initial,
    occurrence,
    navigation,
    onInvalid: showFirstError,
  });
  const toggleIn = (field) => (item) =>
    change((now) => ({ ...now, [field]: toggled(now[field], item) }));
  const textProps = (field) => ({
    label: t(`events.fields.${field}`),
    keepsLabel: true,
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
          onPress={() => (isUnreadable && !draft.allDay) || save()}
        />
      </Header>
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={24}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + 24 }}
      >
        <View className="gap-2.5 px-4 pb-2 pt-4">
          <TextField {...textProps('title')} autoFocus={!occurrence} className="font-semibold" />
          <TextField {...textProps('location')} icon="location-outline" />
        </View>
        <TimeFields draft={draft} error={errors.end} change={change} picker={picker} />
        <RepeatFields draft={draft} error={errors.rule} change={change} picker={picker} />
        <ReminderFields draft={draft} onToggle={toggleIn('reminderOffsets')} />
        <ChipGroup label={t('events.fields.categoryId')}>
          <LabelChips
            kind="event"
            chosenIds={[draft.categoryId]}
            onToggle={(id) =>
              change((now) => ({ ...now, categoryId: now.categoryId === id ? null : id }))
            }
          />
        </ChipGroup>
        <ChipGroup label={t('events.fields.tagIds')}>
          <LabelChips kind="tag" chosenIds={draft.tagIds} onToggle={toggleIn('tagIds')} />
        </ChipGroup>
        <View className="gap-4 p-4">
          {/* A fixed height: the keyboard-aware scroll view jumps when an input grows. */}
          <TextField
            {...textProps('description')}
            multiline
            textAlignVertical="top"
            className="h-32 py-3"
          />
          {occurrence && <Button look="danger" label={t('common.delete')} onPress={remove} />}
        </View>
      </KeyboardAwareScrollView>
    </>
  );
}
