import { WallPicker } from '../../events';

export default function DayPicker({ firstDay, onPick, onCancel }) {
  return <WallPicker mode="date" value={firstDay} onChange={onPick} onClose={onCancel} />;
}
