import { and, eq, lt, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { issueEvents, issues } from '../../database/schema/issues.ts';
import { isAnyId } from '../../database/sqlHelpers.ts';
import type { IssueStatus } from '../../domain/issues.ts';
import type { Issue, OutcomeInput } from './schemas.ts';

type NewIssueEvent = Omit<typeof issueEvents.$inferInsert, 'issueId'>;
/** An event whose kind is the status that the issue enters. */
export type StatusEvent = NewIssueEvent & {
  kind: Exclude<IssueStatus, 'open'>;
};
type ChangedIssue = Pick<Issue, 'id' | 'propertyId' | 'reporterId'>;

const changedIssueColumns = {
  id: issues.id,
  propertyId: issues.propertyId,
  reporterId: issues.reporterId,
};

export async function insertIssueEvents(
  executor: Executor,
  issueIds: string[],
  event: NewIssueEvent,
): Promise<void> {
  if (issueIds.length > 0) {
    await executor
      .insert(issueEvents)
      .values(issueIds.map(issueId => ({ ...event, issueId })));
  }
}

/** Applies `event` to those of `issueIds` that have an earlier status, and returns them. */
export async function advanceStatus(
  transaction: Executor,
  issueIds: string[],
  event: StatusEvent,
): Promise<ChangedIssue[]> {
  // PostgreSQL orders an enum by declaration, which is the lifecycle order.
  const changedIssues = await transaction
    .update(issues)
    .set({ status: event.kind })
    .where(and(isAnyId(issues.id, issueIds), lt(issues.status, event.kind)))
    .returning(changedIssueColumns);
  await insertIssueEvents(
    transaction,
    changedIssues.map(issue => issue.id),
    event,
  );
  return changedIssues;
}

/** Returns undefined when the issue already has this outcome and note. */
export async function updateOutcome(
  executor: Executor,
  issueId: string,
  { outcome, note }: OutcomeInput,
): Promise<ChangedIssue | undefined> {
  const [changedIssue] = await executor
    .update(issues)
    .set({ outcome, outcomeNote: note })
    .where(
      and(
        eq(issues.id, issueId),
        sql`(outcome, outcome_note) is distinct from (${outcome}::issue_outcome, ${note}::text)`,
      ),
    )
    .returning(changedIssueColumns);
  return changedIssue;
}
