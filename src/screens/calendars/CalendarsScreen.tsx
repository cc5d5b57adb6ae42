import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { CalendarPermissionGate } from '../../components/calendar/CalendarPermissionGate';
import { ContentColumn } from '../../components/ContentColumn';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { groupBy } from '../../lib/collections';
import { CalendarRow } from './CalendarRow';
import { DefaultCalendarGroup } from './DefaultCalendarGroup';

export function CalendarsScreen(): ReactNode {
  return (
    <Screen>
      <CalendarPermissionGate>
        {(calendars) => {
          const calendarsByAccount = groupBy(calendars, ({ accountName }) => accountName);
          return (
            <ScrollView>
              <ContentColumn>
                {[...calendarsByAccount].map(([accountName, accountCalendars]) => (
                  <RowGroup key={accountName} label={accountName}>
                    {accountCalendars.map((calendar) => (
                      <CalendarRow key={calendar.id} calendar={calendar} />
                    ))}
                  </RowGroup>
                ))}
                <DefaultCalendarGroup calendars={calendars} />
              </ContentColumn>
            </ScrollView>
          );
        }}
      </CalendarPermissionGate>
    </Screen>
  );
}
