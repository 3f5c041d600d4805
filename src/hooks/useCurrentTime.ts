import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

/** Returns epoch milliseconds, updated every `intervalMs` while the screen is focused. */
export function useCurrentTime(intervalMs: number): number {
  const [now, setNow] = useState(Date.now);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    const interval = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [isFocused, intervalMs]);

  return now;
}
