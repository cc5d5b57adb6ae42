import { parseSettings, type Settings } from './settings';

/** Settings as the system settings pane stores them: one string under each setting's key. */
export type PaneValues = Record<string, string>;

export function toPaneValues(settings: Settings): PaneValues {
  return Object.fromEntries(Object.entries(settings).map(([key, value]) => [key, String(value)]));
}

/** Each setting that is missing or invalid in `paneValues` keeps its value in `currentSettings`. */
export function parsePaneValues(paneValues: PaneValues, currentSettings: Settings): Settings {
  const entries = Object.entries(paneValues).map(([key, text]) => [
    key,
    /^\d+$/.test(text) ? Number(text) : text,
  ]);
  return parseSettings(Object.fromEntries(entries), currentSettings);
}

export function hasInvalidHourRange({ hourFrom, hourTo }: PaneValues): boolean {
  return Number(hourFrom) >= Number(hourTo);
}
