import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { nativeServices } from '@/nativeServices';
import { createRoot } from '@/root';

registerRootComponent(createRoot(nativeServices));
