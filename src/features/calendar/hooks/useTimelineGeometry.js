import { useWindowDimensions } from 'react-native';
import { useAppWidth } from '../../../hooks/useLayout';
import { measureTimeline } from '../utils/timelineGeometry';

export function useTimelineGeometry(dayCount) {
  const { fontScale } = useWindowDimensions();
  return measureTimeline(useAppWidth(), dayCount, fontScale);
}
