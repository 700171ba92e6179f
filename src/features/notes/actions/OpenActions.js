import { useState } from 'react';
import { View } from 'react-native';
import Badge from '../../../components/ui/Badge';
import Button from '../../../components/ui/Button';
import ReadError from '../../../components/ui/ReadError';
import Txt from '../../../components/ui/Txt';
import { useOpenActions } from '../../../hooks/queries/actions';
import { t } from '../../../locales';
import { cn } from '../../../utils/cn';
import ActionRow from './ActionRow';

const MORE_COUNT = 20;

/** The unticked actions of a meeting's earlier dates. It draws nothing if there are none. */
export default function OpenActions({ target, firstCount, className }) {
  const [limit, setLimit] = useState(firstCount);
  const query = useOpenActions(target, limit);
  if (query.isError) return <ReadError query={query} />;
  if (!query.data?.actions.length) return null;

  const { count, actions } = query.data;
  return (
    <View
      role="group"
      aria-label={t('actions.open')}
      className={cn('mx-4 rounded-xl border border-border bg-card pb-1', className)}
    >
      <View className="flex-row items-center gap-2 px-3 pt-2.5">
        <Txt role="heading" aria-level={2} className="text-sm font-bold">
          {t('actions.open')}
        </Txt>
        <Badge label={String(count)} />
      </View>
      {actions.slice(0, limit).map((action) => (
        <ActionRow key={action.key} action={action} lines={4} showsDay />
      ))}
      {Math.max(count, actions.length) > limit && (
        <Button
          look="plain"
          label={t('actions.more')}
          onPress={() => setLimit(limit + MORE_COUNT)}
        />
      )}
    </View>
  );
}
