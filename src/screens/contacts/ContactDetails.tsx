import type { ReactNode } from 'react';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useToday } from '../../hooks/clock';
import { usePerson } from '../../hooks/contacts';
import { useStartCall } from '../../hooks/dialing';
import { useIsOwned } from '../../hooks/entitlements';
import { useFormatters, useRegion } from '../../hooks/locale';
import { usePhoneNumbers } from '../../hooks/phoneNumbers';
import { describeCountdown } from '../../lib/birthdays/descriptions';
import {
  type BirthdayOccurrence,
  getBirthdayInYear,
  getNextBirthday,
  hasBirthday,
} from '../../lib/birthdays/occurrences';
import { formatPhoneNumber } from '../../lib/calls/phoneNumbers';
import { LEAP_YEAR } from '../../lib/contacts/birthDate';
import type { BirthDate, ContactReference } from '../../lib/contacts/types';
import { type CalendarDate, countDaysBetween } from '../../lib/dates/calendarDate';
import type { Formatters } from '../../lib/locale/formatters';

function formatBirthDate(birthday: BirthDate, { formatDate }: Formatters): string {
  const date = getBirthdayInYear(birthday, birthday.year ?? LEAP_YEAR);
  return formatDate(date, birthday.year ? 'longDayMonthYear' : 'dayMonth');
}

function describeNextBirthday({ age, date }: BirthdayOccurrence, today: CalendarDate): string {
  return `${age ? `Turns ${age}` : 'Birthday'} ${describeCountdown(countDaysBetween(today, date))}`;
}

/** The numbers and birthday of `contact`. */
export function ContactDetails({ contact }: { contact: ContactReference }): ReactNode {
  const today = useToday();
  const formatters = useFormatters();
  const { regionCode } = useRegion();
  const startCall = useStartCall();
  const ownsBirthdays = useIsOwned('birthdays');
  const phoneNumbers = usePhoneNumbers(contact);
  const person = usePerson(contact);
  const nextBirthday =
    ownsBirthdays && person && hasBirthday(person) && getNextBirthday(person, today);
  if (phoneNumbers.length === 0 && !nextBirthday) return null;

  return (
    <RowGroup>
      {phoneNumbers.map(({ label, number }) => (
        <ListRow
          key={number}
          accessibilityHint="Calls this number"
          title={formatPhoneNumber(number, regionCode)}
          subtitle={label}
          leading={<IconDisc icon="call" color="calls" />}
          onPress={() => startCall({ contact, number })}
        />
      ))}
      {nextBirthday && (
        <ListRow
          title={formatBirthDate(nextBirthday.person.birthday, formatters)}
          subtitle={describeNextBirthday(nextBirthday, today)}
          leading={<IconDisc icon="gift" color="birthdays" />}
        />
      )}
    </RowGroup>
  );
}
