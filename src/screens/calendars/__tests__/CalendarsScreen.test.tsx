import { screen, within } from '@testing-library/react-native';
import { SAMPLE_CALENDARS } from '../../../../dev/sampleData/calendar';
import { openTab, pressButton, pressByRole, selectOption } from '../../../../test/actions';
import { buildTimedEvent } from '../../../../test/builders/events';
import { renderApp } from '../../../../test/renderApp';

it('groups the calendars by account', async () => {
  await renderApp({ link: 'calendars' });

  for (const name of ['Studio', 'Personal', 'Subscribed']) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

it.each([
  [{ isWritable: false }, 'Read-only'],
  [{ isHiddenBySystem: true }, /your phone’s calendar app/],
])('marks a calendar with %j', async (properties, expectedText) => {
  await renderApp({ link: 'calendars', calendars: [{ ...SAMPLE_CALENDARS[0], ...properties }] });

  expect(within(screen.getByRole('switch')).getByText(expectedText)).toBeOnTheScreen();
});

it('shows the events of a calendar that is turned on again', async () => {
  const events = [buildTimedEvent('Survey', '2026-06-10T14:00')];
  await renderApp({ link: 'calendars', events, hiddenCalendarIds: ['work'] });

  await pressByRole('switch', 'Work');
  await openTab('Week');

  expect(screen.getByRole('button', { name: /Survey/ })).toBeOnTheScreen();
});

it('keeps a calendar hidden after a restart', async () => {
  const { restartApp } = await renderApp({ link: 'calendars' });

  await pressByRole('switch', 'Home');
  await restartApp();

  expect(screen.getByRole('switch', { checked: false })).toHaveAccessibleName('Home');
});

it('starts a new event in the chosen default calendar after a restart', async () => {
  const { restartApp } = await renderApp({ link: 'calendars' });

  await selectOption('New events', 'Family');
  await restartApp();
  await openTab('Week');
  await pressButton('New event');

  expect(screen.getByRole('button', { name: 'Calendar, Family' })).toBeOnTheScreen();
});

it('keeps the default calendar for to-dos after a restart', async () => {
  const { restartApp } = await renderApp({ link: 'calendars' });

  await selectOption('New to-dos', 'Home');
  await restartApp();

  expect(screen.getByRole('button', { name: 'New to-dos, Home' })).toBeOnTheScreen();
});
