import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_APP_WIDTH, TAB_BAR, UNDO_BAR_HEIGHT } from '../constants/layout';
import { useUndoStore } from '../store/undoStore';

export const useAppWidth = () => Math.min(useWindowDimensions().width, MAX_APP_WIDTH);

export const useTabBarBottom = () => Math.max(useSafeAreaInsets().bottom, TAB_BAR.inset);

export const useTabBarTop = () => useTabBarBottom() + TAB_BAR.height;

/** The padding that lets scrolling content end above the floating tab bar and any Undo offer. */
export const useTabBarClearance = () => useTabBarTop() + UNDO_BAR_HEIGHT + 12;

/** How high a screen's bottom toolbar must reach to lie under the Undo bar. It is 0 with no offer. */
export function useUndoRoom() {
  const clearance = useTabBarClearance();
  return useUndoStore(({ offer }) => (offer ? clearance + 8 : 0));
}
