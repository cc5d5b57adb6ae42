import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { loadIconFont } from './components/Icon';
import { ErrorState } from './components/states/ErrorState';
import { type Database, openDatabase } from './db/database';
import { DatabaseContext } from './hooks/database';
import { type Services, useServices } from './services/services';
import { createStores, type Stores, StoresContext } from './store/stores';

async function openStorage(services: Services): Promise<{ stores: Stores; database: Database }> {
  const [stores, database] = await Promise.all([
    createStores(services),
    services.openSqlExecutor().then(openDatabase),
    // Icons that are drawn before their font has loaded appear a frame late.
    loadIconFont().catch(console.warn),
  ]);
  return { stores, database };
}

/** Hydrates the stores and opens the database behind the splash screen, then provides both. */
export function StorageProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { data, isPending, refetch } = useQuery({
    queryKey: ['storage'],
    queryFn: () => openStorage(services),
    staleTime: 'static',
    structuralSharing: false,
  });

  useEffect(() => {
    if (!isPending) services.lifecycle.hideSplashScreen();
  }, [isPending, services]);

  if (isPending) return null;
  if (!data) {
    return (
      <ErrorState
        title="Couldn’t open your data"
        message="Nothing has been changed. Check that your phone has free storage and that Sennight is up to date."
        onRetry={() => void refetch()}
      />
    );
  }
  return (
    <StoresContext value={data.stores}>
      <DatabaseContext value={data.database}>{children}</DatabaseContext>
    </StoresContext>
  );
}
