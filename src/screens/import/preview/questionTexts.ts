import type { Option } from '../../../components/OptionSheet';
import type { Notation } from '../../../lib/import/questions';
import { DISTANCE_UNITS } from '../../../lib/vehicles/units';

type QuestionTexts = {
  [Topic in keyof Notation]: { label: string; options: Option<Notation[Topic]>[] };
};

const GALLON_OPTIONS: Option<Notation['gallonUnit']>[] = [
  { value: 'usGallons', label: 'US gallons', description: '3.785 litres' },
  { value: 'ukGallons', label: 'UK gallons', description: '4.546 litres' },
];

export const QUESTION_TEXTS: QuestionTexts = {
  dateOrder: {
    label: 'Dates',
    options: [
      { value: 'dayFirst', label: 'Day first', description: '03/04 is 3 April' },
      { value: 'monthFirst', label: 'Month first', description: '03/04 is 4 March' },
    ],
  },
  decimalSeparator: {
    label: 'Numbers',
    options: [
      { value: '.', label: 'Decimal point', description: 'Like 1,234.50' },
      { value: ',', label: 'Decimal comma', description: 'Like 1.234,50' },
    ],
  },
  distanceUnit: {
    label: 'Distances',
    options: [
      { value: 'km', label: DISTANCE_UNITS.km.name },
      { value: 'mi', label: DISTANCE_UNITS.mi.name },
    ],
  },
  volumeUnit: { label: 'Fuel', options: [{ value: 'litres', label: 'Litres' }, ...GALLON_OPTIONS] },
  gallonUnit: { label: 'Gallons', options: GALLON_OPTIONS },
};
