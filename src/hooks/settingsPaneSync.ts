// SCAFFOLD
export function useSettingsPaneSync(): void {}
