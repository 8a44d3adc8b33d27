import { sumField } from '../../collections.ts';
import type { Dependencies } from '../../dependencies.ts';
import { MAX_EXPORTED_ISSUE_COUNT } from '../../domain/issues.ts';
import { ApiError, requireFound } from '../../errors.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { getIssuePath } from '../../portal/paths.ts';
import { getAccessibleProperty } from '../access/service.ts';
import { assertRole, type Actor } from '../auth/actor.ts';
import { signPhotoUrls } from '../media/signedUrls.ts';
import * as queries from './queries.ts';
import {
  issueSortKeySchema,
  type Issue,
  type IssueCounts,
  type IssueDetail,
  type IssueListQuery,
} from './schemas.ts';

/** The outcome concerns the manager and the resident, so a porter does not receive it. */
export function serializeIssue(
  dependencies: Dependencies,
  actor: Actor,
  row: queries.IssueRow,
): Issue {
  const photos = row.photoKeys.map(key => signPhotoUrls(dependencies, key));
  return actor.role === 'porter'
    ? { ...row, photos, outcome: null, outcomeNote: '' }
    : { ...row, photos };
}

/** The reporter follows an issue also after losing access to its property. */
export function publishIssueChange(
  { eventBus }: Dependencies,
  { propertyId, reporterId }: Pick<Issue, 'propertyId' | 'reporterId'>,
): void {
  eventBus.publish({ topic: 'issues', propertyId });
  eventBus.publish({ topic: 'issues', userId: reporterId });
}

export function getIssueUrl({ config }: Dependencies, issueId: string): string {
  return config.publicUrl + getIssuePath(issueId);
}

/** Throws `not_found` for another company's issue and `forbidden` for one that `actor` may not read. */
export async function assertIssueAccess(
  { database, clock }: Dependencies,
  actor: Actor,
  issueIds: string[],
): Promise<void> {
  const rows = await queries.selectIssueAccess(
    database,
    actor,
    issueIds,
    clock.now(),
  );
  const accessById = new Map(rows.map(row => [row.id, row.isReadable]));
  for (const issueId of issueIds) {
    if (!requireFound(accessById.get(issueId), `issue ${issueId}`)) {
      throw new ApiError(
        'forbidden',
        `user ${actor.userId} has no access to issue ${issueId}`,
      );
    }
  }
}

export async function getIssue(
  dependencies: Dependencies,
  actor: Actor,
  issueId: string,
): Promise<IssueDetail> {
  await assertIssueAccess(dependencies, actor, [issueId]);
  const row = await queries.selectIssue(dependencies.database, issueId);
  const events = await queries.selectTimeline(dependencies.database, issueId);
  const timeline = events.filter(
    event => actor.role !== 'porter' || event.kind !== 'outcome_recorded',
  );
  return { ...serializeIssue(dependencies, actor, row), timeline };
}

export async function listIssueRows(
  dependencies: Dependencies,
  actor: Actor,
  { cursor, limit, ...filter }: IssueListQuery,
): Promise<Page<queries.IssueRow>> {
  if (filter.outcome) {
    assertRole(actor, 'admin', 'manager');
  }
  if (filter.propertyId && actor.role !== 'porter') {
    await getAccessibleProperty(dependencies, actor, filter.propertyId);
  }
  const rows = await queries.selectIssues(dependencies.database, {
    filter,
    reader: { actor, now: dependencies.clock.now() },
    after: decodeCursor(cursor, issueSortKeySchema),
    limit: limit + 1,
  });
  return buildPage(rows, limit, ({ isUrgent, createdAt, id }) => ({
    isUrgent,
    createdAt,
    id,
  }));
}

/** Lists unresolved hazards first, then the newest issues. */
export async function listIssues(
  dependencies: Dependencies,
  actor: Actor,
  query: IssueListQuery,
): Promise<Page<Issue>> {
  const { items, nextCursor } = await listIssueRows(dependencies, actor, query);
  return {
    items: items.map(row => serializeIssue(dependencies, actor, row)),
    nextCursor,
  };
}

/** Lists a property's issues of one service date for a job, without an access check. */
export function listServiceDateIssues(
  { database }: Dependencies,
  { propertyId, serviceDate }: { propertyId: string; serviceDate: string },
): Promise<queries.IssueRow[]> {
  return queries.selectIssues(database, {
    filter: { propertyId, startDate: serviceDate, endDate: serviceDate },
    reader: null,
    limit: MAX_EXPORTED_ISSUE_COUNT,
  });
}

/** Returns the counts of each of the actor's properties that has an unresolved issue. */
export function listPropertyIssueCounts(
  { database, clock }: Dependencies,
  actor: Actor,
  propertyId?: string,
): Promise<queries.PropertyIssueCounts[]> {
  return queries.selectIssueCounts(database, actor, clock.now(), propertyId);
}

export async function getIssueCounts(
  dependencies: Dependencies,
  actor: Actor,
): Promise<IssueCounts> {
  const counts = await listPropertyIssueCounts(dependencies, actor);
  return {
    unacknowledgedCount: sumField(counts, 'unacknowledgedCount'),
    unresolvedCount: sumField(counts, 'unresolvedCount'),
  };
}
