import type { Locator, Page } from '@playwright/test';
import type { LaunchOptions } from '@dev/devGlobals';
import type { Fault } from '@dev/fake-cloudflare/faults';
import { createStableId } from '@dev/fake-cloudflare/random';
import type { FakeCloudflare } from '@dev/fake-cloudflare/server';
import { FAKE_BACKEND_URL } from '@dev/fakes/FakeBackend';

/** Drives the preview against this test's own fake Cloudflare. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly cloudflare: FakeCloudflare,
  ) {}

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

  setConnected(isConnected: boolean): Promise<void> {
    return this.page.evaluate(
      value => globalThis.zonelight.fakes.isConnected.setValue(value),
      isConnected,
    );
  }
}
