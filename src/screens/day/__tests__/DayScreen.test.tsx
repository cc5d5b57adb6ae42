import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { buildAllDayEvent, buildTimedEvent } from '../../../../test/builders/events';
import { swipePager } from '../../../../test/pager';
import { renderApp } from '../../../../test/renderApp';

const FRIDAY_LINK = 'day/2026-06-12';
const DENTIST = buildTimedEvent('Dentist', '2026-06-12T09:00', { location: 'Mill Lane' });

it('opens from a date on the Week with the times and locations of its events', async () => {
  await renderApp({ events: [DENTIST] });

  await pressButton('Friday 12 June');

  expect(screen.getByTestId('grid-event')).toHaveTextContent('Dentist09:00–10:00 · Mill Lane');
});

it('shows a long event in the all-day row', async () => {
  await renderApp({
    link: FRIDAY_LINK,
    events: [buildAllDayEvent('Tour', '2026-06-05', { dayCount: 16 })],
  });

  expect(screen.getByTestId('all-day-row')).toHaveTextContent('Tour· 8/16');
});

it('leaves an event that ends at midnight behind on a swipe to the next day', async () => {
  const events = [
    buildTimedEvent('Concert', '2026-06-12T22:00', { durationMinutes: 120 }),
    buildTimedEvent('Night bus', '2026-06-13T00:00', { durationMinutes: 30 }),
  ];
  await renderApp({ link: FRIDAY_LINK, events });

  await swipePager('day', 'next');

  expect(screen.getByTestId('grid-event')).toHaveTextContent(/^Night bus/);
});

it('selects a day in the week strip', async () => {
  await renderApp({ link: FRIDAY_LINK });

  await pressButton('Monday 8 June');

  expect(screen.getByText('Monday 8')).toBeOnTheScreen();
});

it('keeps the weekday when the week strip is swiped', async () => {
  await renderApp({ link: FRIDAY_LINK });

  await swipePager('week', 'next');

  expect(screen.getByText('Friday 19')).toBeOnTheScreen();
});

it('numbers the week by its Thursday when weeks start on Sunday', async () => {
  await renderApp({ link: 'day/2027-01-03', settings: { weekStart: 'sun' } });

  expect(screen.getByText('January 2027 · Week 1')).toBeOnTheScreen();
});

it('opens the same link a second time', async () => {
  const app = await renderApp({ link: FRIDAY_LINK });
  await pressButton('Today');

  await app.openLink(FRIDAY_LINK);

  expect(screen.getByText('Friday 12')).toBeOnTheScreen();
});

it('opens today for a malformed date', async () => {
  await renderApp({ link: 'day/tomorrow' });

  expect(screen.getByText('Wednesday 10')).toBeOnTheScreen();
});

it('is empty when its only event is in a hidden calendar', async () => {
  await renderApp({ link: FRIDAY_LINK, events: [DENTIST], hiddenCalendarIds: ['work'] });

  expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
});

it.each([
  ['Calendar access is off', { deniedPermissions: ['calendar'] }],
  ['Couldn’t load your events', { eventReadMode: 'failing' }],
])('says "%s" instead of showing an empty day', async (message, scenario) => {
  await renderApp({ link: FRIDAY_LINK, ...scenario });

  expect(screen.getByText(message)).toBeOnTheScreen();
});
