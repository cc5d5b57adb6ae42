import { expect } from '@playwright/test';
import { openApp, pressButton, test } from './support/app';

test.describe('the desktop frame', () => {
  test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false });

  test('rotates the phone', async ({ page }) => {
    await page.goto('/?scenario=empty');
    const phone = page.getByTitle('Sennight').contentFrame();
    await phone.getByRole('tablist').waitFor();

    await pressButton(page, 'Rotate');

    await expect(phone.locator('html')).toHaveJSProperty('clientWidth', 844);
    await expect(phone.getByRole('tablist')).toBeHidden();
  });

  test('loads the scenario that is chosen in its menu', async ({ page }) => {
    await page.goto('/?scenario=empty');
    const phone = page.getByTitle('Sennight').contentFrame();
    await phone.getByRole('tablist').waitFor();

    await page.getByLabel('Scenario').selectOption('denied');

    await expect(phone.getByText('Calendar access is off')).toBeVisible();
  });
});

test('a reload keeps a changed setting instead of seeding the scenario again', async ({ page }) => {
  await openApp(page, { path: 'settings', scenario: { settings: { currency: 'GBP' } } });
  const currencyRow = page.getByRole('button', { name: /^Currency/ });
  await currencyRow.click();
  await page.getByRole('searchbox').fill('CHF');
  await page.getByRole('radio', { name: /Swiss/ }).click();
  await currencyRow.waitFor();

  await page.reload();

  await expect(currencyRow).toHaveAccessibleName(/Swiss/);
});
