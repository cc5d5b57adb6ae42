import type { Page } from '@playwright/test';
import { SAMPLE_CALENDARS } from '../../dev/sampleData/calendar';
import { buildAllDayEvent, buildTimedEvent } from '../../test/builders/events';
import { answerDialog, openApp, pressButton, test } from '../support/app';
import { captureScreen, LANDSCAPE_SIZE } from '../support/captureScreen';

const survey = buildTimedEvent('Site survey', '2027-01-04T14:00Z', {
  durationMinutes: 120,
  location: '12 Harbour Road',
  notes: 'Measure the north wall. Plans: https://example.com/plans, key from 020 7946 0321.',
  recurrenceRule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO',
  alertOffsets: [30],
});

function openEvent(page: Page, title: string) {
  return page.getByRole('button', { name: title }).first().click();
}

async function selectOption(page: Page, rowLabel: RegExp, name: string) {
  await pressButton(page, rowLabel);
  const option = page.getByRole('radio', { name, exact: true });
  await option.click();
  await option.waitFor({ state: 'detached' });
}

test('event detail and its dialogs', async ({ page }) => {
  await openApp(page, { scenario: { events: [survey], isEventWriteFailing: true } });
  await openEvent(page, survey.title);
  await captureScreen(page, 'event-detail');
  await pressButton(page, 'Delete event');
  await captureScreen(page, 'event-delete-scope');
  await answerDialog(page, 'This event');
  await captureScreen(page, 'event-delete-failed');
});

test('event detail and editor in landscape', async ({ page }) => {
  await openApp(page, { scenario: { events: [survey] } });
  await openEvent(page, survey.title);
  await page.setViewportSize(LANDSCAPE_SIZE);
  await captureScreen(page, 'event-detail');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'event-editor');
});

test('read-only all-day event', async ({ page }) => {
  const event = buildAllDayEvent('Half term', '2027-01-05', { calendarId: 'school', dayCount: 3 });
  await openApp(page, { scenario: { events: [event] } });
  await openEvent(page, event.title);
  await captureScreen(page, 'event-detail-read-only');
});

test('overnight event with HTML notes', async ({ page }) => {
  const event = buildTimedEvent('Stand build', '2027-01-06T22:30Z', {
    durationMinutes: 180,
    notes:
      '<b>Bring</b><ul><li>Ladder</li><li>Nuts &amp; bolts</li></ul><a href="https://example.com/hall">Hall plan</a>',
  });
  await openApp(page, { scenario: { events: [event] } });
  await openEvent(page, event.title);
  await captureScreen(page, 'event-detail-overnight');
});

test('event that was deleted in another app', async ({ page }) => {
  await openApp(page, { scenario: { events: [survey] } });
  await page.getByText(survey.title).first().waitFor();
  await page.evaluate(() => globalThis.devScenario.events.pop());
  await openEvent(page, survey.title);
  await captureScreen(page, 'event-detail-missing');
});

test('event with long text', async ({ page }) => {
  await openApp(page, { scenario: 'long-text' });
  await openEvent(page, 'Quarterly planning');
  await captureScreen(page, 'event-detail-long-text');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'event-editor-long-text');
});

test('event editor for a series', async ({ page }) => {
  const event = { ...survey, recurrenceRule: 'FREQ=MONTHLY;BYDAY=1MO', alertOffsets: [30, 1440] };
  await openApp(page, { scenario: { events: [event], canChangeEventCalendar: false } });
  await openEvent(page, event.title);
  await pressButton(page, 'Edit');
  await captureScreen(page, 'event-editor');
  await page.getByLabel('Start date').fill('2027-01-12');
  await pressButton(page, 'Save');
  await captureScreen(page, 'event-editor-scope');
});

test('event editor for a new event', async ({ page }) => {
  await openApp(page, { scenario: { hiddenCalendarIds: ['home'] } });
  await pressButton(page, 'New event');
  await captureScreen(page, 'event-editor-new');
  await pressButton(page, /^Calendar,/);
  await captureScreen(page, 'event-editor-calendars');
  await page.getByRole('radio', { name: 'Home' }).click();
  await page.getByLabel('Title').fill('Evening class');
  await selectOption(page, /^Repeat,/, 'Custom');
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await selectOption(page, /^End repeat,/, 'On a date');
  await captureScreen(page, 'event-editor-custom-repeat');
  await pressButton(page, 'Save');
  await captureScreen(page, 'event-saved-to-hidden-calendar');
});

test('event editor with errors on a 12-hour clock', async ({ page }) => {
  await openApp(page, { scenario: { region: { regionCode: 'US', uses24HourClock: false } } });
  await pressButton(page, 'New event');
  await page.getByLabel('End time').fill('10:00');
  await selectOption(page, /^Repeat,/, 'Weekly');
  await selectOption(page, /^End repeat,/, 'After a count');
  await page.getByLabel('Number of times').fill('0');
  await pressButton(page, 'Save');
  await captureScreen(page, 'event-editor-errors');
});

test('event editor without a writable calendar', async ({ page }) => {
  const calendars = SAMPLE_CALENDARS.filter(({ isWritable }) => !isWritable);
  await openApp(page, { scenario: { calendars } });
  await pressButton(page, 'New event');
  await captureScreen(page, 'event-editor-no-calendar');
});

test('calendars', async ({ page }) => {
  const calendars = SAMPLE_CALENDARS.map((calendar) => ({
    ...calendar,
    isHiddenBySystem: calendar.id === 'fairs',
  }));
  await openApp(page, { path: 'calendars', scenario: { calendars, hiddenCalendarIds: ['home'] } });
  await captureScreen(page, 'calendars');
});

test('calendars without access', async ({ page }) => {
  await openApp(page, { path: 'calendars', scenario: 'denied' });
  await captureScreen(page, 'calendars-denied');
});
