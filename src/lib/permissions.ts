export type PermissionName = 'calendar' | 'reminders' | 'contacts' | 'notifications' | 'location';

/** `limited` is iOS access to a subset of the contacts. */
export type PermissionStatus = 'undetermined' | 'granted' | 'limited' | 'denied';

export function allowsAccess(status: PermissionStatus | undefined): boolean {
  return status === 'granted' || status === 'limited';
}
