import type { DistanceUnit } from '../settings/settings';

/** The facts about its notation that a file can leave open. */
export type Notation = {
  dateOrder: 'dayFirst' | 'monthFirst';
  decimalSeparator: '.' | ',';
  distanceUnit: DistanceUnit;
  /** For quantities without a unit. */
  volumeUnit: 'litres' | 'usGallons' | 'ukGallons';
  /** For quantities in unspecified gallons. */
  gallonUnit: 'usGallons' | 'ukGallons';
};

export type Answers = Partial<Notation>;

/** `line` and `value` locate the first cell that depends on the answer. */
export type Question<Topic extends keyof Notation = keyof Notation> = {
  topic: Topic;
  line: number;
  value: string;
};

export type ResolveQuestion = <Topic extends keyof Notation>(
  question: Question<Topic>,
) => Notation[Topic];

/** The date order and the decimal separator have no default: neither choice is the likelier. */
export const DEFAULT_ANSWERS: Answers = {
  distanceUnit: 'km',
  volumeUnit: 'litres',
  gallonUnit: 'usGallons',
};
