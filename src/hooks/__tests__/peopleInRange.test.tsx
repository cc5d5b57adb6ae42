import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/createFakeServices';
import { flushUpdates } from '../../../test/actions';
import { buildCall } from '../../../test/builders/calls';
import { createTestExecutor } from '../../../test/database';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { getTimeZone } from '../../../test/timeZone';
import { openDatabase } from '../../db/database';
import { getWeekRange } from '../../lib/dates/ranges';
import { ServicesContext } from '../../services/services';
import { createStores, StoresContext } from '../../store/stores';
import { useBirthdaysInRange, useRemoveDuplicateBirthdays } from '../birthdays';
import { useCallsInRange } from '../calls';
import { DatabaseContext } from '../database';
import { createQueryClient } from '../queryClient';

const SCENARIO = {
  calls: [buildCall({ at: '2026-06-10T08:12' }), buildCall({ at: '2026-06-15T08:12' })],
  contacts: [
    { id: 'maya', displayName: 'Maya', birthday: { month: 6, day: 10, year: 1992 } },
    { id: 'tunde', displayName: 'Tunde', birthday: { month: 6, day: 15 } },
  ],
};

async function renderForWeek(useRecords, overrides = {}) {
  const executeSql = await createTestExecutor();
  const clock = { getNow: () => Date.parse('2026-06-10T10:40'), getTimeZone };
  const host = { executeSql, clock, storage: createMemoryStorage() };
  const services = await createFakeServices({ ...SCENARIO, ...overrides }, host);
  const stores = await createStores(services);
  const database = await openDatabase(executeSql);
  const queryClient = createQueryClient();

  function Providers({ children }) {
    return (
      <ServicesContext value={services}>
        <StoresContext value={stores}>
          <DatabaseContext value={database}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
          </DatabaseContext>
        </StoresContext>
      </ServicesContext>
    );
  }

  const view = renderHook(() => useRecords(getWeekRange('2026-06-10', 'mon')), {
    wrapper: Providers,
  });
  await flushUpdates();
  return { ...view, services };
}

function useLoadedCalls(range) {
  return useCallsInRange(range).data;
}

describe.each([
  ['useBirthdaysInRange', useBirthdaysInRange, { date: '2026-06-10', age: 34 }],
  ['useCallsInRange', useLoadedCalls, SCENARIO.calls[0]],
])('%s', (_name, useRecords, expectedRecord) => {
  it('returns the records of the range', async () => {
    const { result } = await renderForWeek(useRecords);

    expect(result.current).toMatchObject([expectedRecord]);
  });

  it('returns the same array for an equal range', async () => {
    const { result, rerender } = await renderForWeek(useRecords);
    const firstResult = result.current;

    rerender({});

    expect(result.current).toBe(firstResult);
  });

  it('returns nothing without the add-on', async () => {
    const { result } = await renderForWeek(useRecords, { ownedProductIds: [] });

    expect(result.current).toEqual([]);
  });
});

it('does not prompt for contacts access to list birthdays', async () => {
  const { services } = await renderForWeek(useBirthdaysInRange, {
    undeterminedPermissions: ['contacts'],
  });

  expect(await services.contacts.getPermission()).toBe('undetermined');
});

describe('useRemoveDuplicateBirthdays', () => {
  const calendars = [{ id: 'birthdays', title: 'Birthdays', isBirthdayCalendar: true }];
  const event = {
    calendarId: 'birthdays',
    title: 'Maya’s Birthday',
    allDay: true,
    start: '2026-06-10',
    end: '2026-06-11',
  };

  it('drops the system’s event for a contact’s birthday', async () => {
    const { result } = await renderForWeek(useRemoveDuplicateBirthdays, { calendars });

    expect(result.current([event])).toEqual([]);
  });

  it('keeps that event without the add-on', async () => {
    const { result } = await renderForWeek(useRemoveDuplicateBirthdays, {
      calendars,
      ownedProductIds: [],
    });

    expect(result.current([event])).toEqual([event]);
  });
});
