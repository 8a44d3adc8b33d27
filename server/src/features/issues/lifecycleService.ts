import type { Dependencies } from '../../dependencies.ts';
import { assertRole, type Actor } from '../auth/actor.ts';
import { markNotificationsRead } from '../notifications/inboxService.ts';
import * as queries from './lifecycleQueries.ts';
import type { OutcomeInput } from './schemas.ts';
import { assertIssueAccess, publishIssueChange } from './service.ts';

async function advanceIssues(
  dependencies: Dependencies,
  actor: Actor,
  issueIds: string[],
  event: Pick<queries.StatusEvent, 'kind' | 'note'>,
): Promise<number> {
  const { database, clock } = dependencies;
  await assertIssueAccess(dependencies, actor, issueIds);
  const changedIssues = await database.transaction(transaction =>
    queries.advanceStatus(transaction, issueIds, {
      ...event,
      userId: actor.userId,
      occurredAt: clock.now(),
    }),
  );
  changedIssues.forEach(issue => publishIssueChange(dependencies, issue));
  await markNotificationsRead(dependencies, actor, { issueIds });
  return changedIssues.length;
}

/** Returns the number of changed issues. Changes none when one of `issueIds` is refused. */
export async function acknowledgeIssues(
  dependencies: Dependencies,
  actor: Actor,
  issueIds: string[],
): Promise<number> {
  assertRole(actor, 'manager');
  return advanceIssues(dependencies, actor, issueIds, { kind: 'acknowledged' });
}

/** Resolves issues of any status and returns the number that changed. */
export async function resolveIssues(
  dependencies: Dependencies,
  actor: Actor,
  issueIds: string[],
  note = '',
): Promise<number> {
  assertRole(actor, 'admin');
  return advanceIssues(dependencies, actor, issueIds, {
    kind: 'resolved',
    note,
  });
}

/** Acknowledges the issue and replaces its outcome. The timeline keeps earlier outcomes. */
export async function recordIssueOutcome(
  dependencies: Dependencies,
  actor: Actor,
  issueId: string,
  input: OutcomeInput,
): Promise<void> {
  const { database, clock } = dependencies;
  await acknowledgeIssues(dependencies, actor, [issueId]);
  const changedIssue = await database.transaction(async transaction => {
    const issue = await queries.updateOutcome(transaction, issueId, input);
    if (issue) {
      await queries.insertIssueEvents(transaction, [issueId], {
        ...input,
        kind: 'outcome_recorded',
        userId: actor.userId,
        occurredAt: clock.now(),
      });
    }
    return issue;
  });
  if (changedIssue) {
    publishIssueChange(dependencies, changedIssue);
  }
}
