import { useClock } from '../../../hooks/useClock';
import { WallPicker } from '../../events';

/** With no sheet: both are windows, and a sheet that opens at the same moment can cover the picker. */
export default function DueCalendar({ action: { due }, onPick, onClose }) {
  const { today } = useClock();
  return <WallPicker mode="date" value={due ?? today} onChange={onPick} onClose={onClose} />;
}
