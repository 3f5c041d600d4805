import { useEffect } from 'react';
import { useRuntime } from '@/hooks/useRuntime';
import { startWidgetSync } from './startWidgetSync';

export function WidgetSync(): null {
  const runtime = useRuntime();
  useEffect(() => startWidgetSync(runtime), [runtime]);
  return null;
}
