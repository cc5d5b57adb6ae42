import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/contacts/Avatar';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import { useIsNarrowWindow } from '../../hooks/narrowWindow';
import { describeCountdown } from '../../lib/birthdays/descriptions';
import {
  type BirthdayOccurrence,
  getAgeInYear,
  getBirthdayInYear,
  isLeapDay,
} from '../../lib/birthdays/occurrences';
import { LEAP_YEAR } from '../../lib/contacts/birthDate';
import { toContactReference } from '../../lib/contacts/references';
import { type CalendarDate, countDaysBetween, getDateParts } from '../../lib/dates/calendarDate';
import type { Formatters } from '../../lib/locale/formatters';
import { joinDetails } from '../../lib/text';
import type { RootNavigation } from '../../navigation/types';

/** In a narrow window, next year's age or the leap day note replaces the countdown. */
function describeDate(
  { person, date, age }: BirthdayOccurrence,
  today: CalendarDate,
  { formatDate }: Formatters,
  isNarrowWindow: boolean,
): string {
  const hasNextAge = age !== null && getDateParts(date).year > getDateParts(today).year;
  const hasLeapDayNote = isLeapDay(person.birthday) && !isLeapDay(getDateParts(date));
  const hasCountdown = !isNarrowWindow || !(hasNextAge || hasLeapDayNote);
  return joinDetails([
    hasNextAge
      ? `turns ${age} on ${formatDate(date, 'dayMonth')}`
      : formatDate(date, 'weekdayDayMonth'),
    hasCountdown && describeCountdown(countDaysBetween(today, date)),
    hasLeapDayNote &&
      `born ${formatDate(getBirthdayInYear(person.birthday, LEAP_YEAR), 'dayMonth')}`,
  ]);
}

/** The figure at the right is the age on this year's birthday, even if that has passed. */
export function BirthdayRow({ birthday }: { birthday: BirthdayOccurrence }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const today = useToday();
  const subtitle = describeDate(birthday, today, useFormatters(), useIsNarrowWindow());
  const { person, date } = birthday;
  const age = getAgeInYear(person.birthday, getDateParts(today).year);
  const ageLabel = age === null ? 'age unknown' : `${age} this year`;
  const ageColor = date === today ? 'birthdays' : 'text';

  return (
    <ListRow
      aria-label={`${person.displayName}, ${subtitle}, ${ageLabel}`}
      title={person.displayName}
      subtitle={subtitle}
      leading={<Avatar name={person.displayName} color="birthdays" isSolid={date === today} />}
      trailing={
        <Text variant="subtitle" color={age === null ? 'secondary' : ageColor} isTabular>
          {age ?? '—'}
        </Text>
      }
      onPress={() => navigation.navigate('Contact', { contact: toContactReference(person) })}
    />
  );
}
