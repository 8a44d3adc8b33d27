import type { Photo, Schemas } from './api';

/** `queued` and `failed` describe a report that is still on the phone. */
export type DisplayedIssueStatus =
  Schemas['Issue']['status'] | 'queued' | 'failed';

/** The fields that an issue from the server and a queued report have in common. */
export interface DisplayedIssue extends Omit<
  Schemas['Issue'],
  'status' | 'photos' | 'photoKeys' | 'serviceDate'
> {
  status: DisplayedIssueStatus;
  photos: Pick<Photo, 'url' | 'thumbnailUrl'>[];
}
