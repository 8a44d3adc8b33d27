import { addMinutes, subDays } from 'date-fns';
import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { NotificationContent } from '../notifications/contentSchemas.ts';
import { notifyUsers, sendPush } from '../notifications/service.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import * as queries from './deliveryQueries.ts';
import { sendIssueMail } from './issueMail.ts';
import { advanceStatus } from './lifecycleQueries.ts';
import { selectIssue, type IssueRow } from './queries.ts';
import { deliverIssueJob } from './schemas.ts';
import { publishIssueChange } from './service.ts';

const DELIVERY_DEADLINE_MINUTES = 5;
/** A newly linked manager is notified of the open issues of this period. */
const OPEN_ISSUE_DELIVERY_DAYS = 7;

type IssueContent = Extract<NotificationContent, { issueId: string }>;

export function buildIssueContent(
  kind: IssueContent['kind'],
  { id, propertyId, propertyName, type, category, unit }: IssueRow,
): IssueContent {
  const unitNumber = unit?.number ?? null;
  return {
    kind,
    issueId: id,
    propertyId,
    propertyName,
    type,
    category,
    unitNumber,
  };
}

function alertAdmins(
  transaction: Executor,
  companyId: string,
  content: IssueContent,
): Promise<void> {
  return notifyUsers(transaction, {
    recipients: { adminsOfCompanyId: companyId },
    idempotencyKey: content.issueId,
    content,
  });
}

/** Enqueues one job for each manager and channel, so that each retries alone. Returns their number. */
async function enqueueDeliveries(
  transaction: Executor,
  filter: queries.OpenIssueFilter,
  now: Date,
): Promise<number> {
  const deliveryIds = await queries.insertMissingDeliveries(
    transaction,
    filter,
    addMinutes(now, DELIVERY_DEADLINE_MINUTES),
  );
  for (const deliveryId of deliveryIds) {
    await enqueueJob(transaction, deliverIssueJob, { deliveryId });
  }
  return deliveryIds.length;
}

/** Notifies the managers of a new issue, and the admins when it has no manager or is a hazard. */
export async function enqueueIssueNotices(
  transaction: Executor,
  companyId: string,
  issue: IssueRow,
  now: Date,
): Promise<void> {
  const deliveryCount = await enqueueDeliveries(
    transaction,
    { issueId: issue.id },
    now,
  );
  if (deliveryCount === 0) {
    const content = buildIssueContent('issue_no_manager', issue);
    await alertAdmins(transaction, companyId, content);
  } else if (issue.isUrgent) {
    const content = buildIssueContent('issue_reported', issue);
    await alertAdmins(transaction, companyId, content);
  }
}

export async function deliverIssue(
  dependencies: Dependencies,
  { deliveryId }: { deliveryId: string },
): Promise<void> {
  const { database, clock } = dependencies;
  const delivery = await queries.findPendingDelivery(database, deliveryId);
  if (!delivery) {
    return;
  }
  const userId = delivery.managerId;
  const issue = await selectIssue(database, delivery.issueId);
  if (delivery.channel === 'push') {
    const content = buildIssueContent('issue_reported', issue);
    await sendPush(dependencies, { id: deliveryId, userId, content });
  } else {
    await sendIssueMail(dependencies, delivery, issue);
  }

  const acceptedAt = clock.now();
  await database.transaction(async transaction => {
    await queries.markDeliveryAccepted(transaction, deliveryId, acceptedAt);
    await advanceStatus(transaction, [issue.id], {
      kind: 'sent',
      userId,
      occurredAt: acceptedAt,
    });
  });
  publishIssueChange(dependencies, issue);
}

/** Sends recent open issues to the managers who were linked after the report. */
export async function deliverOpenIssues({
  database,
  clock,
}: Dependencies): Promise<void> {
  const now = clock.now();
  const receivedAfter = subDays(now, OPEN_ISSUE_DELIVERY_DAYS);
  await database.transaction(transaction =>
    enqueueDeliveries(transaction, { receivedAfter }, now),
  );
}

/** Alerts admins of each issue that reached no manager before the delivery deadline. */
export async function checkIssueDeliveries({
  database,
  clock,
}: Dependencies): Promise<void> {
  await database.transaction(async transaction => {
    const checks = await queries.completeDueDeliveryChecks(
      transaction,
      clock.now(),
    );
    for (const check of checks.filter(({ isUndelivered }) => isUndelivered)) {
      const issue = await selectIssue(transaction, check.issueId);
      const content = buildIssueContent('issue_undelivered', issue);
      await alertAdmins(transaction, check.companyId, content);
    }
  });
}
