import type { DevScenario } from '../../dev/scenario';
import { buildAllDayEvent, buildTimedEvent } from '../../test/builders/events';
import { openApp, pressButton, test } from '../support/app';
import { captureScreen, LANDSCAPE_SIZE } from '../support/captureScreen';
import { getCenter, startMouseDrag } from '../support/mouse';

const CALENDAR_IDS = ['work', 'fairs', 'home', 'family', 'school'];

const CROWDED_SCENARIO: DevScenario = {
  settings: { hourFrom: 8, hourTo: 14 },
  region: { uses24HourClock: false },
  events: [
    buildAllDayEvent('Trade fair', '2027-01-05', { dayCount: 4, calendarId: 'fairs' }),
    buildAllDayEvent('Inset day', '2027-01-08', { calendarId: 'school' }),
    buildAllDayEvent('Recycling collection', '2027-01-08', { calendarId: 'home' }),
    buildAllDayEvent('VAT return due', '2027-01-08'),
    buildTimedEvent('Cabin', '2027-01-09T10:00Z', { durationMinutes: 1800, calendarId: 'family' }),
    buildTimedEvent('Train', '2027-01-05T06:15Z'),
    buildTimedEvent('Stand-up', '2027-01-04T09:00Z', { durationMinutes: 15 }),
    buildTimedEvent('Deadline', '2027-01-04T12:00Z', { durationMinutes: 0 }),
    buildTimedEvent('Night ferry', '2027-01-06T22:00Z', {
      durationMinutes: 690,
      calendarId: 'home',
    }),
    ...['Design review', 'Stand build', 'Boiler service', 'Call Mum', 'Open morning'].map(
      (title, index) =>
        buildTimedEvent(title, `2027-01-08T${10 + (index % 2)}:00Z`, {
          durationMinutes: 120,
          calendarId: CALENDAR_IDS[index],
        }),
    ),
  ],
};

const SCENARIOS_BY_STATE: Record<string, string | DevScenario> = {
  default: 'default',
  'long-text': 'long-text',
  large: 'large',
  crowded: CROWDED_SCENARIO,
  empty: 'empty',
  loading: { eventReadMode: 'pending' },
  error: { eventReadMode: 'failing' },
  denied: { deniedPermissions: ['calendar'] },
  'not-asked': { undeterminedPermissions: ['calendar'] },
  'no-calendars': { calendars: [] },
  'all-hidden': {
    calendars: [{ id: 'work', title: 'Work', color: '#4F9DF5', isWritable: true }],
    hiddenCalendarIds: ['work'],
  },
};

for (const [state, scenario] of Object.entries(SCENARIOS_BY_STATE)) {
  test(`week, ${state}`, async ({ page }) => {
    await openApp(page, { scenario });
    await captureScreen(page, `week-${state}`);
    await page.setViewportSize(LANDSCAPE_SIZE);
    await captureScreen(page, `week-${state}`);
  });
}

for (const state of ['default', 'long-text', 'crowded', 'empty', 'loading', 'error', 'denied']) {
  test(`day, ${state}`, async ({ page }) => {
    await openApp(page, { path: 'day/2027-01-08', scenario: SCENARIOS_BY_STATE[state] });
    await captureScreen(page, `day-${state}`);
  });
}

test('jump sheet', async ({ page }) => {
  await openApp(page);
  await pressButton(page, /January 2027/);
  await captureScreen(page, 'week-jump-days');
  await pressButton(page, /choose a month/);
  await captureScreen(page, 'week-jump-months');
});

test.describe('landscape', () => {
  test.use({ viewport: LANDSCAPE_SIZE });

  test('day', async ({ page }) => {
    await openApp(page);
    await pressButton(page, 'Friday 8 January, today');
    await captureScreen(page, 'day-default');
  });

  test('jump sheet', async ({ page }) => {
    await openApp(page);
    await pressButton(page, /January 2027/);
    await captureScreen(page, 'week-jump-days');
  });

  test('overflow', async ({ page }) => {
    await openApp(page, { scenario: CROWDED_SCENARIO });
    await pressButton(page, /^Show \d more$/);
    await captureScreen(page, 'week-strip-expanded');
    await pressButton(page, /more events$/);
    await captureScreen(page, 'week-overflow-sheet');
  });

  test('drag', async ({ page }) => {
    await openApp(page, { scenario: CROWDED_SCENARIO });
    const from = await getCenter(page.getByRole('button', { name: /^Design review/ }));
    await startMouseDrag(page, from, { x: from.x - 220, y: from.y + 12 });
    await captureScreen(page, 'week-drag');
  });
});
