import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../errors.ts';
import { convertToServerTime, type DeviceInfo } from '../../http/deviceInfo.ts';
import { getUploadProperty } from '../access/uploadService.ts';
import { assertRecordedWhileActive, type Actor } from '../auth/actor.ts';
import { getLocalDate } from '../schedule/serviceWindow.ts';
import { enqueueIssueNotices } from './deliveryService.ts';
import { insertIssueEvents } from './lifecycleQueries.ts';
import { selectIssue } from './queries.ts';
import * as queries from './reportingQueries.ts';
import type { Issue, IssueInput } from './schemas.ts';
import { publishIssueChange, serializeIssue } from './service.ts';

/**
 * Stores an issue and enqueues its notices. Idempotent by `input.id`. The state of the
 * assignment, property and unit is no reason for a refusal.
 */
export async function reportIssue(
  dependencies: Dependencies,
  actor: Actor,
  input: IssueInput,
  device: DeviceInfo,
): Promise<Issue> {
  const { database, clock } = dependencies;
  const { companyId, userId } = actor;
  const receivedAt = clock.now();
  const createdAt = convertToServerTime(input.createdAt, device, receivedAt);
  assertRecordedWhileActive(actor, createdAt);
  const property = await getUploadProperty(dependencies, actor, input);
  const serviceDate =
    (await queries.findServiceDateAt(database, property.id, createdAt)) ??
    getLocalDate(createdAt, property.timezone);

  const issue = await database.transaction(async transaction => {
    const isInserted = await queries.insertIssue(transaction, {
      ...input,
      companyId,
      reporterId: userId,
      serviceDate,
      createdAt,
      receivedAt,
    });
    const stored = await selectIssue(transaction, input.id);
    if (isInserted) {
      await insertIssueEvents(transaction, [input.id], {
        kind: 'reported',
        userId,
        occurredAt: createdAt,
      });
      await enqueueIssueNotices(transaction, companyId, stored, receivedAt);
    }
    return stored;
  });
  if (issue.reporterId !== userId || issue.propertyId !== property.id) {
    throw new ApiError(
      'id_conflict',
      `issue ${input.id} exists with a different reporter or propertyId`,
    );
  }
  publishIssueChange(dependencies, issue);
  return serializeIssue(dependencies, actor, issue);
}
