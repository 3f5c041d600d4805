import { AxiosError } from 'axios';
import { createBackendClient } from '@/backend/backendClient';
import { FAKE_BACKEND_URL } from '@dev/fakes/FakeBackend';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  { elapsedMs: 200, expectedKind: 'unreachable' },
  { elapsedMs: 10_000, expectedKind: 'timeout' },
])(
  'classifies a network error after $elapsedMs ms as $expectedKind',
  async ({ elapsedMs, expectedKind }) => {
    const backend = createBackendClient(FAKE_BACKEND_URL, async config => {
      jest.advanceTimersByTime(elapsedMs);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    });

    await expect(
      backend.exchangeCode('code', 'verifier'),
    ).rejects.toMatchObject({ kind: expectedKind });
  },
);
