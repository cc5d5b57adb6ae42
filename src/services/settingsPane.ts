// SCAFFOLD
export type SettingsPane = object;
