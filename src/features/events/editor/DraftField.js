import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import TextField from '../../../components/ui/TextField';
import { validateDraft } from '../../../services/events/draft';

/** One text of the draft in `store`. */
export default function DraftField({ store, field, hasTriedSaving, ...props }) {
  const { t } = useTranslation();
  const text = useStore(store, (draft) => draft[field]);
  // An empty title is how every new event starts, so it is no error until Save.
  const isChecked = text !== '' || hasTriedSaving;
  return (
    <TextField
      {...props}
      label={t(`events.fields.${field}`)}
      value={text}
      error={isChecked && validateDraft({ ...store.getInitialState(), [field]: text })[field]}
      onChangeText={(typed) => store.setState({ [field]: typed })}
    />
  );
}
