import type { Page } from '@playwright/test';
import { buildDailyRefuels, buildVehicle } from '../../test/builders/vehicles';
import { openApp, pressButton, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

async function openVehicle(page: Page, name: RegExp, options: Parameters<typeof openApp>[1] = {}) {
  await openApp(page, { path: 'vehicles', ...options });
  await pressButton(page, name);
}

async function showRecords(page: Page, tabName: string) {
  const tab = page.getByRole('tab', { name: tabName });
  await tab.click();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  await tab.evaluate((element) => element.scrollIntoView());
}

test('vehicle list and editor', async ({ page }) => {
  await openApp(page, { path: 'vehicles' });
  await captureScreen(page, 'vehicles');
  await pressButton(page, /^Old Transit/);
  await captureScreen(page, 'vehicle-archived');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'vehicle-editor');
  await pressButton(page, 'Delete vehicle');
  await captureScreen(page, 'vehicle-delete');
});

test('vehicle detail', async ({ page }) => {
  await openVehicle(page, /^Golf Estate/);
  await captureScreen(page, 'vehicle-detail');
  for (const tabName of ['Trips', 'Refuels', 'Costs']) {
    await showRecords(page, tabName);
    await captureScreen(page, `vehicle-${tabName.toLowerCase()}`);
  }
  await pressButton(page, 'Share');
  await captureScreen(page, 'vehicle-share');
});

test('vehicle periods', async ({ page }) => {
  await openVehicle(page, /^Zoe/);
  await pressButton(page, '12 months');
  await page.getByText('Spending').waitFor();
  await captureScreen(page, 'vehicle-electric');
  await pressButton(page, 'Custom');
  await captureScreen(page, 'vehicle-custom-period');
});

test('trip editor', async ({ page }) => {
  await openApp(page, { path: 'vehicles' });
  await pressButton(page, 'Add trip to Golf Estate');
  await pressButton(page, '12 Harbour Road');
  await captureScreen(page, 'trip-editor');
  await page.getByLabel('End', { exact: true }).fill('4,900');
  await pressButton(page, 'Save');
  await captureScreen(page, 'trip-editor-error');
  await page.getByLabel('End', { exact: true }).fill('49,300');
  await pressButton(page, 'Save');
  await captureScreen(page, 'trip-saved');
});

test('refuel editor', async ({ page }) => {
  await openApp(page, { path: 'vehicles' });
  await pressButton(page, 'Add refuel to Golf Estate');
  await page.getByLabel('Litres').fill('35');
  await page.getByLabel('Total price').fill('60.55');
  await captureScreen(page, 'refuel-editor');
  await page.getByLabel('Odometer', { exact: true }).fill('4,821');
  await pressButton(page, 'Save');
  await captureScreen(page, 'refuel-editor-error');
});

test('cost editor', async ({ page }) => {
  await openVehicle(page, /^Golf Estate/);
  await showRecords(page, 'Costs');
  await pressButton(page, /^Repair/);
  await captureScreen(page, 'cost-editor');
  await pressButton(page, /^Category/);
  await captureScreen(page, 'cost-categories');
});

test('first vehicle', async ({ page }) => {
  await openApp(page, { path: 'vehicles', scenario: 'empty' });
  await captureScreen(page, 'vehicles-empty');
  await pressButton(page, 'Add first vehicle');
  await captureScreen(page, 'vehicle-new');
  await page.getByLabel('Name').fill('Golf Estate');
  await pressButton(page, 'Save');
  await pressButton(page, /^Golf Estate/);
  await captureScreen(page, 'vehicle-detail-empty');
});

test('imported refuel that needs review', async ({ page }) => {
  const refuels = buildDailyRefuels(
    { odometer: 10_000 },
    { odometer: 10_600 },
    { odometer: 10_600, needsReview: true },
    { odometer: 11_150 },
    { odometer: 12_300, isPreviousRefuelMissing: true },
  );
  const settings = { unit: 'mi', volumeUnit: 'usGallons' } as const;
  await openVehicle(page, /^Golf/, { scenario: { vehicles: [buildVehicle()], refuels, settings } });
  await showRecords(page, 'Refuels');
  await captureScreen(page, 'vehicle-refuels-review');
  await pressButton(page, /Review/i);
  await captureScreen(page, 'refuel-editor-review');
});

test('vehicles that fail to load', async ({ page }) => {
  await openApp(page, { path: 'vehicles', scenario: { failingSqlPattern: 'from "vehicles"' } });
  await captureScreen(page, 'vehicles-error');
});

test('locked car manager', async ({ page }) => {
  await openApp(page, { path: 'vehicles', scenario: 'free' });
  await captureScreen(page, 'vehicles-locked');
});

test('vehicles with long text', async ({ page }) => {
  await openApp(page, { path: 'vehicles', scenario: 'long-text' });
  await captureScreen(page, 'vehicles-long-text');
  await pressButton(page, /^Mercedes/);
  await captureScreen(page, 'vehicle-detail-long-text');
  await showRecords(page, 'Trips');
  await captureScreen(page, 'vehicle-trips-long-text');
  await pressButton(page, 'Add trip');
  await captureScreen(page, 'trip-editor-long-text');
});
