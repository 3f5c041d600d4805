import type { KeyValueStorage } from '@/services/types';

const MAX_READABLE_ENTRY_LENGTH = 2_000_000;

/** In-memory storage with the limits of Android's AsyncStorage. */
export class FakeStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  maxTotalLength = 200_000_000;

  getTotalLength(): number {
    return [...this.entries.values()].reduce(
      (sum, value) => sum + value.length,
      0,
    );
  }

  async getItem(key: string): Promise<string | null> {
    const value = this.entries.get(key) ?? null;
    if (value && value.length > MAX_READABLE_ENTRY_LENGTH)
      throw new Error('Row too big to fit into CursorWindow');
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    const addedLength = value.length - (this.entries.get(key)?.length ?? 0);
    if (this.getTotalLength() + addedLength > this.maxTotalLength)
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    this.entries.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.entries.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }
}
