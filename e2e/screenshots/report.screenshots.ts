import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { DevScenario } from '../../dev/scenario';
import { buildTrip, buildVehicle } from '../../test/builders/vehicles';
import { openApp, pressButton, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

async function openReport(page: Page, scenario: string | DevScenario) {
  await openApp(page, { path: 'vehicles', scenario });
  await page
    .getByText(/Petrol|Diesel/)
    .first()
    .click();
  await pressButton(page, 'Share');
  await page.getByText('Mileage report').click();
}

async function selectPeriod(page: Page, label: string) {
  await page.getByText('Business rate').waitFor();
  await page.getByText(label, { exact: true }).filter({ visible: true }).click();
}

/** The preview downloads the report's HTML, which Chromium prints as Android's WebView would. */
async function capturePdf(page: Page, name: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share PDF'),
  ]);
  const printPage = await page.context().newPage();
  await printPage.setContent(await readFile(await download.path(), 'utf8'));
  await printPage.pdf({ path: `screenshots/${name}.pdf`, format: 'A4' });
  await printPage.close();
}

for (const scenario of ['default', 'long-text']) {
  test(`mileage report, ${scenario}`, async ({ page }) => {
    await openReport(page, scenario);
    await page.getByText('Business rate').waitFor();
    await captureScreen(page, `report-${scenario}`);
    await capturePdf(page, `report-${scenario}`);

    await selectPeriod(page, '12 months');
    await page.getByLabel(/^Rate per/).fill('0.30');
    await captureScreen(page, `report-${scenario}-rate`);
    await capturePdf(page, `report-${scenario}-rate`);
  });
}

test('mileage report of an empty period, and an invalid rate', async ({ page }) => {
  await openReport(page, {
    vehicles: [buildVehicle()],
    trips: [buildTrip({ date: '2024-06-01' })],
  });
  await selectPeriod(page, 'Month');
  await captureScreen(page, 'report-empty-period');

  await pressButton(page, 'Show all trips');
  await page.getByLabel('Rate per km').fill('0..3');
  await pressButton(page, 'Share PDF');
  await captureScreen(page, 'report-invalid-rate');
});

test('mileage report without trips', async ({ page }) => {
  await openReport(page, { vehicles: [buildVehicle()] });
  await captureScreen(page, 'report-no-trips');
});
