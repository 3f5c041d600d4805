import type { LaunchOptions } from '@dev/devGlobals';
import type { AppDriver } from './AppDriver';

/** Waits until the zone list is cached, then opens the stand-in home screen. */
export async function openHomeScreen(
  app: AppDriver,
  options: LaunchOptions = {},
) {
  await app.open('/', { isPanelHidden: false, ...options });
  await app.getButton(/^atlas-docs\.example/).waitFor();
  await app.pressButton('Home screen');
}

export async function addWidget(
  app: AppDriver,
  family: 'small' | 'medium',
  zoneName: string,
) {
  await app.pressButton(`Add ${family}`);
  await app.fillField('Search domains', zoneName);
  await app.chooseOption(new RegExp(`^${zoneName}`));
}
