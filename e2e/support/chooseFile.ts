import type { Page } from '@playwright/test';
import { pressButton } from './app';

/** Presses the button that opens the document picker, and picks a file with `text`. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  { name, text }: { name: string; text: string },
) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const chooser = await chooserPromise;
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}
