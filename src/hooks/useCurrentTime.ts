import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

// Short enough for text that counts whole minutes.
const DEFAULT_INTERVAL_MS = 15_000;

/**
 * Returns epoch milliseconds, updated when the screen gains focus and every `intervalMs` while it has it.
 * Rendered text must use this, not `Date.now()`: React Compiler would memoize the first result.
 */
export function useCurrentTime(intervalMs = DEFAULT_INTERVAL_MS): number {
  const [now, setNow] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      const updateTime = (): void => setNow(Date.now());
      updateTime();
      const interval = setInterval(updateTime, intervalMs);
      return () => clearInterval(interval);
    }, [intervalMs]),
  );

  return now;
}
