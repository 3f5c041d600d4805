import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  return directories
    .flatMap(directory =>
      EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    )
    .find(existsSync);
}

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
};
