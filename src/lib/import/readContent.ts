import { findMainCurrency, separateCurrencies } from './currencies';
import { createQuestionResolver } from './notation';
import { type Adjustment, ImportRefusal, type Skip } from './problems';
import type { Answers, Question } from './questions';
import { readRows } from './readRows';
import { createSourceLog, type SourceLog } from './sourceLog';
import type { ParsedFile } from './tables';
import { separateTanks } from './tanks';

/** What a file holds, regardless of what is stored. */
export type FileContent = {
  sourceLogs: SourceLog[];
  /** The ISO 4217 code of the amounts, if the file states one. */
  currency: string | undefined;
  questions: Question[];
  skips: Skip[];
  adjustments: Adjustment[];
};

function sortByLine<Item extends { line: number }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => first.line - second.line);
}

/** Converts the tables of `file` to records, or rejects with an `ImportRefusal`. */
export async function readContent(file: ParsedFile, answers: Answers): Promise<FileContent> {
  const { resolveQuestion, listQuestions } = await createQuestionResolver(file, answers);
  const { vehicles, skippedRows } = await readRows(file, resolveQuestion);
  if (vehicles.length === 0) {
    const firstSkip = skippedRows[0] ?? file.skippedSections[0];
    throw new ImportRefusal({ code: 'noRecords', firstSkip });
  }

  const currency = findMainCurrency(vehicles);
  const results = vehicles.map((rows, index) => {
    const singleCurrency = separateCurrencies(rows, currency);
    const singleTank = separateTanks(singleCurrency.entries);
    return {
      sourceLog: createSourceLog({ ...rows, entries: singleTank.entries }, `source-${index}`),
      adjustments: [...singleCurrency.adjustments, ...singleTank.adjustments],
    };
  });
  return {
    sourceLogs: results.map((result) => result.sourceLog),
    currency,
    questions: listQuestions(),
    skips: sortByLine([...skippedRows, ...file.skippedSections]),
    adjustments: sortByLine(results.flatMap((result) => result.adjustments)),
  };
}
