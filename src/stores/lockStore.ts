import { createStore, type StoreApi } from 'zustand';
import type { AppStatus, Clock } from '@/services/types';

const LOCK_TIMEOUT_MS = 60_000;
// The two clocks drift apart a little, and the system corrects the wall clock in small steps.
const CLOCK_TOLERANCE_MS = 2000;

type Instant = { wallTime: number; monotonicTime: number };

type LockState = {
  /** False at launch and after the timeout. It locks the app only while the `biometricLock` setting is on. */
  isAuthenticated: boolean;
  /** How often the timeout has passed since launch, whether or not the lock is on. */
  timeoutCount: number;
  appStatus: AppStatus;
  backgroundedAt?: Instant;
  setAppStatus: (appStatus: AppStatus) => void;
  markAuthenticated: () => void;
};

/** The wall clock counts time asleep; the monotonic clock exposes a wall clock that was moved backwards. */
function hasLockExpired(start: Instant, end: Instant): boolean {
  const wallElapsedMs = end.wallTime - start.wallTime;
  const monotonicElapsedMs = end.monotonicTime - start.monotonicTime;
  const hasClockMovedBack =
    wallElapsedMs < 0 ||
    wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
  return hasClockMovedBack || wallElapsedMs >= LOCK_TIMEOUT_MS;
}

export function createLockStore(clock: Clock): StoreApi<LockState> {
  return createStore<LockState>()((set, get) => ({
    isAuthenticated: false,
    timeoutCount: 0,
    appStatus: 'active',
    setAppStatus(appStatus) {
      const now = {
        wallTime: clock.getWallTime(),
        monotonicTime: clock.getMonotonicTime(),
      };
      const { backgroundedAt, timeoutCount } = get();
      if (appStatus === 'background') {
        set({ appStatus, backgroundedAt: backgroundedAt ?? now });
        return;
      }
      // iOS reports `inactive` on the way back, and the content must not show in between.
      if (backgroundedAt && hasLockExpired(backgroundedAt, now)) {
        set({ isAuthenticated: false, timeoutCount: timeoutCount + 1 });
      }
      set({ appStatus, backgroundedAt: undefined });
    },
    // Android's passcode prompt is another activity, and the time spent in it must not lock the app again.
    markAuthenticated: () =>
      set({ isAuthenticated: true, backgroundedAt: undefined }),
  }));
}
