import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/ui/Button';
import SectionLabel from '../../../components/ui/SectionLabel';
import Txt from '../../../components/ui/Txt';
import { shortDate } from '../../../services/wording';
import { cn } from '../../../utils/cn';

const FIRST_ITEMS = 3;
const MORE_ITEMS = 50;

function describeConflict({ field: name, days, ...both }, t) {
  const field = t(`calendarFiles.fields.${name}`);
  const key = `calendarFiles.fields.${days.length > 1 ? 'onSeveral' : 'on'}`;
  return [
    days.includes(null)
      ? field
      : t(key, { field, date: shortDate(days[0]), count: days.length - 1 }),
    ...Object.entries(both).map(([side, text]) =>
      t(`calendarFiles.preview.${side}`, { text: text || t('calendarFiles.preview.empty') }),
    ),
  ];
}

function Item({ title, fields = [], day, hasMore }) {
  const { t } = useTranslation();
  const date = day && shortDate(day);
  const lines = day
    ? [hasMore ? t('calendarFiles.preview.andMore', { date }) : date]
    : fields.flatMap((field) => describeConflict(field, t));
  const hasLines = lines.length > 0;
  return (
    <View className={cn(hasLines && 'pt-1')}>
      <Txt numberOfLines={1} className={cn('text-[13px]', hasLines ? 'font-medium' : 'text-muted')}>
        {title}
      </Txt>
      {lines.map((line, index) => (
        <Txt key={index} numberOfLines={2} className="text-[13px] text-muted">
          {line}
        </Txt>
      ))}
    </View>
  );
}

function Notice({ label, items }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_ITEMS);
  return (
    <View className="ml-4 border-b border-input py-2 pr-4">
      <View className="flex-row gap-3">
        <Txt className="flex-1">{label}</Txt>
        <Txt className="text-muted">{items.length}</Txt>
      </View>
      {items.slice(0, shown).map((item, index) => (
        <Item key={index} {...item} />
      ))}
      {items.length > shown && (
        <Button
          look="plain"
          label={t('calendarFiles.preview.more', {
            count: Math.min(MORE_ITEMS, items.length - shown),
          })}
          className="self-start px-0"
          onPress={() => setShown(shown + MORE_ITEMS)}
        />
      )}
    </View>
  );
}

/** A summary's notices of one `kind`, followed by the choice that they call for, if there are any. */
export default function Notices({ summary, kind, children }) {
  const { t } = useTranslation();
  if (summary[kind].length === 0) return null;
  return (
    <>
      <SectionLabel className="pb-0 pt-4">{t(`calendarFiles.preview.${kind}`)}</SectionLabel>
      {summary[kind].map(({ reason, items }) => (
        <Notice key={reason} label={t(`calendarFiles.${kind}.${reason}`)} items={items} />
      ))}
      {children}
    </>
  );
}
