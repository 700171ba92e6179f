import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/ui/Button';
import SectionLabel from '../../../components/ui/SectionLabel';
import Txt from '../../../components/ui/Txt';

const FIRST_TITLES = 3;
const MORE_TITLES = 50;

function Notice({ label, titles }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_TITLES);
  return (
    <View className="ml-4 border-b border-input py-2 pr-4">
      <View className="flex-row gap-3">
        <Txt className="flex-1">{label}</Txt>
        <Txt className="text-muted">{titles.length}</Txt>
      </View>
      {titles.slice(0, shown).map((title, index) => (
        <Txt key={index} numberOfLines={1} className="text-[13px] text-muted">
          {title}
        </Txt>
      ))}
      {titles.length > shown && (
        <Button
          look="plain"
          label={t('calendarFiles.preview.more', {
            count: Math.min(MORE_TITLES, titles.length - shown),
          })}
          className="self-start px-0"
          onPress={() => setShown(shown + MORE_TITLES)}
        />
      )}
    </View>
  );
}

/** The `{ reason, titles }` of a preview, of the `kind` 'leftOut' or 'changed'. */
export default function Notices({ kind, notices }) {
  const { t } = useTranslation();
  if (notices.length === 0) return null;
  return (
    <>
      <SectionLabel className="pb-0 pt-4">{t(`calendarFiles.preview.${kind}`)}</SectionLabel>
      {notices.map(({ reason, titles }) => (
        <Notice key={reason} label={t(`calendarFiles.${kind}.${reason}`)} titles={titles} />
      ))}
    </>
  );
}
