import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useHasPhoneNumber, useStartCall } from '../../hooks/dialing';
import type { ContactReference } from '../../lib/contacts/types';
import type { RootNavigation } from '../../navigation/types';
import { sizes, spacing } from '../../theme';

type Props = { contact: ContactReference; todoId: string };

export function TodoContactActions({ contact, todoId }: Props): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const hasPhoneNumber = useHasPhoneNumber(contact);
  const startCall = useStartCall();
  return (
    <View style={styles.actions}>
      {hasPhoneNumber && (
        <Button
          label="Call"
          accessibilityLabel={`Call ${contact.name}`}
          icon="call"
          variant="tinted"
          color="todos"
          onPress={() => startCall({ contact, todoId })}
          style={styles.action}
        />
      )}
      <Button
        label="View contact"
        icon="person"
        variant="tinted"
        color="todos"
        onPress={() => navigation.navigate('Contact', { contact })}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: sizes.rowInset },
  action: { flexGrow: 1 },
});
