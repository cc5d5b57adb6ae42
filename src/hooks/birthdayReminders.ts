// SCAFFOLD
export function useBirthdayReminders(): void {}
