/** @jsxImportSource react */
import { Text } from 'react-native';
import { themedSheets } from '../../../hooks/useColors';
import GridButton from '../ui/GridButton';

/** "+3", for events that have no room of their own. */
export default function MoreBlock({ name, count, frame, scheme, onPress }) {
  const styles = SHEETS[scheme];
  return (
    <GridButton name={name} style={[styles.block, frame]} onPress={onPress}>
      <Text allowFontScaling={false} style={styles.count}>
        +{count}
      </Text>
    </GridButton>
  );
}

const SHEETS = themedSheets((colors) => ({
  block: {
    position: 'absolute',
    alignItems: 'center',
    borderRadius: 4,
    backgroundColor: colors.input,
  },
  count: {
    width: 30,
    textAlign: 'center',
    fontSize: 10,
    lineHeight: 14,
    fontWeight: '700',
    color: colors.ink,
  },
}));
