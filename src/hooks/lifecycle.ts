import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { useServices } from '../services/services';
import { useStores } from '../store/stores';
import { DEVICE_QUERY_KEY } from './queryClient';

/** Calls `onForeground` each time the app returns to the foreground. */
export function useOnForeground(onForeground: () => void): void {
  const { lifecycle } = useServices();
  const handleForeground = useEffectEvent(onForeground);
  useEffect(
    () =>
      lifecycle.subscribeToForeground((isForeground) => {
        if (isForeground) handleForeground();
      }),
    [lifecycle],
  );
}

/** Reloads permissions and device data on returning to the foreground and at midnight. */
export function useDeviceDataRefresh(): void {
  const queryClient = useQueryClient();
  const { getRegion } = useServices();
  const { transientState } = useStores();

  useOnForeground(() => {
    const region = getRegion();
    if (!shallow(region, transientState.getState().region)) transientState.setState({ region });
    void queryClient.invalidateQueries({ queryKey: [DEVICE_QUERY_KEY] });
  });

  useEffect(
    () =>
      transientState.subscribe((state, previousState) => {
        if (state.today === previousState.today) return;
        void queryClient.invalidateQueries({ queryKey: [DEVICE_QUERY_KEY] });
      }),
    [queryClient, transientState],
  );
}

/** Hermes caches the time zone, so a zone change reloads the app as soon as no form is open. */
export function useTimeZoneReload(): void {
  const { clock, lifecycle } = useServices();
  const [launchTimeZone] = useState(clock.getTimeZone);
  const [timeZone, setTimeZone] = useState(launchTimeZone);
  const hasOpenForm = useStore(useStores().transientState, (state) => state.openFormCount > 0);

  useOnForeground(() => setTimeZone(clock.getTimeZone()));

  useEffect(() => {
    if (timeZone !== launchTimeZone && !hasOpenForm) lifecycle.reloadApp();
  }, [timeZone, launchTimeZone, hasOpenForm, lifecycle]);
}

/** Postpones the time zone reload while the caller is mounted. */
export function useRegisterOpenForm(): void {
  const { transientState } = useStores();
  useEffect(() => {
    transientState.setState((state) => ({ openFormCount: state.openFormCount + 1 }));
    return () => transientState.setState((state) => ({ openFormCount: state.openFormCount - 1 }));
  }, [transientState]);
}
