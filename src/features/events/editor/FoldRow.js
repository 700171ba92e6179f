import { View } from 'react-native';
import { cn } from '../../../utils/cn';
import ValueRow from './ValueRow';

/**
 * A row that opens inline. `children` is a function, so a closed row does not even load what it
 * holds. Its `note` shows in both states.
 */
export default function FoldRow({ rows, note, holdsChips, children, ...row }) {
  const isOpen = rows.openName === row.label;
  return (
    <View onLayout={({ nativeEvent }) => isOpen && rows.reveal(nativeEvent.layout)}>
      <ValueRow {...row} isOpen={isOpen} onPress={() => rows.open(isOpen ? null : row.label)} />
      {isOpen && (
        <View
          role="group"
          aria-label={row.label}
          className={cn('pb-2', holdsChips && 'flex-row flex-wrap gap-x-2 px-4')}
        >
          {children()}
        </View>
      )}
      {note}
    </View>
  );
}
