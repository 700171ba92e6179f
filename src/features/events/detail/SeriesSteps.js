import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/ui/Button';
import { cn } from '../../../utils/cn';

/** Above the card, whose height differs from date to date, so that the buttons stay under a finger. */
export default function SeriesSteps({ previous, next, onStep }) {
  const { t } = useTranslation();
  if (!previous && !next) return null;
  return (
    <View className="-mb-4 flex-row justify-between px-1">
      <Button
        look="plain"
        icon="arrow-back"
        label={t('events.previousDate')}
        disabled={!previous}
        className={cn('shrink', !previous && 'opacity-40')}
        onPress={() => onStep(previous)}
      />
      <Button
        look="plain"
        icon="arrow-forward"
        label={t('events.nextDate')}
        disabled={!next}
        className={cn('shrink flex-row-reverse', !next && 'opacity-40')}
        onPress={() => onStep(next)}
      />
    </View>
  );
}
