import { openApp, pressButton, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('database that does not open', async ({ page }) => {
  await openApp(page, { scenario: { failingSqlPattern: 'PRAGMA' } });
  await captureScreen(page, 'app-database-error');
});

test('rendering error', async ({ page }) => {
  await openApp(page, { path: 'more' });
  await page.evaluate(() => {
    devServices.MapView = () => {
      throw new Error('Injected failure');
    };
  });
  await pressButton(page, 'Map');
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'app-rendering-error');
});

test('discard dialog', async ({ page }) => {
  await openApp(page, { path: 'vehicles', scenario: 'empty' });
  await pressButton(page, 'Add first vehicle');
  await page.getByLabel('Name').fill('Camper');
  await pressButton(page, 'Close');
  await captureScreen(page, 'app-discard-dialog');
});
