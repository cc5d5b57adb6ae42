import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/system';

export type PersistedStore<State> = Omit<StoreApi<State>, 'setState'> & {
  /** Applies `changes` synchronously, then writes the state. Rejects if the write fails. */
  saveState: (changes: Partial<State>) => Promise<void>;
};

/** Returns an empty object for absent or malformed JSON, so that each field takes its default. */
function parseJsonObject(json: string | null): object {
  try {
    return { ...JSON.parse(json ?? '{}') };
  } catch {
    return {};
  }
}

/** Reads `key` from `storage`. `parseState` validates it and supplies each field's default. */
export async function loadPersistedStore<State>(
  storage: KeyValueStorage,
  key: string,
  parseState: (storedValues: object) => State,
): Promise<PersistedStore<State>> {
  const initialState = parseState(parseJsonObject(await storage.getItem(key)));
  const { setState, ...store } = createStore<State>(() => initialState);
  return {
    ...store,
    saveState: (changes) => {
      setState(changes);
      return storage.setItem(key, JSON.stringify(store.getState()));
    },
  };
}
