import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '../../../components/ui/Badge';
import Button from '../../../components/ui/Button';
import ReadError from '../../../components/ui/ReadError';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';
import { attempt } from '../../../hooks/queries/client';
import { useOpenActions } from '../../../hooks/queries/notes';
import { useCloseOnBlur } from '../../../hooks/useCloseOnBlur';
import { useOpen } from '../../../hooks/useOpen';
import { cn } from '../../../utils/cn';
import { compareText } from '../../../utils/text';
import { tickOpenAction } from './tickOpenAction';
import { briefDate } from '../../../services/wording';
import ActionBox from './ActionBox';

const MORE_COUNT = 20;
const NONE = [];

const keyOf = ({ noteId, start }) => `${start} ${noteId}`;
const inOrder = (a, b) =>
  compareText(b.day, a.day) || compareText(a.noteId, b.noteId) || a.start - b.start;

/** The unticked actions of a meeting's earlier dates. It draws nothing if there are none. */
export default function OpenActions({ target, firstCount, className }) {
  const { t } = useTranslation();
  const open = useOpen();
  const [limit, setLimit] = useState(firstCount);
  const query = useOpenActions(target, limit);
  // What was ticked here stays in its place until the user moves on, so a slip can be taken back.
  const [ticked, setTicked] = useState(NONE);
  useCloseOnBlur(() => setTicked(NONE));

  if (query.isError) return <ReadError query={query} />;
  const { count = 0, actions = NONE } = query.data ?? {};
  const openKeys = new Set(actions.map(keyOf));
  const done = ticked.filter((action) => !openKeys.has(keyOf(action)));
  const shown = [...actions, ...done].sort(inOrder).slice(0, limit);
  if (shown.length === 0) return null;

  async function handleTick(action, isDone) {
    const others = (all) => all.filter((each) => keyOf(each) !== keyOf(action));
    const saving = tickOpenAction(action, isDone);
    await attempt(saving.then(() => setTicked((all) => [...others(all), action])));
  }

  return (
    <View
      role="group"
      aria-label={t('notes.actions.open')}
      className={cn('mx-4 rounded-xl border border-border bg-card pb-1', className)}
    >
      <View className="flex-row items-center gap-2 px-3 pt-2.5">
        <Txt role="heading" aria-level={2} className="text-sm font-bold">
          {t('notes.actions.open')}
        </Txt>
        <Badge label={String(count)} />
      </View>
      {shown.map((action) => {
        const isDone = done.includes(action);
        const date = briefDate(action.day, target.day);
        return (
          <View key={keyOf(action)} className="flex-row items-center">
            <ActionBox
              text={action.text}
              isDone={isDone}
              onPress={() => handleTick(action, !isDone)}
            />
            <Tap
              aria-label={`${action.text}, ${t('notes.actions.source', { date })}`}
              className="flex-1 flex-row items-center gap-2 py-1 pr-3"
              onPress={() => open.note({ id: action.noteId })}
            >
              <Txt
                numberOfLines={4}
                className={cn('flex-1 text-[15px]', isDone && 'text-muted line-through')}
              >
                {action.text}
              </Txt>
              <Txt className="text-xs text-muted">{date}</Txt>
            </Tap>
          </View>
        );
      })}
      {count + done.length > shown.length && (
        <Button
          look="plain"
          label={t('notes.link.showMore')}
          onPress={() => setLimit(limit + MORE_COUNT)}
        />
      )}
    </View>
  );
}
