import { buildCost, buildRefuel, buildTrip } from '../../../../test/builders/vehicles';
import { createRange } from '../../../lib/collections';
import { listCosts, listCostsInRange } from '../costs';
import { listRecordPage, RECORD_PAGE_SIZE } from '../records';
import { listRefuels, listRefuelsInRange } from '../refuels';
import { listTrips, listTripsInRange } from '../trips';
import { createCarLog } from './carLogDatabase';

const WEEK = { start: '2026-06-08', end: '2026-06-15' };
const GOLF = { vehicleId: 'golf' };

/** Returns one query plan for each statement that `read` runs. */
async function explainStatements(read) {
  const { orm, executeSql } = await createCarLog();
  await read(orm);
  const plans = [];
  for (const [statement, parameters] of [...executeSql.mock.calls]) {
    const steps = await executeSql(`EXPLAIN QUERY PLAN ${statement}`, parameters);
    plans.push(steps.map((step) => step.at(-1)).join('\n'));
  }
  return plans;
}

describe.each([
  ['trip', buildTrip, listTrips, listTripsInRange],
  ['refuel', buildRefuel, listRefuels, listRefuelsInRange],
  ['cost', buildCost, listCosts, listCostsInRange],
])('%s records', (kind, buildRecord, listRecords, listInRange) => {
  const table = `${kind}s`;

  it('are listed for one vehicle, oldest first', async () => {
    const records = [{ date: 2 }, { date: 1 }, { vehicleId: 'van' }].map(buildRecord);
    const { orm } = await createCarLog({ [table]: records });

    expect(await listRecords(orm, GOLF)).toEqual([records[1], records[0]]);
  });

  it('are listed for all vehicles in a range', async () => {
    const records = [
      buildRecord({ date: '2026-06-07T23:59' }),
      buildRecord({ date: '2026-06-08T00:00' }),
      buildRecord({ date: '2026-06-14T23:59', vehicleId: 'van' }),
      buildRecord({ date: '2026-06-15T00:00' }),
    ];
    const { orm } = await createCarLog({ [table]: records });

    expect(await listInRange(orm, WEEK)).toMatchObject([
      { ...records[1], vehicle: { name: 'Golf' } },
      { ...records[2], vehicle: { name: 'Van' } },
    ]);
  });

  it('each appear on exactly one page, even with equal dates', async () => {
    const records = createRange(0, RECORD_PAGE_SIZE + 5).map(() => buildRecord());
    const { orm } = await createCarLog({ [table]: records });

    const pages = await Promise.all([0, 1].map((index) => listRecordPage(orm, kind, GOLF, index)));

    const listIds = (items) => items.map(({ id }) => id).sort();
    expect(listIds(pages.flat())).toEqual(listIds(records));
  });

  it('are paged through an index, without a sort', async () => {
    const [plan] = await explainStatements((orm) => listRecordPage(orm, kind, GOLF, 0));

    expect(plan).toBe(`SEARCH ${table} USING INDEX ${table}_vehicle_date (vehicle_id=?)`);
  });

  it('of a range take one indexed query', async () => {
    const plans = await explainStatements((orm) => listInRange(orm, WEEK));

    expect(plans).toEqual([expect.stringMatching(`SEARCH ${table} USING INDEX .*date>\\?`)]);
  });
});
