import type { Page } from '@playwright/test';
import type { DevScenario } from '../../dev/scenario';
import {
  buildRefuelsCsv,
  FUELIO_FILE,
  ROAD_TRIP_FILE,
  SPRITMONITOR_FILE,
} from '../../test/builders/importFiles';
import { openApp, pressButton, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { chooseFile } from '../support/chooseFile';

async function openImport(page: Page, text: string, scenario: string | DevScenario = 'default') {
  await openApp(page, { path: 'settings', scenario });
  await pressButton(page, 'Import from a fuel app');
  await chooseFile(page, 'Choose a file', { name: 'van-2025.csv', text });
}

test('import intro', async ({ page }) => {
  await openApp(page, { path: 'settings', scenario: {} });
  await pressButton(page, 'Import from a fuel app');
  await captureScreen(page, 'import-intro');
  await chooseFile(page, 'Choose a file', { name: 'notes.csv', text: 'Milk,Bread' });
  await captureScreen(page, 'import-refused');
});

test('import steps', async ({ page }) => {
  await openImport(page, ROAD_TRIP_FILE);
  await captureScreen(page, 'import-preview');
  await pressButton(page, 'Add to, New vehicle');
  await captureScreen(page, 'import-target');
  await page.getByRole('radio', { name: 'New vehicle' }).click();
  await pressButton(page, 'Import 4 records');
  await captureScreen(page, 'import-done');
  await chooseFile(page, 'Import another file', { name: 'van-2025.csv', text: ROAD_TRIP_FILE });
  await captureScreen(page, 'import-nothing-new');
});

test('import with problems', async ({ page }) => {
  const rows = [
    '02.03.2025;19900,00;0,00;10,00;12,00;"EUR";2;1;2;2;21;"";0,00;""',
    '25.02.2025;91500,00;500,00;38,00;1520,00;"CZK";1;1;2;2;1;"";0,00;""',
    '15.02.2025;19000,00;500,00;abc;70,00;"EUR";1;1;2;2;1;"";0,00;""',
  ];
  await openImport(page, SPRITMONITOR_FILE + rows.join('\n'), { settings: { currency: 'GBP' } });
  await captureScreen(page, 'import-notices');
  await page.getByText('Choose another file').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-skipped');
});

test('import question', async ({ page }) => {
  await openImport(page, buildRefuelsCsv([{ date: '05/06/2025' }]), {});
  await captureScreen(page, 'import-question');
});

test('import of a large file with long names', async ({ page }) => {
  const names = ['Volkswagen Transporter Kombi Highline long wheelbase', 'Van'];
  const rows = Array.from({ length: 20_000 }, (_, index) => ({ vehicle: names[index % 2] }));
  await openImport(page, buildRefuelsCsv(rows), 'long-text');
  await page.getByText('From Sennight').waitFor();
  await captureScreen(page, 'import-long-text');
  await pressButton(page, 'Import 20,000 records');
  await page.getByText(/^[3-9]\d%$/).waitFor();
  await page.screenshot({ path: 'screenshots/import-progress.390.dark.png' });
});

test('import failure', async ({ page }) => {
  await openImport(page, FUELIO_FILE, { failingSqlPattern: 'insert into "costs"' });
  await pressButton(page, 'Import 4 records');
  await captureScreen(page, 'import-failed');
});

for (const scenario of ['default', 'empty', 'long-text']) {
  test(`export ${scenario}`, async ({ page }) => {
    await openApp(page, { path: 'settings', scenario });
    await pressButton(page, 'Export as CSV');
    await page.getByText(/^(Nothing to export yet|In your units)/).waitFor();
    if (scenario === 'long-text') await pressButton(page, 'Vehicle, All vehicles');
    await captureScreen(page, `export-${scenario}`);
  });
}
