import { createLockStore } from '@/stores/lockStore';

it.each([
  ['59 s in the background', 59_000, 59_000, true],
  ['60 s in the background', 60_000, 60_000, false],
  ['an hour asleep, which stops the monotonic clock', 3_600_000, 500, false],
  ['a wall clock set back', -5000, 1000, false],
  ['a wall clock set back to hide an hour', 10_000, 3_600_000, false],
])(
  'decides the lock after %s',
  (_description, wallMs, monotonicMs, expectedIsAuthenticated) => {
    const time = { wall: 0, monotonic: 0 };
    const store = createLockStore({
      getWallTime: () => time.wall,
      getMonotonicTime: () => time.monotonic,
    });
    store.getState().markAuthenticated();

    store.getState().setAppStatus('background');
    Object.assign(time, { wall: wallMs, monotonic: monotonicMs });
    store.getState().setAppStatus('active');

    expect(store.getState().isAuthenticated).toBe(expectedIsAuthenticated);
  },
);
