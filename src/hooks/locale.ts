import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createFormatters, type Formatters } from '../lib/locale/formatters';
import type { Region } from '../lib/locale/region';
import { useStores } from '../store/stores';

export function useRegion(): Region {
  return useStore(useStores().transientState, (state) => state.region);
}

export function useFormatters(): Formatters {
  const region = useRegion();
  return useMemo(() => createFormatters(region), [region]);
}
