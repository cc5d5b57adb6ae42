// The patterns match the result of `normalizeText`: lower case, without accents.
import type { DistanceUnit } from '../settings/settings';
import { normalizeText } from '../text';
import type { CostCategory, FuelType } from '../vehicles/types';
import type { Notation } from './questions';

export type Fuel = FuelType | 'lpg' | 'cng' | 'hydrogen' | 'adBlue';

/** `unsupported` is a mass or a gas volume, which the car log cannot store. */
export type QuantityUnit = Notation['volumeUnit'] | 'gallons' | 'kilowattHours' | 'unsupported';

/** Returns a function that yields the value of the first pattern that a text matches. */
function createMatcher<Value>(patterns: [Value, RegExp][]): (text: string) => Value | undefined {
  return (text) => {
    const normalizedText = normalizeText(text);
    return patterns.find(([, pattern]) => pattern.test(normalizedText))?.[0];
  };
}

export const findDistanceUnit = createMatcher<DistanceUnit>([
  ['km', /km\b|kilomet|км/],
  ['mi', /\bmi\b|mile|milla|milha|meile|mpg|мил/],
]);

export const findQuantityUnit = createMatcher<QuantityUnit>([
  ['kilowattHours', /kwh|квт/],
  ['unsupported', /\b(kg|gge)\b|m[3³]|кг|м[3³]/],
  ['ukGallons', /\b(uk|imp).*gal|gal.*\b(uk|imp)/],
  ['usGallons', /\bus.*gal|gal.*\bus/],
  ['gallons', /gal|mpg|гал/],
  ['litres', /\b(l|lt|ltr)\b|lit(er|r)|(^|[\s/(])л/],
]);

export const findFuel = createMatcher<Fuel>([
  ['adBlue', /ad ?blue|\barla\b/],
  ['electric', /ele[ck]?t+ri|strom|электр/],
  ['cng', /\b(cng|gnv|gnc)\b|meth?an[eo]?\b|erdgas|natural gas|gas natural|метан/],
  ['lpg', /\b(lpg|glp|gpl)\b|autogas|propan|пропан|^газ$/],
  ['diesel', /diesel|gasoleo|gasolio|gazole|дизел|^дт$/],
  ['petrol', /gasolin|petrol|ben[zs][iy]n|essence|natural ?\d|бензин/],
]);

export const findCostCategory = createMatcher<CostCategory>([
  ['insurance', /insurance|versicherung|seguro|assurance|assicura|страхов/],
  ['parking', /\bpark|estaciona|aparca|parcheggio|парков/],
  ['toll', /\btoll|maut|vignette|peaje|peage|pedag|платн/],
  ['tax', /\btax(es)?\b|steuer\b|registration|zulassung|impuesto|imposto|налог/],
  ['repair', /repair|repara|ripara|spare part|ersatzteil|ремонт/],
  ['service', /servic|maintenance|wartung|inspe[ck]tion|\boil\b|olwechsel|\bt[iy]res?\b|reifen/],
]);
