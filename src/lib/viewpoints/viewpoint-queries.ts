import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Database } from '~/lib/database/schema';
import { useDatabase } from '~/lib/database/use-database';

import type { Viewpoint } from './viewpoint';
import { deleteViewpoint, listViewpoints, saveViewpoint } from './viewpoint-repository';

const QUERY_KEY = ['viewpoints'];

export function useViewpoints(): UseQueryResult<Viewpoint[]> {
  const database = useDatabase();
  return useQuery({ queryKey: QUERY_KEY, queryFn: () => listViewpoints(database) });
}

function useViewpointMutation<Input>(
  write: (database: Database, input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => write(database, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}

export function useSaveViewpoint(): UseMutationResult<void, Error, Viewpoint> {
  return useViewpointMutation(saveViewpoint);
}

export function useDeleteViewpoint(): UseMutationResult<void, Error, string> {
  return useViewpointMutation(deleteViewpoint);
}
