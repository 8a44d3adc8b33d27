import type { ComplianceSummary } from '../src/services/complianceQueries';
import type { NightlyReport } from '../src/services/reportQueries';

const COMPLETION = {
  unitCount: 10,
  collectedCount: 8,
  noBinCount: 1,
  skippedCount: 0,
  completionPct: 88.9,
};

export function buildReport(
  overrides: Partial<NightlyReport> = {},
): NightlyReport {
  return {
    ...COMPLETION,
    id: 'report-1',
    propertyId: 'property-1',
    propertyName: 'Alder Creek',
    timezone: 'America/Chicago',
    serviceDate: '2027-01-06',
    revision: 1,
    isServiced: true,
    issueCount: 1,
    generatedAt: '2027-01-07T13:00:00.000Z',
    deliveredAt: '2027-01-07T13:00:01.000Z',
    earlierRevisions: [],
    deliveries: null,
    ...overrides,
  };
}

export function buildComplianceSummary(
  overrides: Partial<ComplianceSummary> = {},
): ComplianceSummary {
  return {
    propertyName: 'Alder Creek',
    startDate: '2026-12-11',
    endDate: '2027-01-07',
    servicedDates: { count: 26, totalCount: 27, pct: 96.3 },
    onTimeStarts: { count: 25, totalCount: 27, pct: 92.6 },
    completion: COMPLETION,
    photoCoverage: { count: 8, totalCount: 10, pct: 80 },
    series: [],
    violationCount: 2,
    violationsByCategory: [{ category: 'leaking', violationCount: 2 }],
    repeatUnits: [],
    acknowledgement: {
      acknowledgedCount: 1,
      unacknowledgedCount: 1,
      medianMinutes: 90,
    },
    ...overrides,
  };
}
