import { useMemo } from 'react';
import { useServices } from '../services/services';
import { useShowError } from './dialogs';

type LinkActions = {
  openUrl: (url: string) => void;
  openMaps: (location: string) => void;
  openSystemSettings: () => void;
};

/** Returns functions that open another app and report a failure to the user. */
export function useLinks(): LinkActions {
  const { links } = useServices();
  const showError = useShowError();
  return useMemo(() => {
    const reportFailure = (): void =>
      showError('Couldn’t open that', 'No app on this phone can handle it.');
    return {
      openUrl: (url) => void links.openUrl(url).catch(reportFailure),
      openMaps: (location) => void links.openMaps(location).catch(reportFailure),
      openSystemSettings: () => void links.openSystemSettings().catch(reportFailure),
    };
  }, [links, showError]);
}
