import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/states/EmptyState';
import { spacing } from '../../theme';
import { useAddBirthday } from './addBirthday';
import { LimitedAccessNotice } from './LimitedAccessNotice';

export function NoBirthdays(): ReactNode {
  const addBirthday = useAddBirthday();
  return (
    <>
      <View style={styles.notice}>
        <LimitedAccessNotice />
      </View>
      <EmptyState
        icon="gift"
        color="birthdays"
        title="No birthdays yet"
        message="Add a birthday to someone in your phone’s contacts and it appears here."
        action={{ label: 'Add first birthday', onPress: addBirthday }}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.md } });
