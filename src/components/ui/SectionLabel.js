import { cn } from '../../utils/cn';
import Txt from './Txt';

export default function SectionLabel({ className, ...props }) {
  return (
    <Txt
      role="heading"
      aria-level={2}
      className={cn('px-4 pb-2 pt-6 text-sm font-bold text-muted', className)}
      {...props}
    />
  );
}
