import { useQuery } from '@tanstack/react-query';

import { readData } from './apiClient';
import { useApi, useAppServices } from './ServicesProvider';

/** Applies changes of the user's name, role, activation and company to the session. */
export function useCurrentUserUpdates(): void {
  const api = useApi();
  const { auth } = useAppServices();
  useQuery({
    queryKey: ['users', 'me'],
    queryFn: async ({ signal }) => {
      const user = await readData(api.GET('/me', { signal }));
      auth.updateUser(user);
      return user;
    },
    meta: { additionalTopics: ['company'] },
    notifyOnChangeProps: [],
  });
}
