import { type ReactNode, useState } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ContactField } from '../../components/contacts/ContactField';
import { TextField } from '../../components/form/TextField';
import { RowGroup } from '../../components/RowGroup';
import { useRegion } from '../../hooks/locale';
import { usePhoneNumbers } from '../../hooks/phoneNumbers';
import type { CallFormValues } from '../../lib/calls/callForm';
import {
  classifyPhoneNumber,
  formatPhoneNumber,
  type PhoneNumberKind,
  removeDuplicateNumbers,
} from '../../lib/calls/phoneNumbers';
import type { CallDraft } from '../../lib/calls/types';
import type { Contact } from '../../lib/contacts/types';
import { joinDetails } from '../../lib/text';
import { sizes, spacing } from '../../theme';

const NUMBER_HINTS: Partial<Record<PhoneNumberKind, string>> = {
  withExtension: 'The extension is dialled after a pause.',
  shortCode: 'This looks like a short code or an extension. You can still save it.',
  unknown: 'This doesn’t look like a full phone number. You can still save it.',
};

type Props = { form: UseFormReturn<CallFormValues, unknown, CallDraft> };

/** The contact and number of a call. The contact's known numbers are offered as chips. */
export function CallerFields({ form: { control, setValue } }: Props): ReactNode {
  const { regionCode } = useRegion();
  const { field: contact, fieldState } = useController({ control, name: 'contact' });
  const number = formatPhoneNumber(useWatch({ control, name: 'number' }), regionCode);
  const knownNumbers = usePhoneNumbers(contact.value);

  // With limited access, the picker can return a contact that the app cannot list.
  const [pickedContact, setPickedContact] = useState<Contact | null>(null);
  const phoneNumbers =
    pickedContact && pickedContact.id === contact.value?.contactId
      ? removeDuplicateNumbers(pickedContact.phoneNumbers, regionCode)
      : knownNumbers;
  const options = phoneNumbers.map((option) => ({
    ...option,
    number: formatPhoneNumber(option.number, regionCode),
  }));

  function setNumber(text: string): void {
    setValue('number', text, { shouldDirty: true, shouldValidate: true });
  }

  function handlePick(picked: Contact): void {
    setPickedContact(picked);
    const [firstNumber] = picked.phoneNumbers;
    const isPreviousContactsNumber = options.some((option) => option.number === number);
    if (number === '' || isPreviousContactsNumber) {
      setNumber(formatPhoneNumber(firstNumber?.number ?? '', regionCode));
    }
  }

  return (
    <RowGroup>
      <ContactField
        value={contact.value}
        onChange={contact.onChange}
        onPick={handlePick}
        color="calls"
        error={number.trim() === '' ? fieldState.error?.message : undefined}
      />
      <TextField
        control={control}
        name="number"
        label="Number"
        placeholder="Optional"
        inputMode="tel"
        hint={NUMBER_HINTS[classifyPhoneNumber(number, regionCode)]}
      />
      {options.some((option) => option.number !== number) && (
        <View style={styles.options}>
          {options.map((option) => (
            <Chip
              key={option.number}
              label={joinDetails([option.number, option.label])}
              color="calls"
              isSelected={option.number === number}
              onPress={() => setNumber(option.number)}
            />
          ))}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: sizes.rowInset,
    paddingVertical: spacing.xs,
  },
});
