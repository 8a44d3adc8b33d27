import { and, desc, eq, getTableColumns, lt, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { properties } from '../../database/schema/properties.ts';
import { nightlyReports } from '../../database/schema/reports.ts';
import { isAccessibleProperty } from '../access/queries.ts';
import type { Actor } from '../auth/actor.ts';
import type { PropertyDate } from '../summaries/queries.ts';
import type { Report, ReportListQuery, ReportSortKey } from './schemas.ts';

type StoredReport = typeof nightlyReports.$inferSelect;
export type NewReport = typeof nightlyReports.$inferInsert;
export type ReportRow = StoredReport &
  Pick<Report, 'propertyName' | 'timezone' | 'earlierRevisions'>;

const isLatestRevision = eq(nightlyReports.isSuperseded, false);

function isReportOf({
  propertyId,
  serviceDate,
}: PropertyDate): SQL | undefined {
  return and(
    eq(nightlyReports.propertyId, propertyId),
    eq(nightlyReports.serviceDate, serviceDate),
  );
}

function selectReportRows(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<ReportRow[]> {
  return executor
    .select({
      ...getTableColumns(nightlyReports),
      propertyName: properties.name,
      timezone: properties.timezone,
      earlierRevisions: sql<Report['earlierRevisions']>`(
        select coalesce(json_agg(json_build_object('id', earlier.id, 'revision', earlier.revision) order by earlier.revision), '[]')
        from nightly_reports as earlier
        where (earlier.property_id, earlier.service_date) = (nightly_reports.property_id, nightly_reports.service_date)
          and earlier.revision < nightly_reports.revision
      )`,
    })
    .from(nightlyReports)
    .innerJoin(properties, eq(properties.id, nightlyReports.propertyId))
    .where(condition)
    .orderBy(desc(nightlyReports.serviceDate), properties.name, properties.id)
    .limit(limit);
}

export async function findReport(
  executor: Executor,
  reportId: string,
): Promise<ReportRow | undefined> {
  const [report] = await selectReportRows(
    executor,
    eq(nightlyReports.id, reportId),
    1,
  );
  return report;
}

export async function findLatestReport(
  executor: Executor,
  propertyDate: PropertyDate,
): Promise<ReportRow | undefined> {
  const [report] = await selectReportRows(
    executor,
    and(isReportOf(propertyDate), isLatestRevision),
    1,
  );
  return report;
}

export function selectLatestReports(
  executor: Executor,
  actor: Actor,
  {
    propertyId,
    date,
    limit,
    after,
  }: ReportListQuery & { after?: ReportSortKey },
  now: Date,
): Promise<ReportRow[]> {
  const { serviceDate } = nightlyReports;
  const condition = and(
    isLatestRevision,
    eq(nightlyReports.companyId, actor.companyId),
    isAccessibleProperty(nightlyReports.propertyId, actor.userId, now),
    propertyId ? eq(nightlyReports.propertyId, propertyId) : undefined,
    date ? eq(serviceDate, date) : undefined,
    after &&
      sql`${serviceDate} <= ${after.serviceDate} and (
        ${serviceDate} < ${after.serviceDate}
        or (${properties.name}, ${properties.id}) > (${after.propertyName}, ${after.propertyId})
      )`,
  );
  return selectReportRows(executor, condition, limit);
}

/** Adds a revision and supersedes the earlier ones. Returns its id, or undefined when that revision exists. */
export async function insertReport(
  transaction: Executor,
  report: NewReport,
): Promise<string | undefined> {
  const [inserted] = await transaction
    .insert(nightlyReports)
    .values(report)
    .onConflictDoNothing()
    .returning({ id: nightlyReports.id });
  await transaction
    .update(nightlyReports)
    .set({ isSuperseded: true })
    .where(
      and(isReportOf(report), lt(nightlyReports.revision, report.revision)),
    );
  return inserted?.id;
}
