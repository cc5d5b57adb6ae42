import { sumBy } from '../src/lib/collections';
import { countSkippedRows } from '../src/lib/import/problems';
import type { Answers } from '../src/lib/import/questions';
import { readContent } from '../src/lib/import/readContent';
import type { ParsedFile } from '../src/lib/import/tables';
import { calculateTotals } from '../src/lib/import/totals';
import {
  calculateAverageConsumption,
  listFullTankIntervals,
} from '../src/lib/vehicles/consumption';

type ImportReport = {
  format: string;
  refuelCount: number;
  totalLitres: number;
  totalPrice: number;
  litresPer100Km: number | null;
  costCount: number;
  skippedRowCount: number;
};

function roundTo(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}

/** Sums all vehicles of `file`. Electric ones stay out of `totalLitres` and `litresPer100Km`. */
export async function createImportReport(
  file: ParsedFile,
  answers: Answers,
): Promise<ImportReport> {
  const { sourceLogs, skips } = await readContent(file, answers);
  const fuelledLogs = sourceLogs.filter(({ vehicle }) => vehicle.fuelType !== 'electric');
  const totalLitres = sumBy(fuelledLogs, (log) => calculateTotals(log).litres);
  const totalPrice = sumBy(sourceLogs, (log) => calculateTotals(log).fuelPrice);
  const consumption = calculateAverageConsumption(
    fuelledLogs.flatMap((log) => listFullTankIntervals(log.refuels)),
  );
  return {
    format: file.format.id,
    refuelCount: sumBy(sourceLogs, (log) => log.refuels.length),
    totalLitres: roundTo(totalLitres, 3),
    totalPrice: roundTo(totalPrice, 2),
    litresPer100Km: consumption === null ? null : roundTo(consumption, 3),
    costCount: sumBy(sourceLogs, (log) => log.costs.length),
    skippedRowCount: countSkippedRows(skips),
  };
}
