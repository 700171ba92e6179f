import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_APP_WIDTH, TAB_BAR } from '../constants/layout';

export const useAppWidth = () => Math.min(useWindowDimensions().width, MAX_APP_WIDTH);

export const useTabBarBottom = () => Math.max(useSafeAreaInsets().bottom, TAB_BAR.inset);

/** The padding that lets scrolling content end above the floating tab bar. */
export const useTabBarClearance = () => useTabBarBottom() + TAB_BAR.height + 12;
