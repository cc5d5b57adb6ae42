import { useStore } from 'zustand';
import type { Settings } from '../lib/settings/settings';
import { useStores } from '../store/stores';
import { useSaveState } from './saveState';

export function useSettings(): Settings {
  return useStore(useStores().settings);
}

export function useSaveSettings(): (changes: Partial<Settings>) => void {
  return useSaveState(useStores().settings);
}
