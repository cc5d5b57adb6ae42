import { buildCall } from '../../../test/builders/calls';
import { createTestExecutor } from '../../../test/database';
import { setTimeZone, TIME_ZONES } from '../../../test/timeZone';
import { createRange } from '../../lib/collections';
import {
  deleteCall,
  insertCalls,
  listAllCalls,
  listCallPage,
  listCallsByNames,
  listCallsInRange,
  listLoggedNumbers,
  saveCall,
} from '../calls';
import { openDatabase } from '../database';

const WEEK = { start: '2026-06-08', end: '2026-06-15' } as const;

async function createLog(calls = []) {
  const execute = jest.fn(await createTestExecutor());
  const { orm } = await openDatabase(execute);
  await insertCalls(orm, calls);
  execute.mockClear();
  return { orm, execute };
}

async function isFound(overrides, searchText: string) {
  const { orm } = await createLog([buildCall(overrides)]);
  return (await listCallPage(orm, searchText, null)).entries.length === 1;
}

describe('writes', () => {
  it('returns a saved call with the same fields', async () => {
    const { orm } = await createLog();
    const call = buildCall({ contactId: '7', number: '111', notes: "O'Neill; DROP TABLE calls" });

    await saveCall(orm, call);

    expect(await listAllCalls(orm)).toEqual([call]);
  });

  it('replaces the call that has the same id, with its search text', async () => {
    const call = buildCall();
    const { orm } = await createLog([call]);

    await saveCall(orm, { ...call, name: 'Kenji Sato' });

    expect((await listCallPage(orm, 'jonas', null)).entries).toEqual([]);
    expect((await listCallPage(orm, 'kenji', null)).entries).toHaveLength(1);
  });

  it('deletes only the given call', async () => {
    const calls = [buildCall(), buildCall()];
    const { orm } = await createLog(calls);

    await deleteCall(orm, calls[0].id);

    expect(await listAllCalls(orm)).toEqual([calls[1]]);
  });

  it.each([{ durationMin: -1 }, { durationMin: 1.5 }, { direction: 'forwarded' }])(
    'rejects %j',
    async (overrides) => {
      const { orm } = await createLog();

      await expect(saveCall(orm, buildCall(overrides))).rejects.toThrow();
    },
  );
});

describe('search', () => {
  it.each(['020 7946', '79460321', '+44 20 7946', '(020) 7946-0321', '4420'])(
    'finds +44 20 7946 0321 by "%s"',
    async (searchText) => {
      expect(await isFound({ number: '+44 20 7946 0321' }, searchText)).toBe(true);
    },
  );

  it('finds a number with the 00 prefix by its national form', async () => {
    expect(await isFound({ number: '0044 20 7946 0321' }, '020 7946')).toBe(true);
  });

  it('finds a national number by its international form', async () => {
    expect(await isFound({ number: '020 7946 0321' }, '+44 20 7946 0321')).toBe(true);
  });

  it.each(['ELODIE', 'chene', 'marchand chêne'])(
    'finds a name or note by "%s"',
    async (searchText) => {
      expect(await isFound({ name: 'Élodie Marchand', notes: 'Devis\nen CHÊNE' }, searchText)).toBe(
        true,
      );
    },
  );

  it.each(['%', '_', 'jonas oak', 'room 20', '7947'])(
    'finds nothing by "%s"',
    async (searchText) => {
      expect(await isFound({ number: '020 7946 0321' }, searchText)).toBe(false);
    },
  );

  it('accepts a text of thousands of words', async () => {
    expect(await isFound({}, 'jonas '.repeat(5000))).toBe(true);
  });
});

describe('reads', () => {
  it('pages through calls of the same minute without a gap or repeat, newest first', async () => {
    const calls = createRange(0, 120).map((index) =>
      buildCall({ at: `2026-06-1${index % 3}T08:00` }),
    );
    const { orm } = await createLog(calls);

    const first = await listCallPage(orm, '', null);
    const second = await listCallPage(orm, '', first.nextCursor);
    const third = await listCallPage(orm, '', second.nextCursor);

    expect([first, second, third].flatMap((page) => page.entries)).toEqual(
      (await listAllCalls(orm)).reverse(),
    );
    expect(third.nextCursor).toBeNull();
  });

  it.each(TIME_ZONES)('bounds a range by local midnight in %s', async (timeZone) => {
    setTimeZone(timeZone);
    const times = ['2026-06-07T23:59', '2026-06-08T00:00', '2026-06-14T23:59', '2026-06-15T00:00'];
    const calls = times.map((at) => buildCall({ at }));
    const { orm } = await createLog(calls);

    expect(await listCallsInRange(orm, WEEK)).toEqual(calls.slice(1, 3));
  });

  it('lists each number of a name once, most recently used first', async () => {
    const { orm } = await createLog([
      buildCall({ number: '111', at: '2026-06-01T08:00' }),
      buildCall({ number: '222', at: '2026-06-02T08:00' }),
      buildCall({ number: '222', at: '2026-05-01T08:00' }),
      buildCall({ number: null }),
      buildCall({ number: '333', name: 'Kenji Sato' }),
    ]);

    expect(await listLoggedNumbers(orm, 'jonas weber')).toMatchObject([
      { number: '222' },
      { number: '111' },
    ]);
  });

  it.each([
    ['the first page', (orm) => listCallPage(orm, '', null), /^SCAN calls USING INDEX calls_at$/],
    [
      'a later page',
      (orm) => listCallPage(orm, '', { at: 1, id: 'a' }),
      /^SEARCH calls USING INDEX calls_at/,
    ],
    ['a range', (orm) => listCallsInRange(orm, WEEK), /^SEARCH calls USING INDEX calls_at/],
    [
      'two names',
      (orm) => listCallsByNames(orm, ['Ann', 'Anna']),
      /^SEARCH calls USING INDEX calls_normalized_name/,
    ],
  ])('reads %s with one indexed query', async (_name, runQuery, expectedPlan) => {
    const { orm, execute } = await createLog();
    await runQuery(orm);
    expect(execute).toHaveBeenCalledTimes(1);
    const [statement, parameters] = execute.mock.lastCall;

    const [firstStep] = await execute(`EXPLAIN QUERY PLAN ${statement}`, parameters);

    expect(firstStep.at(-1)).toMatch(expectedPlan);
  });
});
