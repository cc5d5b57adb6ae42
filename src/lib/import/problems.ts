import type { Question } from './questions';

export type CellProblem = {
  code: 'empty' | 'notANumber' | 'negative' | 'zero' | 'tooLarge' | 'notADate' | 'unknownValue';
  /** The header as the file spells it. */
  column: string;
  value: string;
};

export type SkipReason =
  | CellProblem
  | { code: 'malformedRow' | 'income' | 'template' | 'endBelowStart' }
  | { code: 'unsupportedSection'; section: string };

/** A row or section that is not imported. */
export type Skip = SkipReason & { line: number };

/** A row that is imported in another form than the file gives it. */
export type Adjustment = { line: number } & (
  | { code: 'otherTank' | 'unsupportedUnit' | 'notFuel' }
  | { code: 'foreignCurrency'; currency: string }
);

export type RefusalReason =
  | { code: 'tooLarge' | 'unreadable' | 'emptyFile' | 'notText' | 'unknownFormat' }
  | { code: 'tooManyLines' | 'tooManyMalformedRows' | 'tooManyVehicles' }
  | { code: 'missingColumn'; source: string; line: number; column: string }
  | { code: 'noRecords'; firstSkip: Skip | undefined }
  | { code: 'openQuestion'; question: Question };

/** Stops the import of a whole file. */
export class ImportRefusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    options?: ErrorOptions,
  ) {
    super(`Import refused: ${JSON.stringify(reason)}`, options);
  }
}

/** Stops the import of one row. */
export class RowError extends Error {
  constructor(readonly reason: SkipReason) {
    super(`Row skipped: ${JSON.stringify(reason)}`);
  }
}

export function countSkippedRows(skips: Skip[]): number {
  return skips.filter(({ code }) => code !== 'unsupportedSection').length;
}
