import SectionLabel from '../../../components/ui/SectionLabel';

const LINE = 20;
const PADDING = 6;

export const heightOfLabel = (fontScale) => Math.ceil(LINE * fontScale) + 2 * PADDING;

export default function GroupLabel({ text, height }) {
  return (
    <SectionLabel className="py-1.5" style={{ height }}>
      {text}
    </SectionLabel>
  );
}
