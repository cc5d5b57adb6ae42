import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useContactsPermission, usePickContact } from '../../hooks/contacts';
import { toContactReference } from '../../lib/contacts/references';
import type { Contact, ContactReference } from '../../lib/contacts/types';
import { type ColorName, spacing } from '../../theme';
import { FormRow } from '../form/FormRow';
import { IconButton } from '../IconButton';
import { TextInput } from '../TextInput';

type Props = {
  value: ContactReference | null;
  /** Receives a typed name untrimmed, and null once the field is blank. */
  onChange: (value: ContactReference | null) => void;
  /** Called after `onChange` with the details of a contact from the system's picker. */
  onPick?: (contact: Contact) => void;
  color?: ColorName;
  error?: string;
};

/** The form row for a person: picked from the phone's contacts, or typed. */
export function ContactField({
  value,
  onChange,
  onPick,
  color = 'accent',
  error,
}: Props): ReactNode {
  const isDenied = useContactsPermission().query.data === 'denied';
  const pickContact = usePickContact();

  async function handlePick(): Promise<void> {
    Keyboard.dismiss();
    const contact = await pickContact();
    if (!contact) return;
    onChange(toContactReference(contact));
    onPick?.(contact);
  }

  return (
    <FormRow
      label="Contact"
      error={error}
      hint={isDenied ? 'Contacts access is off, so type the name.' : undefined}
    >
      <TextInput
        aria-label="Contact"
        placeholder="Name"
        autoCapitalize="words"
        autoCorrect={false}
        value={value?.name ?? ''}
        onChangeText={(name) => onChange(name.trim() ? { contactId: null, name } : null)}
        style={styles.input}
      />
      {!isDenied && (
        <View style={styles.pickerButton}>
          <IconButton
            icon={value?.contactId ? 'person-circle' : 'person-circle-outline'}
            label="Choose from contacts"
            size={28}
            color={color}
            onPress={() => void handlePick()}
          />
        </View>
      )}
    </FormRow>
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'right' },
  pickerButton: { marginHorizontal: -spacing.sm },
});
