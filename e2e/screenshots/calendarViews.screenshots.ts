import { createCalendarSample } from '../../dev/sampleData/calendar';
import type { DevScenario } from '../../dev/scenario';
import { openApp, pressButton, test } from '../support/app';
import { captureScreen, LANDSCAPE_SIZE } from '../support/captureScreen';

const SAMPLE = createCalendarSample({ today: '2027-01-08', variant: 'typical' });

const SHARED_STATES: Record<string, string | DevScenario> = {
  default: 'default',
  'long-text': 'long-text',
  empty: 'empty',
  denied: 'denied',
  loading: { eventReadMode: 'pending' },
  error: { eventReadMode: 'failing' },
  hidden: { hiddenCalendarIds: ['work', 'fairs', 'home', 'family', 'school'] },
};

const MAP_STATES: Record<string, DevScenario> = {
  unplaced: { unknownLocations: ['Studio', 'Mill Lane', 'Town square'] },
  offline: { geocodingMode: 'offline' },
  geocoding: { geocodingMode: 'pending' },
  'no-key': { isMapKeyMissing: true },
  'location-request': { undeterminedPermissions: ['location'] },
  'location-denied': { deniedPermissions: ['location'] },
};

for (const [state, scenario] of Object.entries(SHARED_STATES)) {
  for (const path of ['month', 'year', 'map']) {
    test(`${path} ${state}`, async ({ page }) => {
      await openApp(page, { path, scenario });
      await captureScreen(page, `${path}-${state}`);
    });
  }

  test(`search ${state}`, async ({ page }) => {
    await openApp(page, { path: 'search', scenario });
    await page.getByRole('searchbox').fill('or');
    await captureScreen(page, `search-${state}`);
  });
}

for (const [state, scenario] of Object.entries(MAP_STATES)) {
  test(`map ${state}`, async ({ page }) => {
    await openApp(page, { path: 'map', scenario: { ...SAMPLE, ...scenario } });
    await captureScreen(page, `map-${state}`);
  });
}

test('map callout and shared pin', async ({ page }) => {
  await openApp(page, { path: 'map' });
  await page
    .getByRole('button', { name: /^Pin: \d+ events/ })
    .last()
    .click();
  await captureScreen(page, 'map-callout');
  await pressButton(page, /^Callout/);
  await captureScreen(page, 'map-shared-pin');
});

test('month jump sheet', async ({ page }) => {
  await openApp(page, { path: 'month/2026-11-01' });
  await captureScreen(page, 'month-six-weeks');
  await pressButton(page, 'November 2026');
  await captureScreen(page, 'month-jump-sheet');
});

test('year at a later week', async ({ page }) => {
  await openApp(page, { path: 'year', now: '2026-10-29T10:40:00Z' });
  await captureScreen(page, 'year-later-week');
});

test('search in landscape', async ({ page }) => {
  await page.setViewportSize(LANDSCAPE_SIZE);
  await openApp(page);
  await pressButton(page, 'Search');
  await captureScreen(page, 'search-prompt');
  await page.getByRole('searchbox').fill('or');
  await captureScreen(page, 'search-default');
});

test('search prompt and year sheet', async ({ page }) => {
  await openApp(page, { path: 'search' });
  await captureScreen(page, 'search-prompt');
  await pressButton(page, 'Year, 2027');
  await captureScreen(page, 'search-year-sheet');
});
