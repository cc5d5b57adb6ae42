import { screen, within } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { buildAllDayEvent, buildTimedEvent } from '../../../../test/builders/events';
import { renderApp } from '../../../../test/renderApp';
import { setTimeZone } from '../../../../test/timeZone';
import { BLOCK_INSET, MIN_BLOCK_HEIGHT } from '../../../lib/layout/gridGeometry';

const DENTIST = buildTimedEvent('Dentist', '2026-06-12T09:00', { notes: 'Bring the X-rays' });

function getDayRow(date: string) {
  return within(screen.getByTestId(`day-row-${date}`));
}

describe('header', () => {
  it('numbers a week that starts on Sunday by its Thursday', async () => {
    await renderApp({ now: '2027-01-03T10:00', settings: { weekStart: 'sun' } });

    expect(screen.getByText('Week 1 · 3–9 Jan')).toBeOnTheScreen();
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

    const expectedStyle = { height: MIN_BLOCK_HEIGHT - 2 * BLOCK_INSET };
    expect(screen.getByLabelText('Stand-up, Fri 12 Jun, 09:00–09:15')).toHaveStyle(expectedStyle);
    expect(screen.getByLabelText('Deadline, Fri 12 Jun, 12:00')).toHaveStyle(expectedStyle);
  });

  it('marks an event outside the visible hours with an arrow', async () => {
    await renderGrid({ events: [DENTIST], settings: { hourFrom: 12, hourTo: 20 } });

    expect(screen.getByText('↑ 09:00 Dentist')).toBeOnTheScreen();
  });

  it('opens an event from the list behind a "+n"', async () => {
    const earlierEvents = ['A', 'B'].map((title) => buildTimedEvent(title, '2026-06-12T08:30'));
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
