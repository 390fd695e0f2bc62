import { useEffect, useState } from 'react';
import { useOnForeground } from './useOnForeground';

/** Returns the current time, updated every `intervalMs` and on each return to the foreground. */
export function useNow(intervalMs: number): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  useOnForeground(() => setNow(new Date()));

  return now;
}
