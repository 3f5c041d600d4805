import { openAuthSessionAsync } from 'expo-web-browser';
import type { AuthBrowser } from './types';

export function createNativeAuthBrowser(returnUrl: string): AuthBrowser {
  return {
    returnUrl,
    async openSession(authorizationUrl) {
      const result = await openAuthSessionAsync(authorizationUrl, returnUrl);
      return result.type === 'success' ? result.url : undefined;
    },
  };
}
