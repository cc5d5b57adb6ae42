import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, flushUpdates, pressButton } from '../../test/actions';
import { buildAllDayEvent, buildTimedEvent } from '../../test/builders/events';
import { swipePager } from '../../test/pager';
import { renderApp } from '../../test/renderApp';

const FAIR = buildAllDayEvent('Fair', '2026-06-05', { dayCount: 16, location: 'Hall 2' });

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

function longPressDate(label: RegExp) {
  return flushUpdates(() => fireEvent(screen.getByLabelText(label), 'longPress'));
}

describe('Month', () => {
  it('counts each event on the days that it overlaps', async () => {
    const eventUntilMidnight = buildTimedEvent('Concert', '2026-06-12T23:00');

    await renderApp({ link: 'month', events: [FAIR, eventUntilMidnight] });

    expect(screen.getByLabelText('Friday 12 June, 2 events')).toBeOnTheScreen();
    expect(screen.getByLabelText('Saturday 13 June, 1 event')).toBeOnTheScreen();
  });

  it('lists no past event in the current month', async () => {
    await renderApp({ link: 'month', events: [buildTimedEvent('Survey', '2026-06-09T09:00')] });

    expect(screen.getByText('Nothing else in June')).toBeOnTheScreen();
  });

  it('lists the next month’s events after a swipe', async () => {
    await renderApp({ link: 'month', events: [buildTimedEvent('Survey', '2026-07-20T09:00')] });

    await swipePager('month', 'next');

    expect(screen.getByLabelText('Survey, Mon 20 Jul, 09:00')).toBeOnTheScreen();
  });

  it('follows the same link again after a swipe', async () => {
    const { openLink } = await renderApp({ link: 'month/2026-09-15' });
    await swipePager('month', 'next');

    await openLink('month/2026-09-15');

    expect(getHeading('September 2026')).toBeOnTheScreen();
  });

  it('shows the current month for a malformed link', async () => {
    const { openLink } = await renderApp({ link: 'month/2026-09-15' });

    await openLink('month/2026-13-45');

    expect(getHeading('June 2026')).toBeOnTheScreen();
  });

  it('opens Day from a date', async () => {
    await renderApp({ link: 'month' });

    await pressButton(/^Friday 12 June/);

    expect(getHeading('Friday 12')).toBeOnTheScreen();
  });

  it('opens Week from the ISO number of a row that starts on Sunday', async () => {
    await renderApp({ link: 'month/2027-01-15', settings: { weekStart: 'sun' } });

    await pressButton('Week 1');

    expect(screen.getByText('Week 1 · 3–9 Jan')).toBeOnTheScreen();
  });

  it('creates an event on a long-pressed date', async () => {
    await renderApp({ link: 'month' });

    await longPressDate(/^Thursday 18 June/);
    await enterText('Title', 'Survey');
    await pressButton('Save');

    expect(await screen.findByLabelText('Survey, Thu 18 Jun, 09:00')).toBeOnTheScreen();
  });

  it.each([
    ['the plus button', () => pressButton('New event')],
    ['a long press', () => longPressDate(/^Thursday 18 June/)],
  ])('offers Standard to a free user after %s', async (_name, startNewEvent) => {
    await renderApp({ link: 'month', ownedProductIds: [] });

    await startNewEvent();

    expect(screen.getByText('Do more with Standard')).toBeOnTheScreen();
  });
});

describe('Year', () => {
  it('opens at the current week, with its dates, count and titles', async () => {
    await renderApp({ link: 'year', events: [FAIR] });

    expect(screen.getByLabelText('Week 24, 8–14 Jun, 1 event, Fair')).toBeSelected();
    expect(screen.queryByLabelText(/^Week 1,/)).not.toBeOnTheScreen();
  });

  it('opens at week 53 of 2026 on 1 January 2027', async () => {
    const events = [buildTimedEvent('Brunch', '2027-01-01T11:00')];

    await renderApp({ link: 'year', now: '2027-01-01T10:00', events });

    expect(screen.getByLabelText('Week 53, 28 Dec – 3 Jan, 1 event, Brunch')).toBeSelected();
  });

  it('opens the week of the same number when weeks start on Sunday', async () => {
    await renderApp({ link: 'year/2027', settings: { weekStart: 'sun' } });

    await pressButton(/^Week 1,/);

    expect(screen.getByText('Week 1 · 3–9 Jan')).toBeOnTheScreen();
  });

  it('steps to the next year', async () => {
    await renderApp({ link: 'year' });

    await pressButton('Next year');

    expect(getHeading('2027')).toBeOnTheScreen();
  });

  it('returns to the current week with Today', async () => {
    await renderApp({ link: 'year/2024' });

    await pressButton('Today');

    expect(screen.getByLabelText(/^Week 24, 8–14 Jun/)).toBeSelected();
  });

  it('follows the same link again after a step', async () => {
    const { openLink } = await renderApp({ link: 'year/2024' });
    await pressButton('Next year');

    await openLink('year/2024');

    expect(getHeading('2024')).toBeOnTheScreen();
  });

  it('shows the current year for a malformed link', async () => {
    await renderApp({ link: 'year/next' });

    expect(getHeading('2026')).toBeOnTheScreen();
  });
});

describe('shared states', () => {
  it.each(['month', 'year', 'search', 'map'])(
    '%s says that calendar access is off',
    async (link) => {
      await renderApp({ link, deniedPermissions: ['calendar'] });

      expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
    },
  );

  it.each([
    ['month', 'Coming up in June'],
    ['year', '53 weeks · 1 event'],
    ['search', 'Find an event in 2026'],
    ['map', '1 on the map'],
  ])('%s recovers from a failed read', async (link, expectedText) => {
    const { scenario } = await renderApp({ link, events: [FAIR], eventReadMode: 'failing' });
    scenario.eventReadMode = undefined;

    await pressButton('Try again');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['month', 'No events in June'],
    ['year', 'No events in these weeks'],
    ['map', 'No events with places this week'],
  ])('%s omits the events of a hidden calendar', async (link, expectedText) => {
    await renderApp({ link, events: [FAIR], hiddenCalendarIds: [FAIR.calendarId] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
