import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { EventTopic } from '../domain';
import type { ApiClient } from './apiClient';
import { hasTopic } from './queryClient';
import { useUserServices } from './ServicesProvider';

/**
 * Returns a mutation that needs the network. After it succeeds, the queries of `changedTopics`
 * refetch without waiting for the event stream. A porter's writes go through the queue instead.
 */
export function useApiMutation<Result, Variables = void>(
  changedTopics: readonly EventTopic[],
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { api, queryClient } = useUserServices();
  return useMutation({
    mutationFn: variables => sendRequest(api, variables),
    onSuccess() {
      void queryClient.invalidateQueries({
        predicate: query => changedTopics.some(topic => hasTopic(query, topic)),
      });
    },
  });
}
