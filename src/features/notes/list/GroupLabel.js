/** @jsxImportSource react */
import { Text } from 'react-native';
import { themedSheets, useScheme } from '../../../hooks/useColors';

const LINE = 20;
const PADDING = 6;

export const heightOfLabel = (fontScale) => Math.ceil(LINE * fontScale) + 2 * PADDING;

export default function GroupLabel({ text, height }) {
  return (
    <Text role="heading" aria-level={2} style={[SHEETS[useScheme()].label, { height }]}>
      {text}
    </Text>
  );
}

const SHEETS = themedSheets((colors) => ({
  label: {
    paddingHorizontal: 16,
    paddingVertical: PADDING,
    fontSize: 14,
    lineHeight: LINE,
    fontWeight: '700',
    color: colors.muted,
  },
}));
