import { expect, type Page } from '@playwright/test';
import { createRange } from '../src/lib/collections';
import { buildTimedEvent } from '../test/builders/events';
import { buildTrip, buildVehicle } from '../test/builders/vehicles';
import { answerDialog, openApp, pressButton, test } from './support/app';
import { performTouchDrag } from './support/touch';

const vehicles = [buildVehicle()];

async function openTrips(page: Page, trips: ReturnType<typeof buildTrip>[]) {
  await openApp(page, { path: 'vehicles', scenario: { vehicles, trips } });
  await pressButton(page, /^Golf/);
}

test('a repeat visit and its return are logged from an event without typing', async ({ page }) => {
  const scenario = {
    calendars: [{ id: 'work', title: 'Work', color: '#4F9DF5', isWritable: true }],
    events: [buildTimedEvent('Site survey', '2027-01-08T09:00Z', { location: 'Mill Lane' })],
    vehicles,
    trips: [buildTrip({ fromPlace: 'Mill Lane', toPlace: 'Home', purpose: 'business' })],
  };
  await openApp(page, { path: 'search', scenario });
  await page.getByLabel('Search events').fill('survey');
  await pressButton(page, /Site survey/);

  await pressButton(page, 'Log trip');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add return trip');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Log trip' }).waitFor();
  await page.goto('/vehicles');
  await pressButton(page, /^Golf/);

  await expect(page.getByRole('button', { name: /8 Jan · Site survey/ })).toHaveText([
    /Mill Lane → Home.*20 kmBusiness/,
    /Home → Mill Lane.*20 kmBusiness/,
  ]);
});

test('a swipe reveals the button that deletes a trip', async ({ page }) => {
  await openTrips(page, [buildTrip()]);
  await page.getByText('Logged trips').waitFor();
  const row = await page.getByRole('button', { name: /Home → Studio/ }).boundingBox();
  const rightEdge = { x: row.x + row.width - 30, y: row.y + row.height / 2 };

  await performTouchDrag(page, rightEdge, { ...rightEdge, x: rightEdge.x - 160 });
  await page.getByText('Delete', { exact: true }).click();
  await answerDialog(page, 'Delete');

  await expect(page.getByText('No trips yet')).toBeVisible();
});

test('scrolling loads further pages, down to the oldest trip', async ({ page }) => {
  const trips = createRange(0, 120).map((index) =>
    buildTrip({ toPlace: `Site ${index}`, odoStart: index, odoEnd: index + 1 }),
  );
  await openTrips(page, trips);
  await page.getByText('Home → Site 119').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText('Home → Site 0')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
