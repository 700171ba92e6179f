import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { CATEGORY_SWATCHES } from '../../constants/colors';
import { storeLabel, useLabels } from '../../hooks/queries/labels';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { leastUsedColor } from '../../services/labels';
import { messageOf } from '../../store/toast';
import { cn } from '../../utils/cn';
import Button from '../ui/Button';
import Dot from '../ui/Dot';
import Sheet from '../ui/Sheet';
import Tap from '../ui/Tap';
import TextField from '../ui/TextField';

/** Makes or edits a category or a tag, over whatever form is open. */
export default function LabelSheet({ kind, label, onSaved, onDelete, onClose }) {
  const { t } = useTranslation();
  const [name, setName] = useState(label?.name ?? '');
  const { data: siblings = [] } = useLabels(kind);
  const [color, setColor] = useState(() => label?.color ?? leastUsedColor(siblings));
  const [error, setError] = useState(null);
  const noun = kind === 'tag' ? 'tag' : 'category';

  const handleSave = useSingleFlight(() =>
    storeLabel(kind, { id: label?.id, name, color }).then(
      (saved) => {
        onClose();
        onSaved?.(saved);
      },
      (failure) => setError(messageOf(failure)),
    ),
  );

  return (
    <Sheet
      title={t(`common.${noun}.${label ? 'edit' : 'new'}`)}
      action={
        <Button look="plain" label={t(label ? 'common.save' : 'common.add')} onPress={handleSave} />
      }
      onClose={onClose}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-4">
        <TextField
          autoFocus
          label={t('common.name.label')}
          value={name}
          error={error}
          onChangeText={(text) => {
            setName(text);
            setError(null);
          }}
          onSubmitEditing={handleSave}
        />
        {kind !== 'tag' && (
          <View
            role="radiogroup"
            aria-label={t('common.color')}
            className="flex-row flex-wrap gap-1"
          >
            {Object.entries(CATEGORY_SWATCHES).map(([swatch, hex]) => (
              <Tap
                key={swatch}
                role="radio"
                aria-label={t(`common.swatches.${swatch}`)}
                aria-checked={hex === color}
                className={cn(
                  'w-11 items-center rounded-full border-2',
                  hex === color ? 'border-ink' : 'border-transparent',
                )}
                onPress={() => setColor(hex)}
              >
                <Dot color={hex} size={32} />
              </Tap>
            ))}
          </View>
        )}
        {onDelete && <Button look="danger" label={t(`common.${noun}.delete`)} onPress={onDelete} />}
      </ScrollView>
    </Sheet>
  );
}
