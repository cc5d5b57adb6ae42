import { expect } from '@playwright/test';
import { buildAllDayEvent, buildTimedEvent } from '../test/builders/events';
import { openApp, pressButton, test } from './support/app';
import { LANDSCAPE_SIZE } from './support/captureScreen';
import { getCenter, startMouseDrag } from './support/mouse';
import { performTouchDrag, startTouchDrag } from './support/touch';

const scenario = {
  events: [
    buildTimedEvent('Dentist', '2027-01-08T11:00Z'),
    buildTimedEvent('Handover', '2027-01-12T11:00Z'),
    buildAllDayEvent('Trade fair', '2027-01-17'),
  ],
};

const DENTIST = { name: /^Dentist/ };
const HANDOVER = { name: /^Handover/ };
const FULLY_VISIBLE = { ratio: 0.99 };

test('the week follows the finger, and stays through a rotation', async ({ page }) => {
  await openApp(page, { scenario });
  await expect(page.getByRole('button', DENTIST)).toBeInViewport(FULLY_VISIBLE);

  const endTouch = await startTouchDrag(page, { x: 360, y: 200 }, { x: 90, y: 200 });
  await expect(page.getByText('Handover')).toBeInViewport();
  await endTouch();
  await expect(page.getByRole('button', HANDOVER)).toBeInViewport(FULLY_VISIBLE);
  await page.setViewportSize(LANDSCAPE_SIZE);

  await expect(page.getByTestId('hour-grid').getByRole('button', HANDOVER)).toBeInViewport();
  await expect(page.getByText('Week 2 · 11–17 Jan')).toBeVisible();
});

test('the pager shows a week that was selected while it was hidden', async ({ page }) => {
  await openApp(page, { path: 'week/2026-11-04', scenario });
  await page.getByText('No events this week').first().waitFor();
  await page.getByRole('tab', { name: 'More' }).click();
  await pressButton(page, /^Year/);

  await pressButton(page, /^Week 2\b/);

  await expect(page.getByRole('button', HANDOVER)).toBeInViewport(FULLY_VISIBLE);
});

test('Today returns from the adjacent week', async ({ page }) => {
  await openApp(page, { scenario });
  await expect(page.getByRole('button', DENTIST)).toBeInViewport(FULLY_VISIBLE);
  await performTouchDrag(page, { x: 360, y: 200 }, { x: 90, y: 200 });
  await expect(page.getByRole('button', HANDOVER)).toBeInViewport(FULLY_VISIBLE);

  await pressButton(page, 'Today');

  await expect(page.getByRole('button', DENTIST)).toBeInViewport(FULLY_VISIBLE);
});

test('the grid opens at the current time after a rotation in Day', async ({ page }) => {
  await openApp(page, { scenario });
  await pressButton(page, 'Monday 4 January');
  await page.setViewportSize(LANDSCAPE_SIZE);
  await page.getByText('Nothing logged').waitFor();

  await pressButton(page, 'Back');

  await expect(page.getByTestId('now-line')).toBeInViewport();
});

test.describe('landscape', () => {
  test.use({ viewport: LANDSCAPE_SIZE });

  test('a swipe takes the all-day strip along and keeps the scroll offset', async ({ page }) => {
    await openApp(page, { scenario });
    await expect(page.getByTestId('now-line')).toBeInViewport();
    await page.getByTestId('hour-grid').evaluate((grid) => (grid.scrollTop = 470));

    await performTouchDrag(page, { x: 780, y: 300 }, { x: 150, y: 300 });

    await expect(page.getByRole('button', { name: /^Trade fair/ })).toBeInViewport(FULLY_VISIBLE);
    await expect(page.getByTestId('hour-grid')).toHaveJSProperty('scrollTop', 470);
  });

  test('a dragged event follows the pointer, and scrolls the grid at its edge', async ({
    page,
  }) => {
    await openApp(page, { scenario });
    await expect(page.getByRole('button', DENTIST)).toBeInViewport();
    const from = await getCenter(page.getByRole('button', DENTIST));

    await startMouseDrag(page, from, { x: from.x - 110, y: from.y + 26 });
    await expect(page.getByText('Thu 7 · 11:30–12:30')).toBeVisible();
    await page.mouse.move(from.x - 110, 80, { steps: 8 });
    await expect(page.getByText('Thu 7 · 00:00–01:00')).toBeInViewport();
    await page.mouse.up();

    await expect(page.getByRole('button', DENTIST)).toHaveAccessibleName(
      'Dentist, Thu 7 Jan, 00:00–01:00',
    );
  });
});
