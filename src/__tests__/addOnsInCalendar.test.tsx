import { screen, within } from '@testing-library/react-native';
import { pressButton } from '../../test/actions';
import { buildAllDayEvent } from '../../test/builders/events';
import { buildOrganizerScenario } from '../../test/builders/organizer';
import { buildTodo } from '../../test/builders/todos';
import { renderApp } from '../../test/renderApp';

const TODAY = '2026-06-10';
const DAY_LINK = `day/${TODAY}`;

function renderOrganizer(options = {}) {
  return renderApp({ ...buildOrganizerScenario(TODAY), ...options });
}

describe('combinations of add-ons', () => {
  const WEEK_LABELS = {
    birthdays: /^Maya Lindqvist turns 34/,
    todos: /^Send quote/,
    callLog: /^1 call/,
    carManager: /12 km driven$/,
  };
  const DAY_LABELS = {
    ...WEEK_LABELS,
    callLog: /^Jonas Weber/,
    carManager: /^(Home → Mill Lane|Refuel|Parking)/,
  };
  const ADD_ON_IDS = Object.keys(WEEK_LABELS);

  function listSubsets(items: string[]): string[][] {
    if (items.length === 0) return [[]];
    return listSubsets(items.slice(1)).flatMap((subset) => [subset, [items[0], ...subset]]);
  }

  function listShownAddOnIds(labels) {
    return ADD_ON_IDS.filter((id) => screen.queryAllByLabelText(labels[id]).length > 0);
  }

  describe.each([
    ['Week', 'week', WEEK_LABELS],
    ['Day', DAY_LINK, DAY_LABELS],
  ])('%s', (_name, link, labels) => {
    it.each(listSubsets(ADD_ON_IDS).map((subset) => [subset]))(
      'shows the events and the data of exactly %j',
      async (ownedProductIds) => {
        await renderOrganizer({ link, ownedProductIds });

        expect(screen.getByText('Dentist')).toBeOnTheScreen();
        expect(listShownAddOnIds(labels)).toEqual(ownedProductIds);
      },
    );
  });
});

it('draws the week’s events while contacts, to-dos and logs are still loading', async () => {
  await renderOrganizer({
    beforeRender: async (services) => {
      const executeSql = await services.openSqlExecutor();
      const pendingRead = new Promise(() => undefined);
      services.contacts.listContacts = () => pendingRead;
      services.openSqlExecutor = async () => (statement, parameters) =>
        statement.startsWith('select') ? pendingRead : executeSql(statement, parameters);
    },
  });

  expect(screen.getByTestId(`day-row-${TODAY}`)).toHaveTextContent('Wed1011:00Dentist');
});

describe('birthdays', () => {
  const DUPLICATED_BIRTHDAY = {
    now: '2026-05-04T10:40',
    contacts: [
      { id: 'home', displayName: 'Astrid Holm', birthday: { year: 1980, month: 5, day: 4 } },
      { id: 'work', displayName: 'Astrid Holm', birthday: { month: 5, day: 4 } },
    ],
    calendars: [
      {
        id: 'system',
        title: 'Birthdays',
        color: '#8295AF',
        isWritable: false,
        isBirthdayCalendar: true,
      },
    ],
    events: [buildAllDayEvent('Astrid Holm’s Birthday', '2026-05-04', { calendarId: 'system' })],
  };

  describe.each([
    ['the portrait Week', {}, 'Astrid turns 46'],
    ['the landscape Week', { orientation: 'landscape' }, 'Astrid · 46'],
    ['Day', { link: 'day/2026-05-04' }, 'Astrid turns 46'],
    ['Month', { link: 'month' }, 'Astrid Holm'],
  ])('in %s', (_name, options, expectedText) => {
    it('shows a person in two accounts and the system’s calendar once', async () => {
      await renderApp({ ...DUPLICATED_BIRTHDAY, ...options });

      expect(screen.getByText(/Astrid/)).toHaveTextContent(expectedText);
    });

    it('opens the contact page', async () => {
      await renderApp({ ...DUPLICATED_BIRTHDAY, ...options });

      await pressButton('Astrid Holm turns 46, Mon 4 May');

      expect(screen.getByText('Turns 46 today')).toBeOnTheScreen();
    });

    it('does not call a period with only a birthday empty', async () => {
      await renderApp({ ...DUPLICATED_BIRTHDAY, ...options, events: [] });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(screen.queryByText('Add first event')).toBeNull();
    });
  });

  it('counts a birthday once in its Month cell', async () => {
    await renderApp({ ...DUPLICATED_BIRTHDAY, link: 'month' });

    expect(screen.getByLabelText('Monday 4 May, today, 0 events, 1 birthday')).toBeOnTheScreen();
  });

  it('keeps the system’s birthday event without the add-on', async () => {
    await renderApp({ ...DUPLICATED_BIRTHDAY, ownedProductIds: [] });

    expect(screen.getByText(/Astrid/)).toHaveTextContent('Astrid Holm’s Birthday');
  });
});

describe('to-dos in Day', () => {
  it('shows those that are due that day, with their state and time', async () => {
    const todos = [
      buildTodo({ title: 'Send quote', due: new Date(`${TODAY}T16:00`).getTime() }),
      buildTodo({ title: 'Pay invoice', due: TODAY, completed: true, completedAt: 0 }),
      buildTodo({ title: 'Book tyres', due: '2026-06-11' }),
      buildTodo({ title: 'Renew passport' }),
    ];
    await renderApp({ link: DAY_LINK, todos });

    const chips = within(screen.getByTestId('all-day-row')).getAllByRole('button');

    expect(chips.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Send quote, to-do, 16:00',
      'Pay invoice, completed to-do',
    ]);
  });

  it('opens one in the editor', async () => {
    await renderOrganizer({ link: DAY_LINK });

    await pressButton('Send quote, to-do');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Send quote');
  });
});
