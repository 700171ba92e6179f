/** @jsxImportSource react */
import { Text, View } from 'react-native';
import Icon from '../../../components/ui/Icon';
import { DENSE_FONT_SCALE } from '../../../constants/layout';
import { themedSheets, useScheme } from '../../../hooks/useColors';

export default function DueChip({ label, isLate }) {
  const styles = SHEETS[useScheme()];
  return (
    <View style={[styles.chip, isLate && styles.lateChip]}>
      {isLate && <Icon name="alert-circle" size={14} color="warning" />}
      <Text
        maxFontSizeMultiplier={DENSE_FONT_SCALE}
        style={[styles.date, isLate && styles.lateDate]}
      >
        {label}
      </Text>
    </View>
  );
}

const SHEETS = themedSheets((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: colors.input,
  },
  lateChip: { backgroundColor: colors.warningTint },
  date: { fontSize: 12, lineHeight: 16, fontWeight: '500', color: colors.mutedStrong },
  lateDate: { fontWeight: '700', color: colors.warning },
}));
