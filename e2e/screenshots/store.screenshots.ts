import type { Page } from '@playwright/test';
import type { DevScenario } from '../../dev/scenario';
import { openApp, pressButton, test } from '../support/app';
import { captureScreen, LANDSCAPE_SIZE } from '../support/captureScreen';

const LONG_DELAY_MS = 600_000;

const STORE_STATES: { name: string; scenario?: DevScenario; buttonName?: string }[] = [
  { name: 'prices', scenario: { ownedProductIds: ['birthdays'] } },
  { name: 'loading', scenario: { storeDelayMs: LONG_DELAY_MS } },
  { name: 'unavailable', scenario: { isStoreOffline: true } },
  { name: 'purchased', buttonName: 'Buy Standard for €4.99' },
  { name: 'pending', scenario: { receiptStatus: 'pending' }, buttonName: 'Buy To-dos for €1.99' },
  {
    name: 'restored',
    scenario: { restorableProductIds: ['standard', 'birthdays', 'todos', 'callLog', 'carManager'] },
    buttonName: 'Restore purchases',
  },
  { name: 'nothing-to-restore', buttonName: 'Restore purchases' },
];

function openFreeTier(page: Page, path: string, scenario?: DevScenario) {
  return openApp(page, { path, scenario: { ownedProductIds: [], ...scenario } });
}

for (const { name, scenario, buttonName } of STORE_STATES) {
  test(`store ${name}`, async ({ page }) => {
    await openFreeTier(page, 'store', scenario);
    if (buttonName) await pressButton(page, buttonName);
    await captureScreen(page, `store-${name}`);
  });
}

test('store buying', async ({ page }) => {
  await openFreeTier(page, 'store');
  await page.getByText('€2.99').waitFor();
  await page.evaluate(
    (storeDelayMs) => Object.assign(devScenario, { storeDelayMs }),
    LONG_DELAY_MS,
  );
  await pressButton(page, 'Buy Car manager for €2.99');
  await captureScreen(page, 'store-buying');
});

for (const path of ['search', 'birthdays', 'todos', 'calls', 'vehicles']) {
  test(`locked ${path}`, async ({ page }) => {
    await openFreeTier(page, path);
    await captureScreen(page, `upgrade-${path}`);
    await pressButton(page, 'Not now');
    await captureScreen(page, `locked-${path}`);
  });
}

test('upgrade sheet while the store is unavailable', async ({ page }) => {
  await openFreeTier(page, 'map', { isStoreOffline: true });
  await captureScreen(page, 'upgrade-unavailable');
});

test('upgrade sheet in landscape', async ({ page }) => {
  await page.setViewportSize(LANDSCAPE_SIZE);
  await openFreeTier(page, 'search');
  await captureScreen(page, 'upgrade-search');
});
