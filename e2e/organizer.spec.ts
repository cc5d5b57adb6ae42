import { expect } from '@playwright/test';
import { buildOrganizerScenario } from '../test/builders/organizer';
import { openApp, pressButton, test } from './support/app';
import { LANDSCAPE_SIZE } from './support/captureScreen';

const scenario = buildOrganizerScenario('2027-01-08');
const FULLY_VISIBLE = { ratio: 0.99 };
const SAFE_AREA_HEIGHT = 81;

test('a day row totals the calls and trips that Day lists and edits', async ({ page }) => {
  await openApp(page, { scenario });

  await pressButton(page, '1 call, 12 km driven');
  await pressButton(page, /^Home → Mill Lane, 12 km/);
  await page.getByLabel('End', { exact: true }).fill('10030');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: /^Home → Mill Lane, 30 km/ }).waitFor();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: '1 call, 30 km driven' })).toBeInViewport();
});

test('an event becomes a to-do with its title and date', async ({ page }) => {
  await openApp(page, { path: 'day/2027-01-08', scenario });
  await pressButton(page, /^Dentist/);

  await pressButton(page, 'Add to-do');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Duplicate' }).waitFor();
  await page.goto('/day/2027-01-08');

  await expect(page.getByRole('button', { name: /^Dentist, to-do/ })).toBeInViewport();
});

test('an ordinary week and its to-dos fit between a phone’s safe-area insets', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 - SAFE_AREA_HEIGHT });

  await openApp(page);

  await expect(page.getByRole('checkbox').nth(1)).toBeInViewport(FULLY_VISIBLE);
  await expect(page.getByText('Maya turns 34')).toBeInViewport(FULLY_VISIBLE);
  await expect(page.getByTestId('day-row-2027-01-04')).toBeInViewport(FULLY_VISIBLE);
  await expect(page.getByTestId('day-row-2027-01-10')).toBeInViewport(FULLY_VISIBLE);
});

test('the hours stay in view beside the log on a small phone and in landscape', async ({
  page,
}) => {
  for (const size of [{ width: 320, height: 568 }, LANDSCAPE_SIZE]) {
    await page.setViewportSize(size);
    await openApp(page, { path: 'day/2027-01-08', scenario });
    const lastEntry = page.getByRole('button', { name: /^Refuel/ });

    await lastEntry.scrollIntoViewIfNeeded();

    await expect(lastEntry).toBeInViewport({ ratio: 0.9 });
    await expect(page.getByRole('button', { name: /^Dentist/ })).toBeInViewport();
  }
});
