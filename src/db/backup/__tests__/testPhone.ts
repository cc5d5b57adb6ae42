import { createFakeCalendar } from '../../../../dev/fakeCalendar';
import { createFakeTodoSource } from '../../../../dev/fakeTodoSource';
import type { DevScenario } from '../../../../dev/scenario';
import { seedStorage } from '../../../../dev/seedStorage';
import { buildCalendarPreferences } from '../../../../test/builders/backup';
import { createTestExecutor } from '../../../../test/database';
import { createMemoryStorage } from '../../../../test/memoryStorage';
import { getTimeZone } from '../../../../test/timeZone';
import { serializeBackup } from '../../../lib/backup/format';
import { parseBackup } from '../../../lib/backup/parseBackup';
import { openDatabase } from '../../database';
import { createTodoService } from '../../todoService';
import { createBackup } from '../createBackup';
import { readAllRecords } from '../records';
import { restoreRecords } from '../restoreRecords';

const PREFERENCES = {
  settings: {},
  mileageRatePerKm: null,
  calendarPreferences: buildCalendarPreferences(),
};

/** Returns a seeded database and the fake services that backup and restore use. */
export async function createTestPhone(scenario: DevScenario = {}) {
  const clock = { getNow: () => 0, getTimeZone };
  const context = { scenario, clock, storage: createMemoryStorage() };
  const executeSql = await createTestExecutor();
  await seedStorage(context, executeSql);
  const database = await openDatabase(executeSql);
  const todoSource = createFakeTodoSource(context);
  const services = { clock, todoSource, calendar: createFakeCalendar(context) };
  return {
    database,
    services,
    todoService: createTodoService(todoSource, database, () => 'generated-id'),
    readRecords: () => readAllRecords(database.orm, todoSource.kind),
    createFile: async () => serializeBackup(await createBackup(database, services, PREFERENCES)),
    restoreFile: (text: string) => restoreRecords(database, services, parseBackup(text).backup),
    /** Makes inserts into `tableName` fail until the returned function is called. */
    failInserts: async (tableName: string) => {
      await database.orm.run(
        `CREATE TRIGGER fail_insert BEFORE INSERT ON ${tableName} BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
      );
      return () => database.orm.run('DROP TRIGGER fail_insert');
    },
  };
}
