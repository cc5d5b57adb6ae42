import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GroupedList, type ListSection } from '../../components/GroupedList';
import { Screen } from '../../components/Screen';
import { useContactAliases, useContactCalls } from '../../hooks/calls';
import { useIsOwned } from '../../hooks/entitlements';
import { useFormatters } from '../../hooks/locale';
import type { CallEntry } from '../../lib/calls/types';
import { sumBy } from '../../lib/collections';
import { joinDetails } from '../../lib/text';
import type { RootScreenProps } from '../../navigation/types';
import { sizes } from '../../theme';
import { ContactDetails } from './ContactDetails';
import { ContactHeader } from './ContactHeader';
import { ContactsNotice } from './ContactsNotice';
import { ContactTodos } from './ContactTodos';
import { PastCallRow } from './PastCallRow';
import { SectionPlaceholder } from './SectionPlaceholder';

function getCallKey({ id }: CallEntry): string {
  return id;
}

/** Everything that the owned add-ons hold about one person. */
export function ContactScreen({ route }: RootScreenProps<'Contact'>): ReactNode {
  const aliases = useContactAliases(route.params.contact);
  // The stored id and name can be stale, so records that start on this screen take the current ones.
  const [contact] = aliases;
  const { bottom } = useSafeAreaInsets();
  const { formatCount, formatNumber } = useFormatters();
  const ownsTodos = useIsOwned('todos');
  const ownsCallLog = useIsOwned('callLog');
  const callsQuery = useContactCalls(aliases);
  const calls = callsQuery.data;

  const sections = useMemo((): ListSection<CallEntry>[] => {
    if (!calls?.length) return [];
    const totalMinutes = formatNumber(sumBy(calls, (call) => call.durationMin));
    const header = joinDetails([formatCount(calls.length, 'call'), `${totalMinutes} min`]);
    return [{ key: 'calls', header, items: calls }];
  }, [calls, formatCount, formatNumber]);

  return (
    <Screen>
      <GroupedList
        sections={sections}
        getItemKey={getCallKey}
        renderItem={(call) => <PastCallRow call={call} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <ContactHeader contact={contact} />
            <ContactsNotice />
            <ContactDetails contact={contact} />
            {ownsTodos && <ContactTodos aliases={aliases} />}
            {ownsCallLog && sections.length === 0 && (
              <SectionPlaceholder
                label="Calls"
                query={callsQuery}
                emptyText="No calls logged yet"
              />
            )}
          </View>
        }
        ListFooterComponent={<View style={{ height: bottom }} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: sizes.rowGap, paddingBottom: sizes.rowGap } });
