import type { ReactNode } from 'react';
import { PermissionGate } from '../../components/states/PermissionGate';
import { useTodoPermission } from '../../hooks/todos';

export function TodoPermissionGate({ children }: { children: ReactNode }): ReactNode {
  return (
    <PermissionGate
      permission={useTodoPermission()}
      icon="checkmark-circle"
      color="todos"
      requestTitle="See your to-dos"
      deniedTitle="Reminders access is off"
      reason="Sennight keeps to-dos in your phone’s reminders, so the ones you already have appear here too."
    >
      {children}
    </PermissionGate>
  );
}
