import { FullWindowOverlay } from 'react-native-screens';

// iOS refuses a second Modal beside one that is open or closing. This view joins the window itself.
export default function TopLayer({ children }) {
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}
