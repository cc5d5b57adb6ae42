import type { ReactNode } from 'react';
import type { CalendarDate } from '../../lib/dates/calendarDate';
import { getMonthRange } from '../../lib/dates/ranges';
import { Sheet } from '../Sheet';
import { DatePicker } from './DatePicker';
import { MonthPicker } from './MonthPicker';

type Props = {
  isOpen: boolean;
  /** Called after a selection too. */
  onClose: () => void;
  /** A date that the calling view shows. */
  date: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  /** With `month`, the sheet offers only months and selects a month's first day. */
  precision?: 'day' | 'month';
};

export function JumpToDateSheet({
  isOpen,
  onClose,
  date,
  onSelect,
  precision = 'day',
}: Props): ReactNode {
  function selectDate(selectedDate: CalendarDate): void {
    onSelect(selectedDate);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      {precision === 'day' ? (
        <DatePicker selectedDate={date} onSelect={selectDate} />
      ) : (
        <MonthPicker selectedMonth={getMonthRange(date).start} onSelect={selectDate} />
      )}
    </Sheet>
  );
}
