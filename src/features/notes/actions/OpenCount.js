/** @jsxImportSource react */
import { Text } from 'react-native';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { t } from '../../../locales';

/** "3 open". The control that it belongs to says so to screen readers. */
export default function OpenCount({ count }) {
  return (
    <Text aria-hidden style={SHEETS[useScheme()].count}>
      {t('actions.short', { count })}
    </Text>
  );
}

const SHEETS = themedSheets((colors) => ({
  count: {
    overflow: 'hidden',
    marginLeft: 6,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 11,
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    color: colors.warning,
    backgroundColor: colors.warningTint,
  },
}));
