import Dot from '../../../components/ui/Dot';
import Icon from '../../../components/ui/Icon';
import Tap from '../../../components/ui/Tap';
import Txt from '../../../components/ui/Txt';

/** A form row that shows its value. With `isOpen` it unfolds, and without it leads to a sheet. */
export default function ValueRow({ label, value, color, isOpen, onPress }) {
  const direction = isOpen === undefined ? 'forward' : isOpen ? 'up' : 'down';
  return (
    <Tap
      aria-label={`${label}, ${value}`}
      aria-expanded={isOpen}
      className="ml-4 min-h-[50px] flex-row items-center justify-end gap-2 border-t border-input pr-4"
      onPress={onPress}
    >
      <Txt className="shrink-0 grow">{label}</Txt>
      {color && <Dot color={color} />}
      <Txt numberOfLines={1} className={isOpen ? 'shrink text-link' : 'shrink text-muted'}>
        {value}
      </Txt>
      <Icon name={`chevron-${direction}`} size={18} />
    </Tap>
  );
}
