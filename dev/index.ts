import '@expo/metro-runtime';
import './preview.css';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { getRuntime } from '@/runtime';
import { createDevServices } from './createDevServices';
import { createPrefixedStorage } from './createPrefixedStorage';
import { createFakes } from './fakes/createFakes';
import { createDevRoot } from './panel/createDevRoot';

// In the browser, the OAuth popup loads this entry too. It only has to hand its address to the opener.
if (maybeCompleteAuthSession().type !== 'success') {
  const options = globalThis.zonelightLaunchOptions ?? {};
  const fakes = createFakes(createPrefixedStorage('dev-secrets:'));
  const runtime = getRuntime(createDevServices(fakes, options));
  globalThis.zonelight = { fakes, runtime };
  registerRootComponent(createDevRoot(runtime, fakes, options));
}
