/** @jsxImportSource react */
import { PixelRatio, Text, View } from 'react-native';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { t } from '../../../locales';
import { formatDay } from '../../../utils/days';

/** It keeps to one line, since a pinned heading must cover the one before it. */
export default function AgendaHeading({ day, today, foldedCount: count, onUnfold }) {
  const styles = SHEETS[useScheme()];
  const year = day.slice(0, 4) === today.slice(0, 4) ? '' : ' YYYY';
  const name = formatDay(day, `dddd D MMMM${year}`);
  return (
    <View style={styles.row}>
      <Text role="heading" aria-level={2} aria-label={name} numberOfLines={1} style={styles.date}>
        {PixelRatio.getFontScale() > 1 ? formatDay(day, `ddd D MMM${year}`) : name}
      </Text>
      {count > 0 && (
        <Tap aria-label={t('calendar.earlier', { count })} style={styles.fold} onPress={onUnfold}>
          <Text style={styles.count}>{t('calendar.earlierBrief', { count })}</Text>
          <Icon name="chevron-down" size={14} color="link" />
        </Tap>
      )}
    </View>
  );
}

const SHEETS = themedSheets((colors) => ({
  row: { flexDirection: 'row', paddingHorizontal: 16, backgroundColor: colors.card },
  date: {
    flex: 1,
    paddingTop: 11,
    paddingBottom: 5,
    fontSize: 16,
    lineHeight: 22,
    fontWeight: '700',
    color: colors.ink,
  },
  fold: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 8 },
  count: { fontSize: 14, fontWeight: '600', color: colors.link },
}));
