import { getCode, readKeyword } from '../cells';
import type { ImportFormat, TableLayout } from '../format';
import { findCostCategory, type Fuel } from '../keywords';

/** 0 is invalid for consumption, 1 full, 2 partial and 3 a first refuel, which starts afresh. */
const FILL_TYPES = {
  0: { fullTank: false, isPreviousRefuelMissing: true },
  1: { fullTank: true },
  2: { fullTank: false },
  3: { fullTank: true, isPreviousRefuelMissing: true },
};

const FUEL_CODES: [Fuel, number[]][] = [
  ['diesel', [1, 2, 3, 4, 25, 26]],
  ['petrol', [6, 7, 8, 9, 16, 18, 20, 22]],
  ['lpg', [12]],
  ['cng', [13, 14]],
  ['electric', [19, 24]],
  ['adBlue', [21]],
  ['hydrogen', [23]],
];

const DATE = ['Date', 'Datum'];
const AMOUNT = ['Total price', 'Kosten', 'Gesamtpreis'];
const CURRENCY = ['Currency', 'Währung'];
const NOTES = ['Note', 'Bemerkung'];

const REFUELS: TableLayout = {
  columns: {
    date: DATE,
    odometer: ['Odometer', 'Km-Stand'],
    quantity: ['Quantity', 'Spritmenge'],
    amount: AMOUNT,
    fillType: ['Type', 'Fueling type', 'Tankart'],
  },
  optionalColumns: {
    distance: ['Trip', 'Distance', 'Teil-Km'],
    currency: CURRENCY,
    fuel: ['Fuel', 'Fuel sort', 'Kraftstoff'],
    station: ['Company', 'Tankstelle'],
    notes: NOTES,
  },
  describeRow: (row) => [
    {
      kind: 'refuel',
      ...readKeyword(row, 'fillType', FILL_TYPES),
      fuel: FUEL_CODES.find(([, codes]) => codes.includes(getCode(row, 'fuel')))?.[0],
    },
  ],
};

const COSTS: TableLayout = {
  columns: { date: DATE, type: ['Cost type', 'Kostenart', 'Kostentyp'], amount: AMOUNT },
  optionalColumns: { currency: CURRENCY, notes: NOTES },
  describeRow: (row) => {
    const title = row.getText('type');
    return [{ kind: 'cost', category: findCostCategory(title) ?? 'other', title }];
  },
};

export const SPRITMONITOR: ImportFormat = {
  id: 'spritmonitor',
  name: 'Spritmonitor',
  layouts: [REFUELS, COSTS],
};
