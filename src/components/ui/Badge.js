import Txt from './Txt';

export default function Badge({ label }) {
  return (
    <Txt className="shrink-0 overflow-hidden rounded-full bg-accent-tint px-2 py-0.5 text-[11px] font-bold text-on-accent-tint">
      {label}
    </Txt>
  );
}
