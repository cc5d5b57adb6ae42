import { type ReactNode, useState } from 'react';
import { Capsule } from '../../components/Capsule';
import { IconButton } from '../../components/IconButton';
import { EntitlementGate } from '../../components/purchases/EntitlementGate';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { PermissionGate } from '../../components/states/PermissionGate';
import { QueryContent } from '../../components/states/QueryContent';
import { useContactsPermission, usePeople, usePeopleQuery } from '../../hooks/contacts';
import { useIsOwned } from '../../hooks/entitlements';
import { hasBirthday } from '../../lib/birthdays/occurrences';
import type { Person } from '../../lib/contacts/types';
import { BirthdayOverview } from './BirthdayOverview';
import { BirthdaySearch } from './BirthdaySearch';
import { NoBirthdays } from './NoBirthdays';
import { ReminderButton } from './ReminderButton';

export function BirthdaysScreen(): ReactNode {
  const isOwned = useIsOwned('birthdays');
  const permission = useContactsPermission();
  const peopleQuery = usePeopleQuery(isOwned);
  const hasBirthdays = usePeople(isOwned).some(hasBirthday);
  const [isSearching, setIsSearching] = useState(false);

  function renderPeople(people: Person[]): ReactNode {
    if (!hasBirthdays) return <NoBirthdays />;
    return isSearching ? <BirthdaySearch people={people} /> : <BirthdayOverview people={people} />;
  }

  return (
    <Screen>
      <ScreenHeader title="Birthdays">
        {hasBirthdays && (
          <Capsule>
            <IconButton
              icon={isSearching ? 'close' : 'search'}
              label={isSearching ? 'Close search' : 'Search birthdays'}
              onPress={() => setIsSearching(!isSearching)}
            />
            <ReminderButton />
          </Capsule>
        )}
      </ScreenHeader>
      <EntitlementGate productId="birthdays">
        <PermissionGate
          permission={permission}
          icon="people"
          color="birthdays"
          requestTitle="Never miss a birthday"
          deniedTitle="Contacts access is off"
          reason="Sennight reads birthdays from your contacts. They never leave this phone."
        >
          <QueryContent query={peopleQuery} errorTitle="Couldn’t load your birthdays">
            {renderPeople}
          </QueryContent>
        </PermissionGate>
      </EntitlementGate>
    </Screen>
  );
}
