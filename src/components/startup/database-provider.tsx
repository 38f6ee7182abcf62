import { useQuery } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { UnsupportedSchemaError } from '~/lib/database/migrations';
import { openDatabase } from '~/lib/database/open-database';
import { DatabaseContext } from '~/lib/database/use-database';
import { useServices } from '~/services/services';

import { FailureScreen } from './failure-screen';

/** Opens the database, which is the last step behind the splash screen. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { openSqlConnection, system } = useServices();
  const {
    data: database,
    error,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['database'],
    queryFn: async () => openDatabase(await openSqlConnection()),
    staleTime: 'static',
    gcTime: Infinity,
  });

  useEffect(() => {
    if (!isPending) system.hideSplashScreen();
  }, [isPending, system]);

  if (database) return <DatabaseContext value={database}>{children}</DatabaseContext>;
  if (isPending) return null;
  return (
    <FailureScreen
      cause={error instanceof UnsupportedSchemaError ? 'newerDatabase' : 'database'}
      error={error}
      onRetry={() => void refetch()}
    />
  );
}
