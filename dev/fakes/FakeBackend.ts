import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { FakeSignal } from './FakeSignal';

export const FAKE_BACKEND_URL = 'https://backend.zonelight.test';
export const FIXED_TOKENS = {
  access_token: 'cfoat_fixed',
  refresh_token: 'cfort_fixed',
  expires_in: 3600,
};

type BackendMode =
  | 'success'
  | 'timeout'
  | 'unreachable'
  | 'refused'
  | 'unavailable'
  | 'misconfigured'
  | 'captive_portal';

const REPLIES = {
  refused: {
    status: 401,
    data: { code: 'grant_refused', detail: 'Cloudflare refused the grant.' },
  },
  unavailable: {
    status: 502,
    data: {
      code: 'provider_unavailable',
      detail: 'Cloudflare did not answer.',
    },
  },
  misconfigured: {
    status: 503,
    data: {
      code: 'server_misconfigured',
      detail: 'Cloudflare rejected the client.',
    },
  },
  captive_portal: {
    status: 401,
    data: '<html><body>Sign in to the hotel Wi-Fi</body></html>',
  },
};

/** Stands in for the Django server at the level of the HTTP adapter. */
export class FakeBackend {
  readonly mode = new FakeSignal<BackendMode>('success');
  readonly requests: { path: string; body: unknown }[] = [];
  tokens = FIXED_TOKENS;

  async handleRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    this.requests.push({
      path: config.url ?? '',
      body: JSON.parse(config.data),
    });
    const mode = this.mode.getValue();
    if (mode === 'timeout')
      throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT, config);
    if (mode === 'unreachable')
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const response = { statusText: '', headers: {}, config };
    if (mode !== 'success') {
      throw new AxiosError<unknown>(
        'Request failed',
        AxiosError.ERR_BAD_RESPONSE,
        config,
        undefined,
        { ...response, ...REPLIES[mode] },
      );
    }
    return config.url === '/oauth/revoke'
      ? { ...response, status: 204, data: '' }
      : { ...response, status: 200, data: this.tokens };
  }
}
