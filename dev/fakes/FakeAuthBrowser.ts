import type { AuthBrowser } from '@/services/types';

/** Answers an authorization request without showing a browser. */
export class FakeAuthBrowser implements AuthBrowser {
  readonly returnUrl = 'zonelight://oauth/callback';
  readonly openedUrls: string[] = [];
  outcome: 'approved' | 'denied' | 'cancelled' | 'wrong_state' = 'approved';

  async openSession(authorizationUrl: string): Promise<string | undefined> {
    this.openedUrls.push(authorizationUrl);
    const state = encodeURIComponent(
      new URL(authorizationUrl).searchParams.get('state') ?? '',
    );
    switch (this.outcome) {
      case 'approved':
        return `${this.returnUrl}?code=fixed-code&state=${state}`;
      case 'denied':
        return `${this.returnUrl}?error=access_denied&state=${state}`;
      case 'wrong_state':
        return `${this.returnUrl}?code=fixed-code&state=another-request`;
      case 'cancelled':
        return undefined;
    }
  }
}
