import { expect, type Locator, type Page } from '@playwright/test';
import type { LaunchOptions } from '@dev/devGlobals';
import type { Fault } from '@dev/fake-cloudflare/faults';
import { createStableId } from '@dev/fake-cloudflare/random';
import type { FakeCloudflare } from '@dev/fake-cloudflare/server';
import { FAKE_BACKEND_URL } from '@dev/fakes/FakeBackend';

/** Drives the preview against this test's own fake Cloudflare. */
export class AppDriver {
  private openRequestCount = 0;

  constructor(
    private readonly page: Page,
    private readonly cloudflare: FakeCloudflare,
  ) {
    page.on('request', () => (this.openRequestCount += 1));
    page.on('requestfinished', () => (this.openRequestCount -= 1));
    page.on('requestfailed', () => (this.openRequestCount -= 1));
  }

  private waitForPaint(): Promise<unknown> {
    return this.page.evaluate(
      () =>
        new Promise(resolve =>
          requestAnimationFrame(() =>
            requestIdleCallback(resolve, { timeout: 2000 }),
          ),
        ),
    );
  }

  /** Waits until the screen has no skeleton and no open request. */
  async waitUntilLoaded(): Promise<void> {
    await expect(this.page.getByRole('heading').first()).toBeVisible();
    await this.waitForPaint();
    await expect(
      this.page.getByRole('progressbar', { name: 'Loading', exact: true }),
    ).toHaveCount(0);
    await expect.poll(() => this.openRequestCount).toBe(0);
  }

  async setColorScheme(colorScheme: 'light' | 'dark'): Promise<void> {
    await this.page.emulateMedia({ colorScheme });
    await this.waitForPaint();
  }

  selectTab(name: string): Promise<void> {
    return this.page.getByRole('tab', { name }).click();
  }

  /** Starts the app at `url`. By default the agency login is saved, with Pro. */
  async open(url = '/', options: LaunchOptions = {}): Promise<void> {
    const launchOptions: LaunchOptions = {
      cloudflareOrigin: this.cloudflare.origin,
      serverUrl: FAKE_BACKEND_URL,
      isPanelHidden: true,
      logins: ['agency'],
      isPro: true,
      ...options,
    };
    await this.page.addInitScript(value => {
      globalThis.zonelightLaunchOptions = value;
    }, launchOptions);
    await this.page.goto(url);
  }

  openZone(
    zoneName: string,
    tab: string,
    options?: LaunchOptions,
  ): Promise<void> {
    return this.open(`/zones/${createStableId(zoneName)}?tab=${tab}`, options);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.getButton(name).click();
  }

  chooseOption(name: string | RegExp): Promise<void> {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  fillField(label: string | RegExp, text: string): Promise<void> {
    return this.page.getByLabel(label, { exact: true }).fill(text);
  }

  addFault(fault: Fault): void {
    this.cloudflare.state.faults.push(fault);
  }

  /** Turns the app lock on and leaves the app for 61 s. The prompt on return fails, so the lock screen stays. */
  async lockApp(): Promise<void> {
    await this.page.evaluate(async () => {
      const { fakes, runtime } = globalThis.zonelight;
      fakes.biometrics.isAccepting.setValue(false);
      await runtime.stores.settings.getState().setBiometricLock(true);
      fakes.appState.setValue('background');
      fakes.clock.advance(61_000);
      fakes.appState.setValue('active');
    });
    await expect(this.page.getByText(/That didn’t unlock it/)).toBeVisible();
  }

  async unlockApp(): Promise<void> {
    await this.page.evaluate(() =>
      globalThis.zonelight.fakes.biometrics.isAccepting.setValue(true),
    );
    await this.pressButton('Unlock');
  }

  setConnected(isConnected: boolean): Promise<void> {
    return this.page.evaluate(
      value => globalThis.zonelight.fakes.isConnected.setValue(value),
      isConnected,
    );
  }
}
