import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { PermissionNotice } from '../../components/states/PermissionNotice';
import { useToday } from '../../hooks/clock';
import { useNotificationPermission } from '../../hooks/notifications';
import { listNextBirthdays } from '../../lib/birthdays/occurrences';
import type { Person } from '../../lib/contacts/types';
import { sizes } from '../../theme';
import { useAddBirthday } from './addBirthday';
import { BirthdayCard } from './BirthdayCard';
import { BirthdayList } from './BirthdayList';
import { LimitedAccessNotice } from './LimitedAccessNotice';

const MAX_CARD_COUNT = 3;

/** A card for the next birthday and for further ones today, above the list of all birthdays. */
export function BirthdayOverview({ people }: { people: Person[] }): ReactNode {
  const today = useToday();
  const notificationPermission = useNotificationPermission();
  const addBirthday = useAddBirthday();
  const birthdays = useMemo(() => listNextBirthdays(people, today), [people, today]);
  const featuredBirthdays = birthdays
    .slice(0, MAX_CARD_COUNT)
    .filter(({ date }, index) => index === 0 || date === today);

  return (
    <BirthdayList
      birthdays={birthdays}
      header={
        <View style={styles.header}>
          <LimitedAccessNotice />
          <PermissionNotice
            permission={notificationPermission}
            icon="notifications-off-outline"
            color="warning"
            message="Notifications are off, so you won’t get birthday reminders."
          />
          {featuredBirthdays.map((birthday) => (
            <BirthdayCard key={birthday.person.id} birthday={birthday} />
          ))}
        </View>
      }
      footer={
        <Button
          label="Add a birthday"
          icon="add"
          variant="card"
          color="birthdays"
          onPress={addBirthday}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: sizes.rowGap, paddingBottom: sizes.rowGap } });
