import { useMemo } from 'react';

import { useDependencies } from '../adapters/DependenciesProvider';
import type { PhotoFiles } from '../adapters/photoFiles';
import type { IssueItem } from '../sync/queueItem';
import type { CurrentUser } from '../types/api';
import type { DisplayedIssue, DisplayedIssueStatus } from '../types/issues';
import { useCurrentUser } from './useCurrentUser';
import { useQueuedIssues } from './useQueuedRecords';

function getDisplayedStatus({ syncState }: IssueItem): DisplayedIssueStatus {
  if (syncState === 'synced') {
    return 'open';
  }
  return syncState === 'failed' ? 'failed' : 'queued';
}

function convertItem(
  item: IssueItem,
  user: CurrentUser,
  photoFiles: PhotoFiles,
): DisplayedIssue {
  return {
    id: item.id,
    propertyId: item.property.id,
    propertyName: item.property.name,
    timezone: item.property.timezone,
    unitId: item.unit?.id ?? null,
    unit: item.unit,
    reporterId: user.id,
    reporterName: user.displayName,
    type: item.issueType,
    category: item.category,
    note: item.note,
    photos: item.photos.map(({ relativePath }) => {
      const url = photoFiles.resolveUri(relativePath);
      return { url, thumbnailUrl: url };
    }),
    createdAt: item.recordedAt,
    status: getDisplayedStatus(item),
    isUrgent: item.category === 'hazard',
    outcome: null,
    outcomeNote: '',
    violationCount: null,
  };
}

/** Returns the reports of this phone's queue that `listedIssues` lacks, newest first. */
export function useLocalIssues(
  listedIssues?: readonly { id: string }[],
): DisplayedIssue[] {
  const { photoFiles } = useDependencies();
  const user = useCurrentUser();
  const items = useQueuedIssues(listedIssues);
  return useMemo(
    () => items.map(item => convertItem(item, user, photoFiles)).reverse(),
    [items, user, photoFiles],
  );
}
