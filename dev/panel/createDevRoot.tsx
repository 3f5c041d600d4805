import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { createRoot } from '@/root';
import type { Runtime } from '@/runtime';
import type { LaunchOptions } from '../devGlobals';
import type { Fakes } from '../fakes/createFakes';
import { seedRuntime } from '../seedRuntime';

export function createDevRoot(
  runtime: Runtime,
  fakes: Fakes,
  options: LaunchOptions,
): ComponentType {
  const App = createRoot(runtime.services);
  const seeding = seedRuntime(runtime, fakes, options);

  return function DevRoot(): ReactNode {
    const [isSeeded, setIsSeeded] = useState(false);
    useEffect(() => void seeding.finally(() => setIsSeeded(true)), []);
    return isSeeded && <App />;
  };
}
