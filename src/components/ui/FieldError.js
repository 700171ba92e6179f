import { useEffect } from 'react';
import { announce } from '../../services/device/screenReader';
import { cn } from '../../utils/cn';
import Txt from './Txt';

export default function FieldError({ message, className }) {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
  if (!message) return null;
  return (
    <Txt role="alert" className={cn('py-1 text-[13px] text-error', className)}>
      {message}
    </Txt>
  );
}
