import type { Page } from '@playwright/test';

/** Presses "Choose file" on the import screen and answers the browser's dialog with `text`. */
export async function chooseZoneFile(page: Page, text: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'northwind.zone',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });
}
