import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import LabelSheet from '../components/domain/LabelSheet';
import Dot from '../components/ui/Dot';
import EmptyState from '../components/ui/EmptyState';
import IconButton from '../components/ui/IconButton';
import ReadError from '../components/ui/ReadError';
import Row from '../components/ui/Row';
import SettingsPage from '../features/settings/ui/SettingsPage';
import { confirmLabelDelete } from '../features/settings/flows/confirmLabelDelete';
import { attempt } from '../hooks/queries/client';
import { useLabels } from '../hooks/queries/labels';

export default function LabelsScreen({ route: { params } }) {
  const { t } = useTranslation();
  const kind = ['note', 'tag'].includes(params.kind) ? params.kind : 'event';
  const noun = kind === 'tag' ? 'tag' : 'category';
  const labels = useLabels(kind);
  const { bottom } = useSafeAreaInsets();
  // `{ label }` while one is edited, and `{}` while one is made.
  const [editing, setEditing] = useState(null);

  function handleDelete() {
    attempt(confirmLabelDelete(kind, editing.label, () => setEditing(null)));
  }

  return (
    <SettingsPage
      holdsList
      title={t(`settings.labels.${kind}`)}
      action={
        <IconButton
          icon="add"
          color="link"
          label={t(`common.${noun}.new`)}
          onPress={() => setEditing({})}
        />
      }
    >
      {labels.isError && <ReadError query={labels} />}
      {labels.data?.length === 0 && (
        <EmptyState
          icon={kind === 'tag' ? 'pricetag-outline' : 'folder-outline'}
          message={t(`common.${noun}.empty`)}
        />
      )}
      <FlashList
        data={labels.data}
        keyExtractor={({ id }) => id}
        // A name that sorts first must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: bottom + 24 }}
        renderItem={({ item: label }) => (
          <Row
            label={label.name}
            leading={label.color && <Dot color={label.color} size={14} />}
            onPress={() => setEditing({ label })}
          />
        )}
      />
      {editing && (
        <LabelSheet
          kind={kind}
          label={editing.label}
          onDelete={editing.label && handleDelete}
          onClose={() => setEditing(null)}
        />
      )}
    </SettingsPage>
  );
}
