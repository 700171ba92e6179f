import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';
import ReadError from '../../../components/ui/ReadError';
import Row from '../../../components/ui/Row';
import Sheet from '../../../components/ui/Sheet';
import Txt from '../../../components/ui/Txt';
import { attempt } from '../../../hooks/queries/client';
import { useVersion, useVersionRows } from '../../../hooks/queries/notes';
import { useClock } from '../../../hooks/useClock';
import { describeInstant } from '../../../services/wording';
import { showToast } from '../../../store/toast';
import { shorten } from '../../../utils/text';
import NoteReader from '../reader/NoteReader';

const DETAIL_LENGTH = 80;

function VersionPage({ id, when, onBack, onBringBack }) {
  const { t } = useTranslation();
  const version = useVersion(id);
  if (version.isError) return <ReadError query={version} />;
  if (!version.data) return null;
  const { title, body } = version.data;
  return (
    <>
      <Txt className="px-4 pt-3 text-[13px] text-muted">{when}</Txt>
      {title !== '' && <Txt className="px-4 pt-1 text-[20px] font-bold">{title}</Txt>}
      <NoteReader body={body} />
      <View className="flex-row gap-2.5 p-4">
        <Button look="tinted" label={t('notes.versions.all')} className="grow" onPress={onBack} />
        <Button
          label={t('notes.versions.restore')}
          className="grow"
          onPress={() => onBringBack(version.data)}
        />
      </View>
    </>
  );
}

export default function VersionsSheet({ session, onClose }) {
  const { t } = useTranslation();
  const clock = useClock();
  const versions = useVersionRows(session.id);
  const [chosen, setChosen] = useState(null);
  const whenOf = ({ savedAt }) => describeInstant(Date.parse(savedAt), clock);

  async function handleBringBack(version) {
    onClose();
    await session.bringBack(version);
    showToast('success', t('notes.versions.restored'), t('notes.versions.restoredHint'));
  }

  return (
    <Sheet isTall title={t('notes.versions.title')} onClose={onClose}>
      {chosen ? (
        <VersionPage
          id={chosen.id}
          when={whenOf(chosen)}
          onBack={() => setChosen(null)}
          onBringBack={(version) => attempt(handleBringBack(version))}
        />
      ) : (
        <ScrollView>
          {versions.isError && <ReadError query={versions} />}
          {versions.data?.length === 0 && (
            <EmptyState icon="time-outline" message={t('notes.versions.none')} />
          )}
          {versions.data?.map((row) => (
            <Row
              key={row.id}
              label={whenOf(row)}
              detail={shorten(row.excerpt, DETAIL_LENGTH)}
              onPress={() => setChosen(row)}
            />
          ))}
        </ScrollView>
      )}
    </Sheet>
  );
}
