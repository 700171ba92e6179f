/** @jsxImportSource react */
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { ActionRow } from '../../notes';

const ROW_HEIGHT = 48;
const SHORT_SCREEN = 700;

/** A day's due actions. The hours keep their room, and half a row shows that the list scrolls. */
export default function DueOnDay({ actions }) {
  const styles = SHEETS[useScheme()];
  const rows = useWindowDimensions().height < SHORT_SCREEN ? 1.6 : 2.6;
  return (
    <ScrollView style={[styles.list, { maxHeight: rows * ROW_HEIGHT }]}>
      {actions.map((action) => (
        <ActionRow key={action.key} action={action} lines={1} />
      ))}
    </ScrollView>
  );
}

const SHEETS = themedSheets((colors) => ({
  list: {
    flexGrow: 0,
    marginBottom: 3,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
