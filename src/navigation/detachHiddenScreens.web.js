// Off by default in a browser, where the tabs behind would otherwise stay in the focus order.
export { enableScreens as detachHiddenScreens } from 'react-native-screens';
