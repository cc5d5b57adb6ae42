import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { useContactsPermission, usePeopleQuery } from '../../hooks/contacts';
import { useDayLog } from '../../hooks/dayLog';
import { useIsOwned } from '../../hooks/entitlements';
import { useTodos } from '../../hooks/todos';
import type { CalendarDate } from '../../lib/dates/calendarDate';
import { spacing } from '../../theme';

/** Names the add-ons whose data for `date` failed to load, and offers to read it again. */
export function ReadFailureNotice({ date }: { date: CalendarDate }): ReactNode {
  const { isGranted } = useContactsPermission();
  const canReadBirthdays = useIsOwned('birthdays') && isGranted;
  const peopleQuery = usePeopleQuery(canReadBirthdays);
  const todosQuery = useTodos();
  const logQuery = useDayLog(date);
  const failedReads = [
    // The people query is shared, so it can hold an error from another screen.
    ...(canReadBirthdays ? [{ name: 'birthdays', query: peopleQuery }] : []),
    { name: 'to-dos', query: todosQuery },
    { name: 'logs', query: logQuery },
  ].filter(({ query }) => query.isError);
  if (failedReads.length === 0) return null;

  function retryFailedReads(): void {
    for (const { query } of failedReads) void query.refetch();
  }

  return (
    <View style={styles.notice}>
      <Notice
        icon="alert-circle-outline"
        color="error"
        message={`Couldn’t load your ${failedReads.map(({ name }) => name).join(' or ')}`}
        action={{ label: 'Try again', onPress: retryFailedReads }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
