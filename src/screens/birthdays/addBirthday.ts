import { useContactEditing, usePeople, usePickContact } from '../../hooks/contacts';
import { useServices } from '../../services/services';

/** Returns a function that opens the system's form for a contact that the user picks or creates. */
export function useAddBirthday(): () => void {
  const { dialogs } = useServices();
  const hasContacts = usePeople().length > 0;
  const pickContact = usePickContact();
  const { openContactForm } = useContactEditing();

  async function chooseContact(): Promise<void> {
    const choice = await dialogs.showDialog({
      title: 'Whose birthday?',
      message: 'Birthdays are kept in your phone’s contacts.',
      actions: [
        { label: 'Choose a contact', value: 'existing' },
        { label: 'New contact', value: 'new' },
      ],
      cancelLabel: 'Cancel',
    });
    if (choice === 'new') openContactForm(null);
    if (choice === 'existing') {
      const contact = await pickContact();
      if (contact) openContactForm(contact.id);
    }
  }

  return () => (hasContacts ? void chooseContact() : openContactForm(null));
}
