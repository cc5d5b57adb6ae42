import { MAX_FILE_MEGABYTES, MAX_LINE_COUNT } from '../../lib/import/parseFile';
import type { Adjustment, CellProblem, RefusalReason, SkipReason } from '../../lib/import/problems';
import type { Question } from '../../lib/import/questions';
import { MAX_VEHICLE_COUNT } from '../../lib/import/readRows';

const MAX_QUOTED_LENGTH = 40;

const CELL_PROBLEMS: Record<Exclude<CellProblem['code'], 'empty'>, string> = {
  notANumber: 'isn’t a number',
  negative: 'is below zero',
  zero: 'has to be more than zero',
  tooLarge: 'is too large',
  notADate: 'isn’t a date like 2026-06-30 14:05',
  unknownValue: 'isn’t a value that Sennight knows',
};

function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

export function describeSkip(reason: SkipReason): string {
  switch (reason.code) {
    case 'malformedRow':
      return 'The row doesn’t line up with the columns. Look for a stray quote or separator.';
    case 'income':
      return 'This is income, not a cost.';
    case 'template':
      return 'This is a template, not a cost that you paid.';
    case 'endBelowStart':
      return 'The trip ends at a lower reading than it starts.';
    case 'unsupportedSection':
      return `Sennight doesn’t import the section ${quoteText(reason.section)}.`;
    case 'empty':
      return `The column ${quoteText(reason.column)} is empty.`;
    default:
      return `${quoteText(reason.value)} in the column ${quoteText(reason.column)} ${CELL_PROBLEMS[reason.code]}.`;
  }
}

export function describeAdjustment(adjustment: Adjustment): string {
  switch (adjustment.code) {
    case 'otherTank':
      return 'Fuel for a second tank. It’s kept as a cost, and that stretch has no consumption figure.';
    case 'unsupportedUnit':
      return 'Gas sold by the kilogram or cubic metre. It’s kept as a cost, and that stretch has no consumption figure.';
    case 'notFuel':
      return 'AdBlue isn’t fuel, so it’s kept as a cost.';
    case 'foreignCurrency':
      return `Paid in ${adjustment.currency}. The price goes in the notes, outside the totals.`;
  }
}

export function describeAmbiguity({ topic, line, value }: Question): string {
  const doubt =
    topic === 'dateOrder'
      ? 'could have the day or the month first'
      : 'could have decimals or thousands';
  return `${quoteText(value)} on line ${line} ${doubt}, and the rest of the file doesn’t settle it.`;
}

export function describeRefusal(reason: RefusalReason): string {
  switch (reason.code) {
    case 'tooLarge':
      return `This file is larger than ${MAX_FILE_MEGABYTES} MB. Export one vehicle or a shorter period at a time.`;
    case 'tooManyLines':
      return `This file has ${MAX_LINE_COUNT.toLocaleString('en-GB')} lines or more. Export one vehicle or a shorter period at a time.`;
    case 'unreadable':
      return 'This file couldn’t be opened. Check that it’s on this phone and saved as CSV (UTF-8).';
    case 'emptyFile':
      return 'This file is empty. Try exporting it again.';
    case 'notText':
      return 'This file isn’t UTF-8 text. Unzip it, or save it from your spreadsheet as CSV (UTF-8).';
    case 'unknownFormat':
      return 'The columns in this file aren’t those of Fuelio, Fuelly, Drivvo, Spritmonitor, Road Trip or Sennight’s car log.';
    case 'tooManyMalformedRows':
      return 'This file is damaged: many of its rows have unmatched quotes. Try exporting it again.';
    case 'tooManyVehicles':
      return `This file has more than ${MAX_VEHICLE_COUNT} vehicles. Export fewer at a time.`;
    case 'missingColumn':
      return `This looks like a ${reason.source} file, but the column ${quoteText(reason.column)} is missing from line ${reason.line}.`;
    case 'noRecords':
      return reason.firstSkip
        ? `No row of this file could be read. Line ${reason.firstSkip.line}: ${describeSkip(reason.firstSkip)}`
        : 'This file has no refuels, costs or trips.';
    case 'openQuestion':
      return describeAmbiguity(reason.question);
  }
}
