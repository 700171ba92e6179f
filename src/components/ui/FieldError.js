import { cn } from '../../utils/cn';
import Txt from './Txt';

export default function FieldError({ message, className }) {
  if (!message) return null;
  return (
    <Txt role="alert" aria-live="polite" className={cn('py-1 text-[13px] text-error', className)}>
      {message}
    </Txt>
  );
}
