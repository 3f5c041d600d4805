import { timeoutManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

const setIntervalSpy = jest.spyOn(timeoutManager, 'setInterval');
const clearIntervalSpy = jest.spyOn(timeoutManager, 'clearInterval');

/** Lists the `refetchInterval` timers that are running. */
export function listPollTimers() {
  const { calls, results } = setIntervalSpy.mock;
  const clearedIds = clearIntervalSpy.mock.calls.flat();
  return calls
    .filter((_, index) => !clearedIds.includes(results[index]?.value))
    .map(([callback, intervalMs]) => ({ callback, intervalMs }));
}

/** Fires the running timers of `intervalMs` without waiting for them. */
export function runPollTimers(intervalMs: number) {
  const timers = listPollTimers().filter(
    timer => timer.intervalMs === intervalMs,
  );
  if (timers.length === 0)
    throw new Error(`No query polls with an interval of ${intervalMs} ms`);
  act(() => timers.forEach(timer => timer.callback()));
}
