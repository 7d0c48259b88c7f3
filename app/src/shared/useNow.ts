import { useEffect, useState } from 'react';

/** The phone's time in milliseconds, renewed every `everyMs`. */
export const useNow = (everyMs: number = 30_000): number => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
};
