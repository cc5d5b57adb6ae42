import { expect } from '@playwright/test';
import { openApp, pressButton, test } from './support/app';

test('a purchase closes the upgrade sheet and continues the locked action', async ({ page }) => {
  await openApp(page, { path: 'settings', scenario: { ownedProductIds: [] } });
  await pressButton(page, 'Import from a fuel app');

  await pressButton(page, 'Buy Car manager for €2.99');

  await expect(page.getByTestId('upgrade-sheet')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Import' }).first()).toBeVisible();
});

test('the locked view reopens a sheet that was dismissed by its backdrop', async ({ page }) => {
  await openApp(page, { path: 'search', scenario: { ownedProductIds: [] } });
  await expect(page.getByRole('button', { name: 'Not now' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 200, y: 100 } });
  await expect(page.getByTestId('upgrade-sheet')).toBeHidden();

  await pressButton(page, 'Unlock Standard');

  await expect(page.getByRole('button', { name: 'Not now' })).toBeInViewport();
});

test('a purchase survives a reload', async ({ page }) => {
  await openApp(page, { path: 'store', scenario: { ownedProductIds: [] } });
  await pressButton(page, 'Buy To-dos for €1.99');
  await page.getByText('To-dos is yours').waitFor();

  await page.reload();

  await expect(page.getByLabel('To-dos, Owned')).toBeVisible();
});
