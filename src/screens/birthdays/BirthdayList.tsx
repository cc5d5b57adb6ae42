import { type ReactElement, type ReactNode, useMemo } from 'react';
import { GroupedList, type ListSection } from '../../components/GroupedList';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import type { BirthdayOccurrence } from '../../lib/birthdays/occurrences';
import { groupBy } from '../../lib/collections';
import { createCalendarDate, getDateParts } from '../../lib/dates/calendarDate';
import type { Formatters } from '../../lib/locale/formatters';
import { BirthdayRow } from './BirthdayRow';
import { YearDivider } from './YearDivider';

type Props = { birthdays: BirthdayOccurrence[]; header?: ReactElement; footer?: ReactElement };

function getBirthdayKey({ person }: BirthdayOccurrence): string {
  return person.id;
}

function createSections(
  birthdays: BirthdayOccurrence[],
  currentYear: number,
  formatDate: Formatters['formatDate'],
): ListSection<BirthdayOccurrence>[] {
  const birthdaysByYear = groupBy(birthdays, ({ date }) => getDateParts(date).year);
  return [...birthdaysByYear].flatMap(([year, birthdaysOfYear]) => {
    const birthdaysByMonth = groupBy(birthdaysOfYear, ({ date }) => getDateParts(date).month);
    const monthSections = [...birthdaysByMonth].map(([month, items]) => {
      const firstDate = createCalendarDate(year, month, 1);
      return { key: firstDate, header: formatDate(firstDate, 'month'), items };
    });
    const divider = { key: String(year), header: <YearDivider year={year} />, items: [] };
    return year === currentYear ? monthSections : [divider, ...monthSections];
  });
}

/** `birthdays` in date order, grouped by month. */
export function BirthdayList({ birthdays, header, footer }: Props): ReactNode {
  const { year } = getDateParts(useToday());
  const { formatDate } = useFormatters();
  const sections = useMemo(
    () => createSections(birthdays, year, formatDate),
    [birthdays, year, formatDate],
  );
  return (
    <GroupedList
      testID="birthday-list"
      sections={sections}
      getItemKey={getBirthdayKey}
      renderItem={(birthday) => <BirthdayRow birthday={birthday} />}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
