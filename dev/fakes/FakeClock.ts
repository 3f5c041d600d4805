import type { Clock } from '@/services/types';

/** Follows real time, plus the offsets that `advance` adds. */
export class FakeClock implements Clock {
  private wallOffsetMs = 0;
  private monotonicOffsetMs = 0;

  /** A sleeping iPhone advances only the wall clock; so does a change in the system's settings. */
  advance(wallMs: number, monotonicMs = wallMs): void {
    this.wallOffsetMs += wallMs;
    this.monotonicOffsetMs += monotonicMs;
  }

  getWallTime(): number {
    return Date.now() + this.wallOffsetMs;
  }

  getMonotonicTime(): number {
    return performance.now() + this.monotonicOffsetMs;
  }
}
