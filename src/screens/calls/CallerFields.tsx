import { type ReactNode, useState } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { ContactField } from '../../components/contacts/ContactField';
import { SelectRow } from '../../components/form/SelectRow';
import { TextField } from '../../components/form/TextField';
import type { Option } from '../../components/OptionSheet';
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
import type { Contact, PhoneNumber } from '../../lib/contacts/types';

const NUMBER_HINTS: Partial<Record<PhoneNumberKind, string>> = {
  withExtension: 'The extension is dialled after a pause.',
  shortCode: 'This looks like a short code or an extension. You can still save it.',
  unknown: 'This doesn’t look like a full phone number. You can still save it.',
};

type Props = { form: UseFormReturn<CallFormValues, unknown, CallDraft> };

function toOption({ label, number }: PhoneNumber, regionCode: string | null): Option<string> {
  const value = formatPhoneNumber(number, regionCode);
  return label ? { value, label, description: value } : { value, label: value };
}

/** The contact and number of a call, with a choice among the contact's known numbers. */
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
  const options = phoneNumbers.map((phoneNumber) => toOption(phoneNumber, regionCode));

  function setNumber(text: string): void {
    setValue('number', text, { shouldDirty: true, shouldValidate: true });
  }

  function handlePick(picked: Contact): void {
    setPickedContact(picked);
    const [firstNumber] = picked.phoneNumbers;
    const isPreviousContactsNumber = options.some(({ value }) => value === number);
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
      {options.some(({ value }) => value !== number) && (
        <SelectRow
          label="Known numbers"
          placeholder="Choose"
          color="calls"
          options={options}
          value={number}
          onChange={setNumber}
        />
      )}
    </RowGroup>
  );
}
