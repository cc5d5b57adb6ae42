import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useContactEditing, useContactsPermission } from '../../hooks/contacts';

export function LimitedAccessNotice(): ReactNode {
  const isLimited = useContactsPermission().query.data === 'limited';
  const { extendAccess } = useContactEditing();
  if (!isLimited) return null;
  return (
    <Notice
      icon="people-outline"
      message="This list has only the contacts you’ve shared."
      action={{ label: 'Add more', onPress: extendAccess }}
    />
  );
}
