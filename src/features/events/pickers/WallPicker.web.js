import DayGridPicker from './DayGridPicker';
import TimeGridPicker from './TimeGridPicker';

/** datetimepicker has no web build. */
export default function WallPicker({ mode, value, onChange, onUnreadable, onClose }) {
  if (mode === 'time')
    return (
      <TimeGridPicker
        minute={value}
        onChange={onChange}
        onUnreadable={onUnreadable}
        onDone={onClose}
      />
    );
  return (
    <DayGridPicker
      day={value}
      onPick={(day) => {
        onChange(day);
        onClose();
      }}
    />
  );
}
