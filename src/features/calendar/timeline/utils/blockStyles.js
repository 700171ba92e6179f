import { themedSheets } from '../../../../hooks/useColors';
import { remember } from '../../../../utils/remember';
import { DETAIL_SCALE } from './blockText';
import { TYPES } from './timelineGeometry';

const sheetsFor = ({ fontSize, lineHeight }, isRoomy, scale) =>
  themedSheets((colors) => ({
    block: {
      position: 'absolute',
      overflow: 'hidden',
      borderRadius: 4,
      borderLeftWidth: isRoomy ? 3 : 2,
      paddingLeft: isRoomy ? 5 : 1,
    },
    padded: { paddingTop: 2 },
    centred: { justifyContent: 'center' },
    // These part a block from one of the same colour beneath it.
    ruled: { borderTopWidth: 1, borderTopColor: colors.card },
    outlined: {
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderTopColor: colors.card,
      borderBottomColor: colors.card,
    },
    // Square corners show that the event goes on.
    continued: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
    continues: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
    title: {
      // Wider than its block, so that only the lines of `fitText` break it.
      marginRight: isRoomy ? -60 : -24,
      textAlign: 'left',
      fontSize: fontSize * scale,
      lineHeight: lineHeight * scale,
      letterSpacing: isRoomy ? 0 : -0.25 * scale,
      fontWeight: isRoomy ? '600' : '500',
      color: colors.ink,
    },
    detail: {
      fontSize: fontSize * scale * DETAIL_SCALE,
      fontWeight: '400',
      color: colors.mutedStrong,
    },
    mark: { position: 'absolute', right: isRoomy ? 3 : 0 },
  }));

/** The styles of a block at a text scale, by type and then by scheme. */
export const blockSheets = remember((scale) =>
  Object.fromEntries(
    Object.entries(TYPES).map(([name, type]) => [name, sheetsFor(type, name === 'roomy', scale)]),
  ),
);
