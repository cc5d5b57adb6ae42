import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasPhoneNumber, useStartCall } from '../../hooks/dialing';
import type { ContactReference } from '../../lib/contacts/types';
import { sizes } from '../../theme';
import { IconButton } from '../IconButton';

type Props = { contact: ContactReference; todoId: string };

/** Draws nothing unless `contact` can be dialled. */
export function TodoCallButton({ contact, todoId }: Props): ReactNode {
  const hasPhoneNumber = useHasPhoneNumber(contact);
  const startCall = useStartCall();
  if (!hasPhoneNumber) return null;
  return (
    <View style={styles.button}>
      <IconButton
        icon="call-outline"
        label={`Call ${contact.name}`}
        size={20}
        color="secondary"
        onPress={() => startCall({ contact, todoId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ button: { marginLeft: -sizes.rowGap } });
