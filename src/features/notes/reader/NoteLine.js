/** @jsxImportSource react */
import { memo, useRef } from 'react';
import { Text, View } from 'react-native';
import { withLinks } from '../../../components/domain/LinkedText';
import { acceptPress } from '../../../components/ui/pressGuard';
import { themedSheets, useScheme } from '../../../hooks/useColors';
import { actionOf, placeInBody, signOf, spansBetween, spansOf } from '../../../utils/noteLines';
import ActionBox from '../actions/ActionBox';
import DueButton from '../actions/DueButton';
import { tappedOffset } from './tappedOffset';

const INDENT_WIDTH = 20;

/**
 * One row from `blocksOf`, spread into props so that a tick redraws no other. `onTick` and `onDue`
 * get its action, and `onPressAt` a place in the body. With none of them it can only be read.
 */
function NoteLine({ onTick, onDue, onPressAt, ...row }) {
  const styles = SHEETS[useScheme()];
  const laidOutRows = useRef([]);
  const spans = spansBetween(spansOf(row), row.from, row.to);
  const style = styles[`${row.kind}${row.level ?? ''}`];
  const isFirstPiece = row.from === row.textStart;
  const action = isFirstPiece && row.kind === 'action' && actionOf(row);

  function handlePress(event) {
    if (!acceptPress(event)) return;
    const padding = { top: style.paddingTop ?? 0, left: style.paddingLeft ?? 0 };
    // Past the last word is past its marks too, so that Return does not split them off.
    onPressAt(placeInBody(spans, tappedOffset(event, laidOutRows.current, padding)) ?? row.to);
  }

  const words = (
    <Text
      // Text that can be pressed would otherwise be announced as a link.
      accessibilityRole={row.level ? 'header' : 'text'}
      aria-level={row.level && row.level + 1}
      suppressHighlighting
      selectable={!onPressAt}
      style={[style, action.due && styles.beforeDay, row.isDone && styles.done]}
      onTextLayout={({ nativeEvent }) => (laidOutRows.current = nativeEvent.lines)}
      onPress={onPressAt && handlePress}
    >
      {spans.length === 0 && ' '}
      {spans.map(({ text, start, isBold }) =>
        isBold ? (
          <Text key={start} style={styles.bold}>
            {withLinks(text)}
          </Text>
        ) : (
          withLinks(text)
        ),
      )}
    </Text>
  );
  if (!signOf(row)) return words;

  const dueButton = action && (action.due || (onDue && !row.isDone)) && (
    <DueButton
      action={action}
      isChip={Boolean(action.due)}
      onPress={onDue && (() => onDue(action))}
    />
  );
  return (
    <View style={[styles.listed, { marginLeft: row.depth * INDENT_WIDTH }]}>
      {action ? (
        <ActionBox
          text={action.words}
          isDone={row.isDone}
          onPress={onTick && (() => onTick(action))}
        />
      ) : (
        <Text style={styles.sign}>{isFirstPiece && signOf(row)}</Text>
      )}
      {action.due ? (
        <View style={styles.dated}>
          {words}
          {dueButton}
        </View>
      ) : (
        <>
          {words}
          {dueButton}
        </>
      )}
    </View>
  );
}

export default memo(NoteLine);

const SHEETS = themedSheets((colors) => {
  const words = { paddingRight: 16, fontSize: 16, lineHeight: 24, color: colors.ink };
  const heading = {
    ...words,
    paddingLeft: 16,
    paddingTop: 10,
    paddingBottom: 2,
    fontWeight: '700',
  };
  return {
    plain: { ...words, paddingLeft: 16 },
    heading1: { ...heading, fontSize: 19, lineHeight: 26 },
    heading2: { ...heading, fontSize: 17 },
    heading3: { ...heading, fontSize: 15, color: colors.mutedStrong },
    item: { ...words, flex: 1, minWidth: 0, paddingRight: 0 },
    action: {
      ...words,
      flexGrow: 1,
      flexShrink: 1,
      minWidth: 0,
      paddingTop: 10,
      paddingBottom: 10,
      paddingRight: 8,
    },
    // The day goes under words that leave it no room, and close to them.
    dated: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
    beforeDay: { marginBottom: -18 },
    bold: { fontWeight: '700' },
    done: { color: colors.muted, textDecorationLine: 'line-through' },
    listed: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: 4, paddingRight: 16 },
    sign: {
      ...words,
      minWidth: 32,
      paddingLeft: 12,
      paddingRight: 6,
      textAlign: 'center',
      color: colors.mutedStrong,
    },
  };
});
