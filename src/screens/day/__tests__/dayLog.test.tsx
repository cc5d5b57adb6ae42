import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../../../../test/actions';
import { buildOrganizerScenario } from '../../../../test/builders/organizer';
import { swipePager } from '../../../../test/pager';
import { renderApp } from '../../../../test/renderApp';
import { toInstant } from '../../../lib/dates/calendarDate';

function renderDay(options = {}) {
  return renderApp({ ...buildOrganizerScenario('2026-06-10'), link: 'day/2026-06-10', ...options });
}

describe('entries', () => {
  it.each(['portrait', 'landscape'])('are in order of time in %s', async (orientation) => {
    await renderDay({ orientation });

    expect(screen.getByTestId('day-log')).toHaveTextContent(
      /Home → Mill Lane12 km.*Parking.*Jonas Weber12 min.*Refuel · 40\.0 L/,
    );
  });

  it.each([
    ['Jonas Weber', 'Wants oak'],
    ['Home → Mill Lane', 'Mill Lane'],
    ['Refuel', 'Harbour Fuels'],
    ['Parking', 'Level 2'],
  ])('open the editor of "%s"', async (title, expectedValue) => {
    await renderDay();

    await pressButton(new RegExp(`^${title}`));

    expect(screen.getByDisplayValue(expectedValue)).toBeOnTheScreen();
  });

  it('show a saved change', async () => {
    await renderDay();
    await pressButton(/^Home → Mill Lane/);

    await enterText('End', '10030');
    await pressButton('Save');

    expect(screen.getByLabelText('Home → Mill Lane, 30 km, 10:30')).toBeOnTheScreen();
  });

  it('are reached from the totals of the week’s row', async () => {
    await renderDay({ link: 'week', settings: { unit: 'mi' } });

    await pressButton('1 call, 7.5 mi driven');

    expect(screen.getByText('Home → Mill Lane')).toBeOnTheScreen();
  });

  it('are shown while calendar access is off', async () => {
    await renderDay({ deniedPermissions: ['calendar'] });

    expect(screen.getByText('Jonas Weber')).toBeOnTheScreen();
  });
});

describe('a day without entries', () => {
  it('has no log in portrait', async () => {
    await renderDay();

    await swipePager('day', 'next');

    expect(screen.queryByText('Logged this day')).toBeNull();
  });

  it('says so in landscape', async () => {
    await renderDay({ orientation: 'landscape' });

    await swipePager('day', 'next');

    expect(screen.getByText('Nothing logged')).toBeOnTheScreen();
  });

  it('is not called empty after a failed read', async () => {
    await renderDay({ orientation: 'landscape', failingSqlPattern: 'from "trips"' });

    await swipePager('day', 'next');

    expect(screen.queryByText('Nothing logged')).toBeNull();
  });
});

describe.each([
  ['contacts', { isContactsReadFailing: true }, 'birthdays', 'Maya turns 34'],
  ['to-dos', { failingSqlPattern: 'from "todos"' }, 'to-dos', 'Send quote'],
  ['calls', { failingSqlPattern: 'from "calls"' }, 'logs', 'Jonas Weber'],
  ['trips', { failingSqlPattern: 'from "trips"' }, 'logs', 'Home → Mill Lane'],
])('a failed read of %s', (_name, failure, sourceName, expectedText) => {
  it('is reported above the events', async () => {
    await renderDay(failure);

    expect(screen.getByText(`Couldn’t load your ${sourceName}`)).toBeOnTheScreen();
    expect(screen.getByText('Dentist')).toBeOnTheScreen();
  });

  it('recovers with "Try again"', async () => {
    const { scenario } = await renderDay(failure);
    scenario.isContactsReadFailing = false;
    scenario.failingSqlPattern = undefined;

    await pressButton('Try again');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the queries of one week', () => {
  function listWeekStatements({ executeSql }) {
    return executeSql.mock.calls.filter(
      ([statement, [start]]) =>
        statement.startsWith('select') &&
        start >= toInstant('2026-06-08') &&
        start < toInstant('2026-06-15'),
    );
  }

  function listQueriedTables(app) {
    return listWeekStatements(app)
      .map(([statement]) => /from "(\w+)"/.exec(statement)[1])
      .sort();
  }

  it('are one for calls and one for trips in Week', async () => {
    const app = await renderDay({ link: 'week' });

    expect(listQueriedTables(app)).toEqual(['calls', 'trips']);
  });

  it('are one for each kind after Week and two of its days', async () => {
    const app = await renderDay({ link: 'week' });

    await pressButton('Wednesday 10 June, today');
    await swipePager('day', 'next');

    expect(listQueriedTables(app)).toEqual(['calls', 'costs', 'refuels', 'trips']);
  });

  it('are none without the add-ons', async () => {
    const app = await renderDay({ ownedProductIds: [] });

    expect(listQueriedTables(app)).toEqual([]);
  });

  it('each search a range of a date index', async () => {
    const app = await renderDay();

    const plans = await Promise.all(
      listWeekStatements(app).map(([statement, parameters]) =>
        app.executeSql(`EXPLAIN QUERY PLAN ${statement}`, parameters),
      ),
    );

    const indexNames = plans.map(
      (plan) => /INDEX (\w+) \(\w+>\? AND \w+<\?\)/.exec(plan.join())?.[1],
    );
    expect(indexNames.sort()).toEqual(['calls_at', 'costs_date', 'refuels_date', 'trips_date']);
  });
});
