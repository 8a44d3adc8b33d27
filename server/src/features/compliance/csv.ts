import type { IssueCategory } from '../../domain/issues.ts';
import { ISSUE_CATEGORY_LABELS } from '../../formatting/labels.ts';
import { createCsvResponse, type CsvRow } from '../../http/csvResponse.ts';
import type { ComplianceDate, ComplianceSummary, Ratio } from './schemas.ts';

export function formatViolationCategory(
  category: IssueCategory | null,
): string {
  return category ? ISSUE_CATEGORY_LABELS[category] : 'No category';
}

function buildRatioRow(
  label: string,
  { count, totalCount, pct }: Ratio,
): CsvRow {
  return [label, count, totalCount, pct];
}

function buildTotalRows(summary: ComplianceSummary): CsvRow[] {
  const { completion, acknowledgement } = summary;
  return [
    ['Measure', 'Count', 'Out of', 'Percent'],
    buildRatioRow('Nights serviced', summary.servicedDates),
    buildRatioRow('On-time starts', summary.onTimeStarts),
    [
      'Completion',
      completion.collectedCount,
      completion.unitCount - completion.noBinCount,
      completion.completionPct,
    ],
    ['No bin out', completion.noBinCount, completion.unitCount],
    ['Skipped', completion.skippedCount, completion.unitCount],
    buildRatioRow('Photo coverage', summary.photoCoverage),
    ['Violations', summary.violationCount],
    ['Issues acknowledged', acknowledgement.acknowledgedCount],
    ['Issues waiting', acknowledgement.unacknowledgedCount],
    ['Median minutes to acknowledge', acknowledgement.medianMinutes],
  ];
}

function buildSeriesRows(series: ComplianceDate[]): CsvRow[] {
  return [
    [
      'Service date',
      'Serviced',
      'Routes',
      'On-time starts',
      'Units',
      'Collected',
      'No bin out',
      'Skipped',
      'With photo',
      'Completion percent',
    ],
    ...series.map(entry => [
      entry.serviceDate,
      entry.isServiced ? 'Yes' : 'No',
      entry.scheduledStartCount,
      entry.onTimeStartCount,
      entry.unitCount,
      entry.collectedCount,
      entry.noBinCount,
      entry.skippedCount,
      entry.photoCount,
      entry.completionPct,
    ]),
  ];
}

/** Returns `summary` as a CSV download of several tables, separated by empty rows. */
export function createComplianceCsvResponse(
  summary: ComplianceSummary,
): Response {
  const { propertyName, startDate, endDate } = summary;
  return createCsvResponse(`compliance-${startDate}-to-${endDate}.csv`, [
    ['Property', 'From', 'To'],
    [propertyName, startDate, endDate],
    [],
    ...buildTotalRows(summary),
    [],
    ...buildSeriesRows(summary.series),
    [],
    ['Violation category', 'Violations'],
    ...summary.violationsByCategory.map(({ category, violationCount }) => [
      formatViolationCategory(category),
      violationCount,
    ]),
    [],
    ['Repeat unit', 'Building', 'Violations', 'Latest'],
    ...summary.repeatUnits.map(unit => [
      unit.number,
      unit.buildingLabel,
      unit.violationCount,
      unit.lastServiceDate,
    ]),
  ]);
}
