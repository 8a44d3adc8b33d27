import { randomUUID } from 'node:crypto';
import { addHours, addSeconds, subMinutes } from 'date-fns';
import { and, desc, eq } from 'drizzle-orm';
import type { MediaStore } from '../../src/adapters/mediaStore.ts';
import type { Executor } from '../../src/database/connection.ts';
import { issueEvents, issues } from '../../src/database/schema/issues.ts';
import { notifications } from '../../src/database/schema/notifications.ts';
import { photos } from '../../src/database/schema/photos.ts';
import {
  buildings,
  properties,
  propertyManagers,
  units,
} from '../../src/database/schema/properties.ts';
import { shifts } from '../../src/database/schema/shifts.ts';
import { getSingleRow } from '../../src/database/sqlHelpers.ts';
import {
  ISSUE_STATUSES,
  isUnacknowledged,
  type IssueOutcome,
  type IssueStatus,
} from '../../src/domain/issues.ts';
import { buildIssueContent } from '../../src/features/issues/deliveryService.ts';
import { selectIssue } from '../../src/features/issues/queries.ts';
import {
  formatNotificationBody,
  formatNotificationTitle,
} from '../../src/features/notifications/wording.ts';
import {
  HAZARD_SAMPLE,
  ISSUE_SAMPLES,
  type IssueSample,
} from './issueSamples.ts';
import type { SeededCompany } from './seedCompany.ts';
import { renderDoorstepJpeg } from './seedPhotos.ts';

type NewIssue = typeof issues.$inferInsert & { status: IssueStatus };

const ADMIN_EMAIL = 'alex@summitvalet.example';
const HAZARD_PROPERTY_NAME = 'The Marlowe';
/** Its oldest issue predates its manager, so it is still open. */
const OPEN_ISSUE_PROPERTY_NAME = 'Juniper Flats';
/** Indexes into a property's shifts, newest first. Each is the shift of one issue. */
const SHIFT_INDEXES = [0, 0, 1, 2, 4, 6, 9, 11, 14, 17, 19, 22, 25];
const RECENT_STATUSES: IssueStatus[] = [
  'sent',
  'sent',
  'acknowledged',
  'acknowledged',
];
const OUTCOMES: { outcome: IssueOutcome | null; outcomeNote: string }[] = [
  { outcome: 'warned', outcomeNote: 'Emailed the resident the trash rules.' },
  { outcome: 'dismissed', outcomeNote: 'The resident moved in this week.' },
  { outcome: 'fined', outcomeNote: '$25 added to the ledger.' },
  { outcome: null, outcomeNote: '' },
  { outcome: 'warned', outcomeNote: '' },
];

function getCyclicItem<Item>(items: Item[], index: number): Item {
  return getSingleRow(items.slice(index % items.length));
}

function getSeededStatus(propertyName: string, index: number): IssueStatus {
  const isOldest = index === SHIFT_INDEXES.length - 1;
  if (isOldest && propertyName === OPEN_ISSUE_PROPERTY_NAME) {
    return 'open';
  }
  return RECENT_STATUSES[index] ?? 'resolved';
}

function listSamplePhotos({
  category,
  unitNumber,
  photoSubjects,
}: IssueSample) {
  return photoSubjects.map((subject, index) => ({
    storageKey: `seed/${category}-${index}.jpg`,
    drawing: { unitNumber, subject, seed: Number(unitNumber) },
  }));
}

async function seedIssuePhotos(mediaStore: MediaStore): Promise<void> {
  await Promise.all(
    [HAZARD_SAMPLE, ...ISSUE_SAMPLES]
      .flatMap(listSamplePhotos)
      .map(async ({ storageKey, drawing }) =>
        mediaStore.put(storageKey, await renderDoorstepJpeg(drawing)),
      ),
  );
}

function buildTimeline(issue: NewIssue, managerId: string, adminId: string) {
  const { id: issueId, createdAt, outcome, outcomeNote } = issue;
  const hasReached = (status: IssueStatus) =>
    ISSUE_STATUSES.indexOf(issue.status) >= ISSUE_STATUSES.indexOf(status);
  const managerEvent = {
    issueId,
    userId: managerId,
    occurredAt: addHours(createdAt, 12),
  };
  const events: (typeof issueEvents.$inferInsert)[] = [
    {
      issueId,
      kind: 'reported',
      userId: issue.reporterId,
      occurredAt: createdAt,
    },
  ];
  if (hasReached('sent')) {
    events.push({
      ...managerEvent,
      kind: 'sent',
      occurredAt: addSeconds(createdAt, 5),
    });
  }
  if (hasReached('acknowledged')) {
    events.push({ ...managerEvent, kind: 'acknowledged' });
  }
  if (outcome) {
    events.push({
      ...managerEvent,
      kind: 'outcome_recorded',
      outcome,
      note: outcomeNote,
    });
  }
  if (hasReached('resolved')) {
    events.push({
      issueId,
      kind: 'resolved',
      userId: adminId,
      occurredAt: addHours(createdAt, 19),
      note: issue.type === 'debris' ? 'Hauled away by the bulk truck.' : '',
    });
  }
  return events;
}

async function seedNotification(
  transaction: Executor,
  issueId: string,
  userId: string,
): Promise<void> {
  const issue = await selectIssue(transaction, issueId);
  const content = buildIssueContent('issue_reported', issue);
  await transaction.insert(notifications).values({
    id: randomUUID(),
    userId,
    title: formatNotificationTitle(content),
    body: formatNotificationBody(content),
    content,
    createdAt: issue.createdAt,
    readAt: issue.status === 'sent' ? null : issue.createdAt,
  });
}

async function seedPropertyIssues(
  transaction: Executor,
  company: SeededCompany,
  property: { id: string; name: string; managerId: string },
  propertyIndex: number,
): Promise<void> {
  const adminId = company.getUserId(ADMIN_EMAIL);
  const shiftRows = await transaction
    .selectDistinctOn([shifts.serviceDate])
    .from(shifts)
    .where(eq(shifts.propertyId, property.id))
    .orderBy(desc(shifts.serviceDate));
  const unitRows = await transaction
    .select({ id: units.id, number: units.number })
    .from(units)
    .innerJoin(buildings, eq(buildings.id, units.buildingId))
    .where(
      and(eq(buildings.propertyId, property.id), eq(buildings.sortOrder, 1)),
    );

  const entries = SHIFT_INDEXES.map((shiftIndex, index) => {
    const shift = getCyclicItem(shiftRows, shiftIndex);
    const sample =
      index === 0 && property.name === HAZARD_PROPERTY_NAME
        ? HAZARD_SAMPLE
        : getCyclicItem(ISSUE_SAMPLES, index + propertyIndex * 2);
    const createdAt = subMinutes(
      shift.lastActivityAt,
      2 + ((index * 13 + propertyIndex * 5) % 25),
    );
    const photoRows = listSamplePhotos(sample).map(({ storageKey }) => ({
      photoKey: randomUUID(),
      uploaderId: shift.porterId,
      storageKey,
      sha256: randomUUID(),
      uploadedAt: createdAt,
    }));
    const status = getSeededStatus(property.name, index);
    const issue: NewIssue = {
      ...sample,
      ...(isUnacknowledged(status) ? {} : getCyclicItem(OUTCOMES, index)),
      id: randomUUID(),
      companyId: company.id,
      propertyId: property.id,
      unitId: unitRows.find(unit => unit.number === sample.unitNumber)?.id,
      reporterId: shift.porterId,
      photoKeys: photoRows.map(photo => photo.photoKey),
      serviceDate: shift.serviceDate,
      createdAt,
      receivedAt: createdAt,
      status,
    };
    return { issue, photoRows };
  });
  const newIssues = entries.map(entry => entry.issue);
  await transaction
    .insert(photos)
    .values(entries.flatMap(entry => entry.photoRows));
  await transaction.insert(issues).values(newIssues);
  await transaction
    .insert(issueEvents)
    .values(
      newIssues.flatMap(issue =>
        buildTimeline(issue, property.managerId, adminId),
      ),
    );
  for (const issue of newIssues.slice(0, RECENT_STATUSES.length)) {
    await seedNotification(transaction, issue.id, property.managerId);
    if (issue.category === 'hazard') {
      await seedNotification(transaction, issue.id, adminId);
    }
  }
}

/** Adds four weeks of issues to each property, with the managers' recent notifications. */
export async function seedIssues(
  transaction: Executor,
  mediaStore: MediaStore,
  company: SeededCompany,
): Promise<void> {
  await seedIssuePhotos(mediaStore);
  const propertyRows = await transaction
    .selectDistinctOn([properties.name], {
      id: properties.id,
      name: properties.name,
      managerId: propertyManagers.userId,
    })
    .from(properties)
    .innerJoin(propertyManagers, eq(propertyManagers.propertyId, properties.id))
    .orderBy(properties.name);
  for (const [index, property] of propertyRows.entries()) {
    await seedPropertyIssues(transaction, company, property, index);
  }
}
