import { openApp, pressButton, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

const SHEET_ROW_NAMES = {
  'week-start': /^Week starts on/,
  hours: /^Day ends/,
  reminder: /^Remind me/,
};

test('more', async ({ page }) => {
  await openApp(page, { path: 'more', scenario: 'free' });
  await captureScreen(page, 'more');
});

test('settings', async ({ page }) => {
  await openApp(page, { path: 'settings', scenario: { ownedProductIds: ['birthdays'] } });
  await captureScreen(page, 'settings');
  await page.getByText('Sennight 1.0.0').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-data');
});

for (const [name, rowName] of Object.entries(SHEET_ROW_NAMES)) {
  test(`settings ${name} sheet`, async ({ page }) => {
    await openApp(page, { path: 'settings', scenario: { settings: { hourFrom: 7, hourTo: 21 } } });
    await pressButton(page, rowName);
    await captureScreen(page, `settings-${name}`);
  });
}

test('currency', async ({ page }) => {
  await openApp(page, { path: 'settings', scenario: {} });
  await pressButton(page, 'Currency, Euro');
  await captureScreen(page, 'currency');
  await page.getByRole('searchbox').fill('kron');
  await captureScreen(page, 'currency-search');
  await page.getByRole('searchbox').fill('doubloon');
  await captureScreen(page, 'currency-no-match');
});
