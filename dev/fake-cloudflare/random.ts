import { createHash, randomBytes } from 'node:crypto';

/** Returns a 32-character hexadecimal id that is the same on every run. */
export function createStableId(seed: string): string {
  return createHash('md5').update(seed).digest('hex');
}

export function createRandomId(): string {
  return randomBytes(16).toString('hex');
}

/** Returns a number in [0, 1) that depends only on `seed`. */
export function getSeededFraction(seed: string): number {
  return parseInt(createStableId(seed).slice(0, 8), 16) / 2 ** 32;
}
