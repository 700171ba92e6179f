import { StyleSheet, View } from 'react-native';
import LinkedText from '../../../components/domain/LinkedText';
import { guardPress } from '../../../components/ui/pressGuard';
import { cn } from '../../../utils/cn';
import ActionBox from '../actions/ActionBox';

const INDENT_WIDTH = 6;
const MAX_INDENT = 12;

/** One line from `lineAt`. With no `onTick` and `onPress` it can only be read. */
export default function NoteLine({ line, onTick, onPress }) {
  const { start, text, box } = line;
  const words = (
    <LinkedText
      // Text that can be pressed would otherwise be announced as a link.
      accessibilityRole="text"
      suppressHighlighting
      selectable={!onPress}
      className={cn(
        'pr-4 leading-[24px]',
        start === 0 && 'pt-2',
        box ? 'flex-1 py-2.5' : 'pl-4',
        box?.isDone && 'text-muted line-through',
      )}
      onPress={onPress && guardPress(() => onPress(line))}
    >
      {text || ' '}
    </LinkedText>
  );
  if (!box) return words;
  const indent = Math.min(box.indent.replaceAll('\t', '    ').length, MAX_INDENT) * INDENT_WIDTH;
  return (
    <View style={[styles.action, { marginLeft: indent }]}>
      <ActionBox text={text} isDone={box.isDone} onPress={onTick && (() => onTick(line))} />
      {words}
    </View>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: 4 },
});
