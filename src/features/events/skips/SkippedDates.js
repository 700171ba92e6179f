import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/ui/Button';
import SectionLabel from '../../../components/ui/SectionLabel';
import Txt from '../../../components/ui/Txt';
import { attempt } from '../../../hooks/queries/client';
import { bringBackDate } from '../../../hooks/queries/skips';
import { useClock } from '../../../hooks/useClock';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { occurrenceKey, targetOf } from '../../../services/occurrences/find';
import { briefDate, shownTimes } from '../../../services/wording';
import { offerUndo } from '../../../store/undoStore';
import { cn } from '../../../utils/cn';
import { keepTimesWhole } from '../utils/keepTimesWhole';

const PAGE_LENGTH = 14;

export default function SkippedDates({ dates }) {
  const { t } = useTranslation();
  const { today, is24Hour } = useClock();
  const [shownCount, setShownCount] = useState(PAGE_LENGTH);
  const label = t('changes.skipped.title');

  const handleBringBack = useSingleFlight(async (occurrence, date) => {
    const change = await attempt(bringBackDate(targetOf(occurrence)));
    if (change) offerUndo(t('changes.done.restored', { date }), change);
  });

  return (
    <View role="group" aria-label={label}>
      <SectionLabel className="pt-2">{label}</SectionLabel>
      <View className="mx-4 rounded-xl border border-border bg-card pl-4">
        {dates.slice(0, shownCount).map((occurrence, index) => {
          const date = briefDate(occurrence.firstDay, today);
          return (
            <View
              key={occurrenceKey(occurrence)}
              className={cn(
                'flex-row items-center py-1.5 pr-1',
                index > 0 && 'border-t border-input',
              )}
            >
              <View className="flex-1">
                <Txt className="font-medium">{date}</Txt>
                <Txt className="text-[13px] text-muted">
                  {keepTimesWhole(shownTimes(occurrence, is24Hour))}
                </Txt>
              </View>
              <Button
                look="plain"
                label={t('changes.skipped.restore')}
                aria-label={t('changes.skipped.restoreNamed', { date })}
                onPress={() => handleBringBack(occurrence, date)}
              />
            </View>
          );
        })}
      </View>
      {dates.length > shownCount && (
        <Button
          look="plain"
          label={t('changes.skipped.more')}
          onPress={() => setShownCount(shownCount + PAGE_LENGTH)}
        />
      )}
    </View>
  );
}
