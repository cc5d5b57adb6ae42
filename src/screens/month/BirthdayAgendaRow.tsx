import type { ReactNode } from 'react';
import { ColorDot } from '../../components/ColorDot';
import { DOT_SIZE } from '../../components/events/EventRow';
import { useCalendarActions } from '../../components/events/useCalendarActions';
import { ListRow } from '../../components/ListRow';
import { useToday } from '../../hooks/clock';
import { useFormatters } from '../../hooks/locale';
import { getBirthdayLabel } from '../../lib/calendar/birthdayLabels';
import type { VisibleBirthday } from '../../lib/month/monthSummary';

/** A birthday among the month's events. Pressing it opens the contact page. */
export function BirthdayAgendaRow({ birthday }: { birthday: VisibleBirthday }): ReactNode {
  const { openContact } = useCalendarActions();
  const formatters = useFormatters();
  const today = useToday();
  const { person, date, age, color } = birthday;
  return (
    <ListRow
      aria-label={getBirthdayLabel(birthday, formatters)}
      leading={<ColorDot color={color} size={DOT_SIZE} />}
      title={person.displayName}
      subtitle={age ? `Turns ${age}` : null}
      value="Birthday"
      valueCaption={formatters.formatRelativeDate(date, today)}
      onPress={() => openContact(person)}
    />
  );
}
