import type { BirthdayOccurrence } from './occurrences';

/** "today", "tomorrow" or "in 6 days". */
export function describeCountdown(dayCount: number): string {
  return ['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`;
}

/** "Maya Lindqvist turns 34", or "Maya Lindqvist’s birthday" without an age. */
export function describeBirthday({ person, age }: BirthdayOccurrence): string {
  return age ? `${person.displayName} turns ${age}` : `${person.displayName}’s birthday`;
}
