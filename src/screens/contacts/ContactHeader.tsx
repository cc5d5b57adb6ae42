import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionTiles } from '../../components/contacts/ActionTiles';
import { Avatar } from '../../components/contacts/Avatar';
import { Text } from '../../components/Text';
import { useStartCall, useStartMessage } from '../../hooks/dialing';
import { useRequireProduct } from '../../hooks/entitlements';
import { usePhoneNumbers } from '../../hooks/phoneNumbers';
import type { ContactReference } from '../../lib/contacts/types';
import type { RootNavigation } from '../../navigation/types';
import { sizes, spacing } from '../../theme';

export function ContactHeader({ contact }: { contact: ContactReference }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const requireProduct = useRequireProduct();
  const startCall = useStartCall();
  const startMessage = useStartMessage();
  const number = usePhoneNumbers(contact)[0]?.number;
  const { contactId, name } = contact;

  function addTodo(): void {
    navigation.navigate('TodoEditor', { initialValues: { contactId, contactName: name } });
  }

  function logCall(): void {
    navigation.navigate('CallEditor', { initialValues: { contactId, name, number } });
  }

  return (
    <>
      <View style={styles.identity}>
        <Avatar name={name} isLarge />
        <Text role="heading" variant="title" isCentered style={styles.name}>
          {name}
        </Text>
      </View>
      <ActionTiles
        actions={[
          number !== undefined && {
            icon: 'call',
            label: 'Call',
            color: 'calls',
            onPress: () => startCall({ contact }),
          },
          number !== undefined && {
            icon: 'chatbubble',
            label: 'Message',
            color: 'accent',
            onPress: () => startMessage(contact),
          },
          {
            icon: 'checkmark-circle',
            label: 'Add to-do',
            color: 'todos',
            onPress: () => requireProduct('todos', addTodo),
          },
          {
            icon: 'reader',
            label: 'Log call',
            color: 'calls',
            onPress: () => requireProduct('callLog', logCall),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: sizes.rowGap, paddingBottom: spacing.xs },
  name: { alignSelf: 'stretch' },
});
