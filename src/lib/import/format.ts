// The types with which a file in `formats/` declares an app's export.
import type { DistanceUnit } from '../settings/settings';
import type { CostCategory, TripPurpose } from '../vehicles/types';
import type { Fuel, QuantityUnit } from './keywords';

/**
 * A zero-based index, or the header names that a column can have. Case, accents, spaces,
 * punctuation and a suffix in brackets are ignored.
 */
export type ColumnLocator = number | string[];

/** A data row whose cells are addressed by column key. An absent column yields an empty string. */
export type TableRow = {
  line: number;
  getText: (columnKey: string) => string;
  getHeader: (columnKey: string) => string;
};

/** An undefined unit becomes a question. */
export type RefuelDescription = {
  kind: 'refuel';
  fullTank: boolean;
  isPreviousRefuelMissing?: boolean;
  distanceUnit?: DistanceUnit;
  quantityUnit?: QuantityUnit;
  fuel?: Fuel;
  /** Identifies the tank within the vehicle. By default LPG has one and other fuels share one. */
  tankId?: string;
  /** Replaces the key `quantity`. */
  quantityKey?: string;
  /** Replaces the key `amount`. */
  amountKey?: string;
};

type CostDescription = { kind: 'cost'; category: CostCategory; title?: string; fuel?: Fuel };

export type TripDescription = {
  kind: 'trip';
  purpose: TripPurpose;
  distanceUnit?: DistanceUnit;
  fuel?: Fuel;
};

/** The part of a record that each app expresses in its own way. */
export type RecordDescription = RefuelDescription | CostDescription | TripDescription;

/** `columnCount` counts the header's cells before the first empty one. */
type TableStart = { section: string; columnCount: number; nextRowCells: string[] };

/** Returns the rows of the nearest table that has `layout`, preferring an earlier one. */
export type GetRelatedRows = (layout: TableLayout) => TableRow[];

/**
 * The shared pipeline reads these column keys: `vehicle`, `plate`, `date`, `time`, `odometer`,
 * `distance` (since the previous refuel), `quantity`, `amount`, `unitPrice`, `currency`, `station`,
 * `notes`, `fromPlace`, `toPlace`, `odoStart` and `odoEnd`. Other keys are for `describeRow`.
 */
export type TableLayout = {
  columns: Record<string, ColumnLocator>;
  optionalColumns?: Record<string, ColumnLocator>;
  /** Recognises a table whose columns are located by index. */
  matchesStart?: (start: TableStart) => boolean;
  /** Absent for a table that holds no records. Throws a `RowError` to skip the row. */
  describeRow?: (row: TableRow, getRelatedRows: GetRelatedRows) => RecordDescription[];
};

export type ImportFormat = {
  id: string;
  name: string;
  /** Matches the only cell of a row that starts a section. Group 1 is the section's name. */
  sectionMarker?: RegExp;
  layouts: TableLayout[];
  /** The one of `layouts` whose only row has the default `vehicle`, `plate` and `currency`. */
  vehicleLayout?: TableLayout;
  /** Reverses an escaping that the app applies to its cells. */
  unescapeText?: (text: string) => string;
};
