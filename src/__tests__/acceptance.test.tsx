import { screen, waitFor, within } from '@testing-library/react-native';
import {
  answerDialog,
  enterText,
  openTab,
  pressButton,
  pressByRole,
  selectOption,
} from '../../test/actions';
import { buildAllDayEvent, buildTimedEvent } from '../../test/builders/events';
import { buildDailyRefuels, buildVehicle } from '../../test/builders/vehicles';
import { listSavedEvents } from '../../test/eventActions';
import { renderApp } from '../../test/renderApp';
import { trips } from '../db/schema/vehicles';

const DENTIST = buildTimedEvent('Dentist', '2026-06-12T09:00', { calendarId: 'home' });

it('Free user cannot edit', async () => {
  const { services } = await renderApp({ ownedProductIds: [], events: [DENTIST] });
  const expectedEvents = await listSavedEvents(services);

  await pressButton(/Dentist/);
  await pressButton('Edit');

  expect(screen.getByTestId('upgrade-sheet')).toHaveTextContent(/Edit with Standard.*Buy Standard/);
  expect(await listSavedEvents(services)).toEqual(expectedEvents);
});

it('Orientation switch', async () => {
  const app = await renderApp({ events: [DENTIST, buildAllDayEvent('Trade fair', '2026-06-09')] });

  await app.rotateTo('landscape');

  expect(within(screen.getByTestId('hour-grid')).getByText(/Dentist/)).toBeOnTheScreen();
  expect(screen.getByTestId('all-day-strip')).toHaveTextContent('Trade fair');
});

it('Calendar filter', async () => {
  await renderApp({
    link: 'calendars',
    events: [DENTIST, buildTimedEvent('Dental surgery refit', '2026-06-11T14:00')],
  });

  await pressByRole('switch', 'Home');

  await openTab('Week');
  expect(screen.getByText(/Dental surgery refit/)).toBeOnTheScreen();
  expect(screen.queryByText(/Dentist/)).toBeNull();

  await pressButton(/^Search/);
  await enterText('Search events', 'dent');
  expect(await screen.findByText('1 match in 2026')).toBeOnTheScreen();
  expect(screen.queryByText('Dentist')).toBeNull();
});

it('Birthday age', async () => {
  await renderApp({
    now: '2025-01-15T10:00',
    ownedProductIds: ['birthdays'],
    contacts: [
      { id: 'astrid', displayName: 'Astrid Holm', birthday: { year: 1920, month: 3, day: 5 } },
    ],
  });

  await openTab('Birthdays');

  expect(screen.getByRole('heading', { name: 'March' })).toBeOnTheScreen();
  expect(within(screen.getByLabelText(/^Astrid Holm, /)).getByText('105')).toBeOnTheScreen();
});

it('To-do with contact', async () => {
  await renderApp({
    link: 'todos',
    ownedProductIds: ['todos'],
    contacts: [{ id: 'jonas', displayName: 'Jonas Weber' }],
  });

  await pressButton('Add first to-do');
  await enterText('Title', 'Send quote');
  await selectOption('Calendar', 'Work');
  await pressButton('Choose from contacts');
  await answerDialog('Jonas Weber');
  await pressButton('Save');

  await pressButton('Work');
  expect(screen.getByTestId('todo-list')).toHaveTextContent(/Send quote.*Jonas Weber/);

  await openTab('Week');
  expect(screen.getByTestId('todo-panel')).toHaveTextContent(/Send quote.*Jonas Weber/);
});

it('Call log entry', async () => {
  await renderApp({ link: 'calls', ownedProductIds: ['callLog'] });

  await pressButton('Add first call');
  await enterText('Contact', 'Jonas Weber');
  await pressByRole('radio', 'Outgoing');
  await enterText('Duration', '12');
  await pressButton('Save');
  // The list is empty first, so the row below is a result of the debounced search.
  await enterText('Search calls', 'nobody');
  await waitFor(() => expect(screen.queryAllByText('Jonas Weber').length).toBe(0));
  await enterText('Search calls', 'jonas');

  expect(await screen.findByRole('button', { name: /^Jonas Weber/ })).toHaveTextContent(/12 min/);
});

it('Trip validation', async () => {
  const { database } = await renderApp({
    link: 'vehicles',
    ownedProductIds: ['carManager'],
    vehicles: [buildVehicle()],
  });

  await pressButton(/^Golf/);
  await pressButton('Add first trip');
  await enterText('From', 'Home');
  await enterText('To', 'Studio');
  await enterText('Start', '5000');
  await enterText('End', '4900');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'End can’t be lower than the start, 5,000 km.',
  );
  expect(await database.orm.$count(trips)).toBe(0);
});

it('Consumption', async () => {
  await renderApp({
    link: 'vehicles',
    vehicles: [buildVehicle()],
    refuels: buildDailyRefuels({ odometer: 10_000 }, { odometer: 10_500, litres: 35 }),
  });

  await pressButton(/^Golf/);

  expect(screen.getByLabelText('7.0 L/100 km')).toBeOnTheScreen();
});

it('Search by year', async () => {
  await renderApp({
    link: 'search',
    now: '2025-06-10T10:00',
    ownedProductIds: ['standard'],
    events: [
      buildTimedEvent('Dentist', '2024-03-12T09:00', { id: 'first' }),
      buildTimedEvent('Dentist', '2025-09-02T09:00', { id: 'second' }),
    ],
  });

  await selectOption('Year', '2024');
  await enterText('Search events', 'dent');

  expect(await screen.findByRole('button', { name: /^Dentist/ })).toHaveTextContent(/12 Mar 2024/);
});

it('Restore purchases', async () => {
  const app = await renderApp({
    link: 'store',
    ownedProductIds: [],
    restorableProductIds: ['standard'],
    events: [DENTIST],
  });

  await pressButton('Restore purchases');

  await app.openLink('search');
  expect(screen.getByLabelText('Search events')).toBeOnTheScreen();

  await app.openLink('map');
  expect(screen.getByText('No events with places this week')).toBeOnTheScreen();

  await openTab('Week');
  await pressButton(/Dentist/);
  await pressButton('Edit');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
});

it('Contacts denied', async () => {
  const { services } = await renderApp({ deniedPermissions: ['contacts'] });

  await openTab('Birthdays');
  await pressButton('Open Settings');

  expect(screen.getByText('Contacts access is off')).toBeOnTheScreen();
  expect(services.links.openedUrls).toEqual(['app-settings:']);
});
