import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import palettes from '../src/theme/palettes.json';
import { CHROMIUM_LAUNCH_OPTIONS } from './chromium';

const SIZE = 1024;

const logo = readFileSync('assets/logo.svg', 'utf8');
// The system draws an app icon's outline, so the icons use the mark without its tile.
const mark = logo.replace(/<rect[^>]*\/>/, '');

const IMAGES = [
  { name: 'icon', svg: mark, scale: 1.1, background: palettes.dark.background },
  // Android masks an adaptive icon to the central two thirds.
  { name: 'adaptive-icon', svg: mark, scale: 0.7, background: 'transparent' },
  { name: 'splash-icon', svg: logo, scale: 1, background: 'transparent' },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage({
    viewport: { width: SIZE, height: SIZE },
  });
  for (const { name, svg, scale, background } of IMAGES) {
    const styles = `body { margin: 0; overflow: hidden; background: ${background} } svg { display: block; width: 100vw; height: 100vh; scale: ${scale} }`;
    await page.setContent(`<style>${styles}</style>${svg}`);
    await page.screenshot({
      path: `assets/${name}.png`,
      omitBackground: background === 'transparent',
    });
  }
  await browser.close();
}

void generateIcons();
