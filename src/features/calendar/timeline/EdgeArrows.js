/** @jsxImportSource react */
import { View } from 'react-native';
import { themedSheets } from '../../../hooks/useColors';
import { useOutOfView } from './useOutOfView';
import { columnLeft } from './utils/timelineGeometry';

/** Points from an `edge` of a week at each day that has events beyond it. */
export default function EdgeArrows({ edge, blocks, viewport, geometry, scheme, covered }) {
  const found = useOutOfView({ edge, blocks, viewport, geometry });
  const place = edge === 'earlier' ? { top: 1 } : { bottom: covered + 2 };
  return [...new Set(found.map(({ dayIndex }) => dayIndex))].map((dayIndex) => (
    <View
      key={dayIndex}
      style={[SHEETS[scheme][edge], { ...place, left: columnLeft(dayIndex + 1, geometry) - 10 }]}
    />
  ));
}

const SHEETS = themedSheets((colors) => {
  const arrow = {
    position: 'absolute',
    pointerEvents: 'none',
    borderLeftWidth: 4,
    borderRightWidth: 4,
    borderColor: 'transparent',
  };
  return {
    earlier: { ...arrow, borderBottomWidth: 5, borderBottomColor: colors.link },
    later: { ...arrow, borderTopWidth: 5, borderTopColor: colors.link },
  };
});
