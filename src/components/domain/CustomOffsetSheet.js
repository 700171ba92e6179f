import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REMINDER_UNITS } from '../../constants/events';
import { parseOffset } from '../../utils/parseTyped';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import Sheet from '../ui/Sheet';
import TextField from '../ui/TextField';

export default function CustomOffsetSheet({ onPick, onClose }) {
  const { t } = useTranslation();
  const [amount, setAmount] = useState('');
  const [unit, setUnit] = useState('minutes');
  const [hasTried, setHasTried] = useState(false);
  const { minutes, problem } = parseOffset(amount, REMINDER_UNITS[unit]);

  function handleAdd() {
    setHasTried(true);
    if (problem) return;
    onClose();
    onPick(minutes);
  }

  return (
    <Sheet
      title={t('events.custom.title')}
      action={<Button look="plain" label={t('common.add')} onPress={handleAdd} />}
      onClose={onClose}
    >
      <View className="gap-2 p-4">
        <TextField
          autoFocus
          inputMode="decimal"
          label={t('events.custom.amount')}
          value={amount}
          error={hasTried && problem ? t(`events.custom.${problem}`) : null}
          onChangeText={setAmount}
          onSubmitEditing={handleAdd}
        />
        <View
          role="radiogroup"
          aria-label={t('events.custom.unit')}
          className="flex-row flex-wrap gap-x-2"
        >
          {Object.keys(REMINDER_UNITS).map((name) => (
            <Chip
              key={name}
              role="radio"
              label={t(`events.custom.units.${name}`)}
              isOn={name === unit}
              onPress={() => setUnit(name)}
            />
          ))}
        </View>
      </View>
    </Sheet>
  );
}
