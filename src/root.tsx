import '../global.css';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';

const routeContext = require.context('./app', true, /\.tsx$/);

export function createRoot(services: Services): ComponentType {
  void preventAutoHideAsync();
  return function Root(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  };
}
