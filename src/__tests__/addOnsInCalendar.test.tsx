import { screen, within } from '@testing-library/react-native';
import { flushUpdates, pressButton } from '../../test/actions';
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

  function listSubsets(items) {
    if (items.length === 0) return [[]];
    return listSubsets(items.slice(1)).flatMap((subset) => [subset, [items[0], ...subset]]);
  }

  function listShownAddOnIds(labels) {
    return ADD_ON_IDS.filter((id) => screen.queryAllByLabelText(labels[id]).length > 0);
  }

  it.each([
    ['Week', 'week', WEEK_LABELS],
    ['Day', DAY_LINK, DAY_LABELS],
  ])('%s shows the events and exactly the owned add-ons', async (_name, link, labels) => {
    const { services } = await renderOrganizer({ link, ownedProductIds: [] });

    for (const ownedIds of listSubsets(ADD_ON_IDS)) {
      await flushUpdates(() => services.billing.setOwnedProductIds(ownedIds));

      expect(screen.getByText('Dentist')).toBeOnTheScreen();
      expect(listShownAddOnIds(labels)).toEqual(ownedIds);
    }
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

  it.each([
    ['the portrait Week', {}, 'Astrid turns 46'],
    ['the landscape Week', { orientation: 'landscape' }, 'Astrid · 46'],
    ['Day', { link: 'day/2026-05-04' }, 'Astrid turns 46'],
    ['Month', { link: 'month' }, 'Astrid Holm'],
  ])(
    '%s shows a person in two accounts and the system’s calendar once',
    async (_name, options, expectedText) => {
      await renderApp({ ...DUPLICATED_BIRTHDAY, ...options });

      expect(screen.getByText(/Astrid/)).toHaveTextContent(expectedText);
    },
  );

  // Day and both layouts of Week share their chips and their empty notice.
  describe.each(['week', 'month'])('in %s', (link) => {
    it('opens the contact page', async () => {
      await renderApp({ ...DUPLICATED_BIRTHDAY, link });

      await pressButton('Astrid Holm turns 46, Mon 4 May');

      expect(screen.getByText('Turns 46 today')).toBeOnTheScreen();
    });

    it('does not call a period with only a birthday empty', async () => {
      await renderApp({ ...DUPLICATED_BIRTHDAY, link, events: [] });

      expect(screen.getByText(/Astrid/)).toBeOnTheScreen();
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
