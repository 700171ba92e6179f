import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTabBarTop } from '../../../hooks/useLayout';
import { clamp } from '../../../utils/clamp';

// The page's title, the card's own, the chips, the search field, a label and one note.
const AROUND_ROWS = 340;
const ROW = 48;

/** How many rows the Today card may take, so that a note stays in view under it. */
export function useTodayRoom() {
  const { height, fontScale } = useWindowDimensions();
  const free = height - useSafeAreaInsets().top - useTabBarTop() - AROUND_ROWS;
  return clamp(Math.floor(free / (ROW * Math.max(1, fontScale))), 2, 8);
}
