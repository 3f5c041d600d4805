import throttle from 'es-toolkit/compat/throttle';
import { useEffect, useRef, useState } from 'react';
import {
  loadZoneRecords,
  type LoadFailure,
  type LoadProgress,
} from '@/dns-changes/loadZoneRecords';
import { useRuntime } from './useRuntime';

const PROGRESS_INTERVAL_MS = 200;

export type ZoneLoader = {
  /** Undefined while no load is running. */
  progress: LoadProgress | undefined;
  /** The failures of the latest load. */
  failures: LoadFailure[];
  /** Resolves to undefined when the load was stopped, or another one is running. */
  loadZones: (maxAgeMs: number) => Promise<LoadFailure[] | undefined>;
  stopLoading: () => void;
};

/** Loads the records of all usable zones. The load stops when the component unmounts. */
export function useZoneLoader(): ZoneLoader {
  const runtime = useRuntime();
  const [progress, setProgress] = useState<LoadProgress>();
  const [failures, setFailures] = useState<LoadFailure[]>([]);
  const runningLoad = useRef<AbortController>(undefined);

  useEffect(() => () => runningLoad.current?.abort(), []);

  function stopLoading(): void {
    runningLoad.current?.abort();
    runningLoad.current = undefined;
    setProgress(undefined);
  }

  async function loadZones(
    maxAgeMs: number,
  ): Promise<LoadFailure[] | undefined> {
    if (runningLoad.current) return undefined;
    runningLoad.current = new AbortController();
    const { signal } = runningLoad.current;
    setFailures([]);
    setProgress({ completedCount: 0, totalCount: 0 });

    const onProgress = throttle((nextProgress: LoadProgress) => {
      if (!signal.aborted) setProgress(nextProgress);
    }, PROGRESS_INTERVAL_MS);
    const loadFailures = await loadZoneRecords(runtime, {
      maxAgeMs,
      signal,
      onProgress,
    });
    onProgress.cancel();
    if (signal.aborted) return undefined;

    stopLoading();
    setFailures(loadFailures);
    return loadFailures;
  }

  return { progress, failures, loadZones, stopLoading };
}
