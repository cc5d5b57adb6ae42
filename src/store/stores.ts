import { createContext, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getDefaultSettings, parseSettings, type Settings } from '../lib/settings/settings';
import type { Services } from '../services/services';
import { type CalendarPreferences, calendarPreferencesSchema } from './calendarPreferences';
import { type Entitlements, entitlementsSchema } from './entitlements';
import { type LocalState, localStateSchema } from './localState';
import { loadPersistedStore, type PersistedStore } from './persistedStore';
import { createTransientState, type TransientState } from './transientState';

export type Stores = {
  settings: PersistedStore<Settings>;
  calendarPreferences: PersistedStore<CalendarPreferences>;
  entitlements: PersistedStore<Entitlements>;
  localState: PersistedStore<LocalState>;
  transientState: StoreApi<TransientState>;
};

/** Resolves once every persisted store is hydrated. */
export async function createStores(services: Services): Promise<Stores> {
  const { storage } = services;
  const defaultSettings = getDefaultSettings(services.getRegion());
  const [settings, calendarPreferences, entitlements, localState] = await Promise.all([
    loadPersistedStore(storage, 'settings', (values) => parseSettings(values, defaultSettings)),
    loadPersistedStore(storage, 'calendarPreferences', (values) =>
      calendarPreferencesSchema.parse(values),
    ),
    loadPersistedStore(storage, 'entitlements', (values) => entitlementsSchema.parse(values)),
    loadPersistedStore(storage, 'localState', (values) => localStateSchema.parse(values)),
  ]);
  // Stores the regional defaults, so that a later change of region relabels no amount.
  settings.saveState({}).catch(console.warn);
  const transientState = createStore(() => createTransientState(services));
  return { settings, calendarPreferences, entitlements, localState, transientState };
}

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}
