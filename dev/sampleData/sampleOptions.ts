import type { CalendarDate } from '../../src/lib/dates/calendarDate';

export type SampleOptions = {
  today: CalendarDate;
  /** `large` has thousands of records; `longText` has long names, non-Latin text and large numbers. */
  variant: 'typical' | 'large' | 'longText';
};
