import { useEffect, useState } from 'react';

/** Follows `value` once it has stayed the same for `delayMs`. */
export const useSettledValue = <Value>(
  value: Value,
  delayMs: number,
  initial: Value = value,
): Value => {
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    if (Object.is(value, settled)) {
      return;
    }
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, settled, delayMs]);
  return settled;
};
