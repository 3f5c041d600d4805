import pLimit, { type LimitFunction } from 'p-limit';

/** Runs `task` after every earlier task with the same `key` has settled. */
export type KeyedQueue = <Result>(
  key: string,
  task: () => Promise<Result>,
) => Promise<Result>;

export function createKeyedQueue(): KeyedQueue {
  const queues = new Map<string, LimitFunction>();
  return (key, task) => {
    const enqueue = queues.get(key) ?? pLimit(1);
    queues.set(key, enqueue);
    return enqueue(task);
  };
}
