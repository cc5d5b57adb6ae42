import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildRefuelsCsv } from '../../test/builders/importFiles';

/** Runs the script as npm does, on a file with an ambiguous date in the caller's directory. */
function runScript(...options: string[]) {
  const directory = mkdtempSync(join(tmpdir(), 'inspect-import-'));
  writeFileSync(join(directory, 'van.csv'), buildRefuelsCsv([{ date: '05/06/2025' }]));
  const result = spawnSync(
    process.execPath,
    [require.resolve('tsx/cli'), 'dev/inspectImport.ts', 'van.csv', ...options],
    {
      env: { ...process.env, INIT_CWD: directory },
      encoding: 'utf8',
    },
  );
  rmSync(directory, { recursive: true });
  return result;
}

it('exits with 1 and the app’s message on a refusal', () => {
  expect(runScript()).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('“05/06/2025” on line 2 could have the day or the month first'),
  });
});

it('prints the totals once an option settles the question', () => {
  const { stdout } = runScript('--date-order', 'dayFirst');

  expect(JSON.parse(stdout)).toMatchObject({ format: 'sennight', refuelCount: 1 });
});
