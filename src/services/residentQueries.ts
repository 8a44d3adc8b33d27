import {
  useInfiniteQuery,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Schemas } from '../types/api';
import { readData } from './apiClient';
import { CURSOR_PAGINATION, type PagedQueryResult } from './pagination';
import { useApi, useUserServices } from './ServicesProvider';
import { useApiMutation } from './useApiMutation';

export type ResidentSummary = Schemas['ResidentSummary'];
export type ResidentContact = Schemas['ResidentContact'];
export type Announcement = Schemas['Announcement'];

function getSummaryKey(propertyId: string): string[] {
  return ['residents', 'summary', propertyId];
}

export function useResidentSummary(
  propertyId: string,
): UseQueryResult<ResidentSummary> {
  const api = useApi();
  return useQuery({
    queryKey: getSummaryKey(propertyId),
    queryFn: ({ signal }) =>
      readData(
        api.GET('/properties/{id}/resident-summary', {
          params: { path: { id: propertyId } },
          signal,
        }),
      ),
    meta: { propertyId, additionalTopics: ['properties'] },
  });
}

export function useRotateQrToken(
  propertyId: string,
): UseMutationResult<void, Error, void> {
  const { queryClient } = useUserServices();
  return useApiMutation(['residents'], async api => {
    const summary = await readData(
      api.POST('/properties/{id}/qr-token', {
        params: { path: { id: propertyId } },
      }),
    );
    // Without this, the invalid code would stay on screen until the refetch succeeds.
    queryClient.setQueryData(getSummaryKey(propertyId), summary);
  });
}

export function useSharePoster(
  propertyId: string,
): UseMutationResult<void, Error, void> {
  return useApiMutation([], api =>
    api.shareFile('/properties/{id}/resident-poster', {
      params: { path: { id: propertyId } },
      fileName: 'resident-poster.pdf',
      mimeType: 'application/pdf',
    }),
  );
}

export function useResidentContacts(
  propertyId: string,
  search: string,
): PagedQueryResult<ResidentContact> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['residents', 'contacts', propertyId, search],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET('/properties/{id}/resident-contacts', {
          params: { path: { id: propertyId }, query: { search, cursor } },
          signal,
        }),
      ),
    meta: { propertyId },
  });
}

export function useRemoveResidentContact(): UseMutationResult<
  void,
  Error,
  string
> {
  return useApiMutation(['residents'], async (api, id) => {
    await api.DELETE('/resident-contacts/{id}', { params: { path: { id } } });
  });
}

export function useAnnouncements(
  propertyId: string,
): PagedQueryResult<Announcement> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['residents', 'announcements', propertyId],
    queryFn: ({ pageParam: cursor, signal }) =>
      readData(
        api.GET('/properties/{id}/announcements', {
          params: { path: { id: propertyId }, query: { cursor } },
          signal,
        }),
      ),
    meta: { propertyId },
  });
}

export function useSendAnnouncement(
  propertyId: string,
): UseMutationResult<void, Error, Schemas['AnnouncementInput']> {
  return useApiMutation(['residents'], async (api, body) => {
    await api.POST('/properties/{id}/announcements', {
      params: { path: { id: propertyId } },
      body,
    });
  });
}
