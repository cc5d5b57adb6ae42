import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { PermissionNotice } from '../../components/states/PermissionNotice';
import { useContactsPermission, usePeopleQuery } from '../../hooks/contacts';

/** Says why the details from the phone's contacts are missing. Draws nothing if they were read. */
export function ContactsNotice(): ReactNode {
  const permission = useContactsPermission();
  const { isError, refetch } = usePeopleQuery();
  if (permission.isGranted && isError) {
    return (
      <Notice
        icon="alert-circle"
        color="error"
        message="Couldn’t load your contacts."
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  }
  return (
    <PermissionNotice
      permission={permission}
      icon="people-outline"
      message="Contacts access is off, so some details may be missing."
    />
  );
}
