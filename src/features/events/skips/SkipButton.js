import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button';
import SkipSheet from './SkipSheet';

export default function SkipButton({ holiday }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        look="plain"
        icon="pause-circle-outline"
        label={t('changes.skip.open')}
        className="mx-4 mt-2.5 min-h-[50px] rounded-xl border border-border bg-card"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SkipSheet holiday={holiday} onClose={() => setIsOpen(false)} />}
    </>
  );
}
