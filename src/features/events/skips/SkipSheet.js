import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';
import FieldError from '../../../components/ui/FieldError';
import ReadError from '../../../components/ui/ReadError';
import Sheet from '../../../components/ui/Sheet';
import Txt from '../../../components/ui/Txt';
import { skipDates, useSkippable } from '../../../hooks/queries/skips';
import { useClock } from '../../../hooks/useClock';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { briefDate } from '../../../services/wording';
import { messageOf } from '../../../store/toast';
import { offerUndo } from '../../../store/undoStore';
import { toggled } from '../../../utils/toggled';
import SkipRow from './SkipRow';

const ROWS_ON_SCREEN = 12;

/** No series starts ticked, since medication must go on through a holiday. */
export default function SkipSheet({ holiday, onClose }) {
  const { t } = useTranslation();
  const { today, zone } = useClock();
  const query = useSkippable(holiday, zone);
  const [tickedIds, setTickedIds] = useState([]);
  // Shown in the sheet, which would cover a toast.
  const [failure, setFailure] = useState(null);
  const series = query.data ?? [];
  const isTicked = ({ meetingId }) => tickedIds.includes(meetingId);
  const count = series.filter(isTicked).reduce((sum, { dates }) => sum + dates.length, 0);

  const handleToggle = (id) => setTickedIds((ids) => toggled(ids, id));
  const handleSkip = useSingleFlight(() =>
    skipDates(holiday, tickedIds, zone).then(
      (change) => {
        onClose();
        offerUndo(t('changes.done.skipped', { count }), change);
      },
      (error) => {
        console.error(error);
        setFailure(error);
      },
    ),
  );

  // The sheet is as high as its rows, and would jump as they arrive.
  if (query.isPending) return null;
  return (
    <Sheet title={t('changes.skip.title')} onClose={onClose}>
      {query.isError && <ReadError query={query} />}
      {query.data?.length === 0 && <EmptyState icon="repeat" message={t('changes.skip.none')} />}
      {series.length > 0 && (
        <>
          <FlatList
            data={series}
            keyExtractor={({ meetingId }) => meetingId}
            initialNumToRender={ROWS_ON_SCREEN}
            windowSize={3}
            ListHeaderComponent={
              <Txt className="px-4 py-3 text-sm text-muted">
                {t('changes.skip.hint', {
                  first: briefDate(holiday.firstDay, today),
                  last: briefDate(holiday.lastDay, today),
                })}
              </Txt>
            }
            renderItem={({ item }) => (
              <SkipRow skip={item} isTicked={isTicked(item)} onToggle={handleToggle} />
            )}
          />
          <View className="border-t border-input px-4 py-3">
            {failure && <FieldError message={messageOf(failure)} className="pb-2 pt-0" />}
            <Button
              label={t('changes.skip.confirm', { count })}
              disabled={count === 0}
              className={count === 0 && 'opacity-40'}
              onPress={handleSkip}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}
