import { useState } from 'react';
import { TextInput, View } from 'react-native';
import IconButton from '../../../components/ui/IconButton';
import Txt from '../../../components/ui/Txt';
import { clamp } from '../../../utils/clamp';
import { cn } from '../../../utils/cn';
import { parseCount } from '../../../utils/parseTyped';

/** "Every [2] weeks", typed or stepped. What is no number gives 0, for the form to refuse. */
export default function CountRow({ words, unit, value, max, onChange }) {
  const [typed, setTyped] = useState(null);
  const isValid = value === clamp(value, 1, max);

  function handleType(text) {
    setTyped(text);
    onChange(parseCount(text));
  }

  function step(by) {
    setTyped(null);
    onChange(clamp(value + by, 1, max));
  }

  return (
    <View className="py-1.5 flex-row flex-wrap items-center gap-x-2 pl-4 pr-1.5">
      <Txt aria-hidden>{words.label}</Txt>
      <TextInput
        selectTextOnFocus
        inputMode="numeric"
        aria-label={words.name}
        aria-invalid={!isValid}
        className={cn(
          'min-h-11 w-16 rounded-lg border bg-card text-center text-[16px] font-semibold text-ink',
          isValid ? 'border-border' : 'border-error',
        )}
        value={typed ?? String(value)}
        onChangeText={handleType}
      />
      <Txt className="grow">{unit}</Txt>
      <View className="flex-row">
        <IconButton icon="remove" color="link" label={words.less} onPress={() => step(-1)} />
        <IconButton icon="add" color="link" label={words.more} onPress={() => step(1)} />
      </View>
    </View>
  );
}
