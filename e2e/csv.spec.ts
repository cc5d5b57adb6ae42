import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { FUELIO_FILE } from '../test/builders/importFiles';
import { openApp, pressButton, test } from './support/app';
import { chooseFile } from './support/chooseFile';

test('a picked file is imported, survives a reload and downloads as CSV', async ({ page }) => {
  await openApp(page, { path: 'settings', scenario: {} });
  await pressButton(page, 'Import from a fuel app');
  await chooseFile(page, 'Choose a file', { name: 'van.csv', text: FUELIO_FILE });
  await pressButton(page, 'Import 4 records');
  await page.getByText('4 records imported').waitFor();

  await page.goto('/settings');
  await pressButton(page, 'Export as CSV');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Export 3 refuels');
  const download = await downloadPromise;

  expect(await readFile(await download.path(), 'utf8')).toContain(
    '2025-03-24 09:10:00,Van,21000,30,,60,Yes,No,Harbour Road,Tyres checked,LK21 VAN,Diesel',
  );
});
