import { expect } from '@playwright/test';
import { openApp, pressButton, test } from './support/app';
import { performTouchDrag } from './support/touch';

test('a swipe on the Month grid shows the next month', async ({ page }) => {
  await openApp(page, { path: 'month' });
  await page.getByText('Coming up in January').waitFor();

  await performTouchDrag(page, { x: 350, y: 200 }, { x: 40, y: 200 });

  await expect(page.getByRole('heading', { name: 'February 2027' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Sunday 14 February/ })).toBeInViewport({
    ratio: 1,
  });
});

test('the Month list scrolls inside the pager', async ({ page }) => {
  await openApp(page, { path: 'month' });
  await page.getByText('Coming up in January').hover();

  await page.mouse.wheel(0, 600);

  await expect(page.getByRole('button', { name: /^Team planning, Mon 18 Jan/ })).toBeInViewport();
});

test('Year scrolls to the current week on opening and after Today', async ({ page }) => {
  await openApp(page, { path: 'year', now: '2026-12-30T10:40:00Z' });
  const currentWeek = page.getByRole('button', { name: /^Week 53,/ });
  await expect(currentWeek).toBeInViewport({ ratio: 1 });
  await currentWeek.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(currentWeek).not.toBeInViewport({ timeout: 1000 });
  }).toPass();

  await pressButton(page, 'Today');

  await expect(currentWeek).toBeInViewport({ ratio: 1 });
});
