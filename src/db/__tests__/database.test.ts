import { createTestExecutor } from '../../../test/database';
import { openDatabase } from '../database';

const CREATE_NOTES = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('first')"];
const ADD_COLUMN = ['ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 1'];

describe('migrations', () => {
  it('applies only the pending ones', async () => {
    const execute = await createTestExecutor();
    await openDatabase(execute, [CREATE_NOTES]);

    await openDatabase(execute, [CREATE_NOTES, ADD_COLUMN]);

    expect(await execute('SELECT * FROM notes', [])).toEqual([['first', 1]]);
  });

  it('leaves the database untouched if one fails part-way', async () => {
    const execute = await createTestExecutor();
    await openDatabase(execute, [CREATE_NOTES]);

    await expect(
      openDatabase(execute, [CREATE_NOTES, ['DELETE FROM notes', 'INVALID']]),
    ).rejects.toThrow();

    expect(await execute('SELECT * FROM notes', [])).toEqual([['first']]);
    expect(await execute('PRAGMA user_version', [])).toEqual([[1]]);
  });

  it('rejects a database of a newer version', async () => {
    const execute = await createTestExecutor();
    await openDatabase(execute, [CREATE_NOTES, ADD_COLUMN]);

    await expect(openDatabase(execute, [CREATE_NOTES])).rejects.toThrow('user_version (2)');
  });
});

it('keeps a concurrent write out of a transaction that rolls back', async () => {
  const { orm, runTransaction } = await openDatabase(await createTestExecutor(), [CREATE_NOTES]);

  await Promise.allSettled([
    runTransaction(async (transaction) => {
      await transaction.run('DELETE FROM notes');
      throw new Error('Injected failure');
    }),
    orm.run("INSERT INTO notes VALUES ('concurrent')"),
  ]);

  expect(await orm.values('SELECT text FROM notes')).toEqual([['first'], ['concurrent']]);
});
