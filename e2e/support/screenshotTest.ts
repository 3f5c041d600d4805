import type { Page } from '@playwright/test';
import { expect, test as base } from './test';

const DEVICES = {
  phone: {
    viewport: { width: 393, height: 852 },
    insets: { top: 54, bottom: 30 },
  },
  small: {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
  tablet: {
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20 },
  },
  desktop: {
    viewport: { width: 1280, height: 800 },
    insets: { top: 0, bottom: 0 },
  },
};

export type DeviceName = keyof typeof DEVICES;

export const DEVICE_NAMES: DeviceName[] = [
  'phone',
  'small',
  'tablet',
  'desktop',
];

/** Writes `screenshots/<device>/<name>-<light|dark>.png`. It waits for all skeletons to go, unless `isLoading`. */
type Capture = (
  name: string,
  options?: { isLoading?: boolean },
) => Promise<void>;

async function emulateDevice(
  page: Page,
  deviceName: DeviceName,
): Promise<void> {
  const { viewport, insets } = DEVICES[deviceName];
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Choose another device with `test.use({ deviceName: 'tablet' })`. */
export const test = base.extend<{ deviceName: DeviceName; capture: Capture }>({
  deviceName: ['phone', { option: true }],
  async capture({ app, page, deviceName }, provide) {
    await emulateDevice(page, deviceName);
    await provide(async (name, { isLoading = false } = {}) => {
      if (isLoading)
        await expect(page.getByRole('heading').first()).toBeVisible();
      else await app.waitUntilLoaded();

      for (const colorScheme of ['dark', 'light'] as const) {
        await app.setColorScheme(colorScheme);
        await page.screenshot({
          path: `screenshots/${deviceName}/${name}-${colorScheme}.png`,
          animations: 'disabled',
        });
      }
    });
  },
});

export { expect };
