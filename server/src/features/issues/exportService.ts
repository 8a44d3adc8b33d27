import type { Dependencies } from '../../dependencies.ts';
import {
  MAX_EXPORTED_ISSUE_COUNT,
  VIOLATION_HISTORY_DAYS,
} from '../../domain/issues.ts';
import { ApiError } from '../../errors.ts';
import { formatTime } from '../../formatting/dates.ts';
import {
  ISSUE_CATEGORY_LABELS,
  ISSUE_OUTCOME_LABELS,
  ISSUE_STATUS_LABELS,
  ISSUE_TYPE_LABELS,
} from '../../formatting/labels.ts';
import type { CsvRow } from '../../http/csvResponse.ts';
import { assertRole, type Actor } from '../auth/actor.ts';
import { getLocalDate } from '../schedule/serviceWindow.ts';
import type { IssueRow } from './queries.ts';
import type { IssueFilter } from './schemas.ts';
import { getIssueUrl, listIssueRows } from './service.ts';

const HEADER_ROW = [
  'Service date',
  'Property',
  'Building',
  'Unit',
  'Type',
  'Category',
  `Violations in ${VIOLATION_HISTORY_DAYS} days`,
  'Status',
  'Outcome',
  'Manager note',
  'Porter note',
  'Porter',
  'Reported (property time)',
  'Photos and details',
];

function buildCsvRow(dependencies: Dependencies, issue: IssueRow): CsvRow {
  const { createdAt, timezone } = issue;
  return [
    issue.serviceDate,
    issue.propertyName,
    issue.unit?.buildingLabel ?? null,
    issue.unit?.number ?? null,
    ISSUE_TYPE_LABELS[issue.type],
    issue.category && ISSUE_CATEGORY_LABELS[issue.category],
    issue.violationCount,
    ISSUE_STATUS_LABELS[issue.status],
    issue.outcome && ISSUE_OUTCOME_LABELS[issue.outcome],
    issue.outcomeNote,
    issue.note,
    issue.reporterName,
    `${getLocalDate(createdAt, timezone)} ${formatTime(createdAt, timezone)}`,
    getIssueUrl(dependencies, issue.id),
  ];
}

/** Returns the billing export, oldest issue first, with its header row. */
export async function listIssueCsvRows(
  dependencies: Dependencies,
  actor: Actor,
  filter: IssueFilter,
): Promise<CsvRow[]> {
  assertRole(actor, 'admin', 'manager');
  const { items, nextCursor } = await listIssueRows(dependencies, actor, {
    ...filter,
    cursor: undefined,
    limit: MAX_EXPORTED_ISSUE_COUNT,
  });
  if (nextCursor) {
    throw new ApiError(
      'export_too_large',
      `the filter matches more than the limit of ${MAX_EXPORTED_ISSUE_COUNT} issues`,
    );
  }
  const rows = items
    .sort(
      (first, second) => first.createdAt.getTime() - second.createdAt.getTime(),
    )
    .map(issue => buildCsvRow(dependencies, issue));
  return [HEADER_ROW, ...rows];
}
