// Runs the import pipeline on a file and prints its totals as JSON.
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import * as z from 'zod/v3';
import { parseFile } from '../src/lib/import/parseFile';
import { ImportRefusal } from '../src/lib/import/problems';
import type { Answers } from '../src/lib/import/questions';
import { describeRefusal } from '../src/screens/import/messages';
import { createImportReport } from './importReport';

const USAGE = `Usage: npm run -s inspect-import -- FILE [options]
Each option applies only where the file leaves it open:
  --date-order dayFirst|monthFirst
  --decimal-separator .|,
  --distance-unit km|mi                     default: km
  --volume-unit litres|usGallons|ukGallons  default: litres
  --gallon-unit usGallons|ukGallons         default: usGallons`;

const answersSchema = z.object({
  dateOrder: z.enum(['dayFirst', 'monthFirst']).optional(),
  decimalSeparator: z.enum(['.', ',']).optional(),
  distanceUnit: z.enum(['km', 'mi']).optional(),
  volumeUnit: z.enum(['litres', 'usGallons', 'ukGallons']).optional(),
  gallonUnit: z.enum(['usGallons', 'ukGallons']).optional(),
});

function parseCommandLine(): { path: string; answers: Answers } {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      'date-order': { type: 'string' },
      'decimal-separator': { type: 'string' },
      'distance-unit': { type: 'string' },
      'volume-unit': { type: 'string' },
      'gallon-unit': { type: 'string' },
    },
  });
  const { data: answers, error } = answersSchema.safeParse({
    dateOrder: values['date-order'],
    decimalSeparator: values['decimal-separator'],
    distanceUnit: values['distance-unit'],
    volumeUnit: values['volume-unit'],
    gallonUnit: values['gallon-unit'],
  });
  if (error) throw new Error([...error.issues.map((issue) => issue.message), USAGE].join('\n'));
  const [path] = positionals;
  if (!path || positionals.length > 1) throw new Error(USAGE);
  // npm runs a script in the project's root, and passes the caller's directory in INIT_CWD.
  return { path: resolve(process.env.INIT_CWD ?? '', path), answers };
}

async function inspectImport(): Promise<void> {
  const { path, answers } = parseCommandLine();
  const { size } = await stat(path);
  const file = await parseFile({ size, readText: () => readFile(path, 'utf8') });
  console.log(JSON.stringify(await createImportReport(file, answers)));
}

function describeError(error: Error): string {
  if (!(error instanceof ImportRefusal)) return error.message;
  const message = describeRefusal(error.reason);
  return error.reason.code === 'openQuestion' ? `${message}\n${USAGE}` : message;
}

inspectImport().catch((error: Error) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
