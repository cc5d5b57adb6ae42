import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { flushUpdates, pressButton } from '../../../../test/actions';
import { buildAllDayEvent, buildTimedEvent } from '../../../../test/builders/events';
import { fireSwipe, swipePager } from '../../../../test/pager';
import { renderApp } from '../../../../test/renderApp';
import { setTimeZone } from '../../../../test/timeZone';
import { EVENT_LISTS_KEY } from '../../../hooks/events/eventQueries';
import { DATABASE_QUERY_KEY } from '../../../hooks/queryClient';

const CURRENT_WEEK = 'Week 24 · 8–14 Jun';
const DENTIST = buildTimedEvent('Dentist', '2026-06-12T09:00', { notes: 'Bring the X-rays' });
const HANDOVER = buildTimedEvent('Handover', '2026-06-16T14:00');

function getDayRow(date: string) {
  return within(screen.getByTestId(`day-row-${date}`));
}

function spyOnEventReads(services) {
  jest.spyOn(services.calendar, 'listEvents');
}

describe('header', () => {
  it('numbers a week that starts on Sunday by its Thursday', async () => {
    await renderApp({ now: '2027-01-03T10:00', settings: { weekStart: 'sun' } });

    expect(screen.getByText('Week 1 · 3–9 Jan')).toBeOnTheScreen();
  });

  it('returns to the current week with Today', async () => {
    await renderApp({ link: 'week/2031-02-03' });

    await pressButton('Today');

    expect(screen.getByLabelText('Wednesday 10 June, today')).toBeOnTheScreen();
  });

  it('jumps to a date in another year', async () => {
    await renderApp();

    await pressButton(/^June 2026/);
    await pressButton(/choose a month and year/);
    await pressButton('Next year');
    await pressButton('March 2027');
    await pressButton('Wednesday, 17 March 2027');

    expect(screen.getByText('Week 11 · 15–21 Mar')).toBeOnTheScreen();
  });
});

describe('links', () => {
  it('opens the same link a second time', async () => {
    const app = await renderApp({ link: 'week/2026-03-04' });
    await swipePager('week', 'next');

    await app.openLink('week/2026-03-04');

    expect(screen.getByText('Week 10 · 2–8 Mar')).toBeOnTheScreen();
  });

  it('opens the current week for a malformed date', async () => {
    const app = await renderApp({ link: 'week/2026-03-04' });

    await app.openLink('week/2026-02-30');

    expect(screen.getByText(CURRENT_WEEK)).toBeOnTheScreen();
  });
});

describe('portrait', () => {
  it('lists all-day events first, then timed ones by start', async () => {
    const lunch = buildTimedEvent('Lunch', '2026-06-12T12:30');
    await renderApp({ events: [lunch, DENTIST, buildAllDayEvent('Fair', '2026-06-12')] });

    expect(screen.getByTestId('day-row-2026-06-12')).toHaveTextContent(
      /Fair09:00Dentist12:30Lunch$/,
    );
  });

  it.each(['Australia/Brisbane', 'America/Los_Angeles'])(
    'shows an all-day event on its date only in %s',
    async (timeZone) => {
      setTimeZone(timeZone);
      await renderApp({ events: [buildAllDayEvent('Fair', '2026-06-12')] });

      expect(screen.getByTestId('day-row-2026-06-12')).toContainElement(screen.getByText('Fair'));
    },
  );

  it('counts the days of a long event on all seven rows', async () => {
    await renderApp({ events: [buildAllDayEvent('Tour', '2026-06-05', { dayCount: 16 })] });

    expect(screen.getAllByText('Tour')).toHaveLength(7);
    expect(getDayRow('2026-06-08').getByText('· 4/16')).toBeOnTheScreen();
  });

  it('gives the end of an overnight event on its second day', async () => {
    await renderApp({
      events: [buildTimedEvent('Ferry', '2026-06-12T22:00', { durationMinutes: 480 })],
    });

    expect(getDayRow('2026-06-13').getByText('until 06:00')).toBeOnTheScreen();
  });

  it('opens a pressed event', async () => {
    await renderApp({ events: [DENTIST] });

    await pressButton(/^Dentist/);

    expect(screen.getByText('Bring the X-rays')).toBeOnTheScreen();
  });
});

describe('landscape', () => {
  const renderGrid = (options = {}) => renderApp({ orientation: 'landscape', ...options });

  it('keeps a swiped-to week on rotation', async () => {
    const app = await renderApp({ events: [DENTIST, HANDOVER] });
    await swipePager('week', 'next');

    await app.rotateTo('landscape');

    expect(screen.getByTestId('grid-event')).toHaveTextContent(/^Handover/);
  });

  it('draws a timed event of several days as one bar', async () => {
    await renderGrid({
      events: [buildTimedEvent('Tour', '2026-06-05T09:00', { durationMinutes: 15 * 1440 })],
    });

    expect(screen.getByLabelText(/^Tour/)).toHaveStyle({ left: '0%', width: '100%' });
  });

  it('expands the all-day strip', async () => {
    await renderGrid({
      events: ['Fair', 'Inset day', 'Recycling'].map((title) =>
        buildAllDayEvent(title, '2026-06-12'),
      ),
    });

    await pressButton('Show 2 more');

    expect(screen.getByTestId('all-day-strip')).toHaveTextContent('FairInset dayRecycling');
  });

  it('labels short events with their true times', async () => {
    await renderGrid({
      events: [
        buildTimedEvent('Stand-up', '2026-06-12T09:00', { durationMinutes: 15 }),
        buildTimedEvent('Deadline', '2026-06-12T12:00', { durationMinutes: 0 }),
      ],
    });

    expect(screen.getByLabelText('Stand-up, Fri 12 Jun, 09:00–09:15')).toHaveStyle({ height: 24 });
    expect(screen.getByLabelText('Deadline, Fri 12 Jun, 12:00')).toHaveStyle({ height: 24 });
  });

  it('marks an event outside the visible hours with an arrow', async () => {
    await renderGrid({ events: [DENTIST], settings: { hourFrom: 12, hourTo: 20 } });

    expect(screen.getByText('↑ 09:00 Dentist')).toBeOnTheScreen();
  });

  it('opens an event from the list behind a "+n"', async () => {
    const earlierEvents = ['A', 'B', 'C'].map((title) =>
      buildTimedEvent(title, '2026-06-12T08:30'),
    );
    await renderGrid({ events: [...earlierEvents, DENTIST] });

    await pressButton('2 more events');
    await pressButton('Dentist');

    expect(screen.getByText('Bring the X-rays')).toBeOnTheScreen();
  });

  it('moves the now line with the clock', async () => {
    const app = await renderGrid();

    app.setNow('2026-06-10T15:00');
    await app.enterForeground();

    expect(screen.getByTestId('now-line')).toHaveStyle({ top: 15 * 48 });
  });
});

describe('paging', () => {
  it('reads no other week until the first has loaded', async () => {
    const { services } = await renderApp({
      eventReadMode: 'pending',
      beforeRender: spyOnEventReads,
    });

    expect(services.calendar.listEvents.mock.calls).toEqual([
      [{ start: '2026-06-08', end: '2026-06-15' }],
    ]);
  });

  it('draws the first week after one events call', async () => {
    await renderApp({
      events: [DENTIST],
      beforeRender: ({ calendar }) => {
        calendar.listEvents = jest
          .fn(() => new Promise(() => undefined))
          .mockImplementationOnce(calendar.listEvents);
      },
    });

    expect(screen.getByText('Dentist')).toBeOnTheScreen();
  });

  it.each([
    ['next', 'Handover'],
    ['previous', 'Survey'],
  ] as const)('draws the %s week without waiting for a read', async (direction, title) => {
    const app = await renderApp({
      events: [HANDOVER, buildTimedEvent('Survey', '2026-06-02T14:00')],
    });
    app.scenario.eventReadMode = 'pending';

    await swipePager('week', direction);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it.each(['portrait', 'landscape'] as const)(
    'does not render a mounted page again in %s',
    async (orientation) => {
      await renderApp({ orientation, events: [HANDOVER] });
      const { props } = screen.getByText('Handover', { includeHiddenElements: true });

      await swipePager('week', 'next');

      expect(screen.getByText('Handover').props).toBe(props);
    },
  );

  it('changes the week with a screen reader', async () => {
    await renderApp();

    await flushUpdates(() =>
      fireEvent(screen.getByLabelText('Shown week'), 'accessibilityAction', {
        nativeEvent: { actionName: 'decrement' },
      }),
    );

    expect(screen.getByText('Week 23 · 1–7 Jun')).toBeOnTheScreen();
  });

  it('ignores an offset that no swipe can reach', async () => {
    await renderApp();
    await swipePager('week', 'next');

    await flushUpdates(() =>
      fireEvent.scroll(screen.getByTestId('week-pager'), {
        nativeEvent: { contentOffset: { x: 0, y: 0 } },
      }),
    );

    expect(screen.getByText('Week 25 · 15–21 Jun')).toBeOnTheScreen();
  });

  it('bounds the mounted pages and the cached weeks after 200 swipes', async () => {
    await renderApp({ ownedProductIds: ['callLog', 'carManager'] });
    const pager = screen.getByTestId('week-pager');

    for (let swipeCount = 0; swipeCount < 200; swipeCount += 1)
      await act(async () => fireSwipe(pager, 'next'));
    await flushUpdates();

    const queryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
    expect(screen.getByTestId('day-row-2030-04-08')).toBeOnTheScreen();
    expect(screen.getAllByTestId(/^day-row/, { includeHiddenElements: true })).toHaveLength(21);
    expect(queryClient.getQueriesData({ queryKey: EVENT_LISTS_KEY }).length).toBeLessThanOrEqual(
      11,
    );
    await waitFor(() =>
      expect(queryClient.getQueriesData({ queryKey: [DATABASE_QUERY_KEY] })).toHaveLength(6),
    );
  });
});

describe('states', () => {
  it('shows a skeleton while the events load', async () => {
    await renderApp({ eventReadMode: 'pending' });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('shows the week once permission is granted', async () => {
    await renderApp({ events: [DENTIST], undeterminedPermissions: ['calendar'] });

    await pressButton('Continue');

    expect(screen.getByText('Dentist')).toBeOnTheScreen();
  });

  it.each([
    ['Calendar access is off', 'Open Settings', { deniedPermissions: ['calendar'] }],
    ['No calendars on this phone', 'Check again', { calendars: [] }],
    [
      'All calendars are hidden',
      'Choose calendars',
      {
        calendars: [{ id: 'work', title: 'Work', color: '#4F9DF5', isWritable: true }],
        hiddenCalendarIds: ['work'],
      },
    ],
    ['No events this week', 'Add first event', {}],
  ])('says "%s" and offers "%s"', async (message, actionLabel, scenario) => {
    await renderApp(scenario);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(actionLabel)).toBeOnTheScreen();
  });

  it('recovers from a failed read', async () => {
    const app = await renderApp({ events: [DENTIST], eventReadMode: 'failing' });
    app.scenario.eventReadMode = undefined;

    await pressButton('Try again');

    expect(screen.getByText('Dentist')).toBeOnTheScreen();
  });
});
