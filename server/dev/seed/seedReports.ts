import { eq, sql } from 'drizzle-orm';
import type { MediaStore } from '../../src/adapters/mediaStore.ts';
import type { Executor } from '../../src/database/connection.ts';
import { properties } from '../../src/database/schema/properties.ts';
import { nightlyReports } from '../../src/database/schema/reports.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { loadReportContent } from '../../src/features/reports/contentService.ts';
import { renderReportPdf } from '../../src/features/reports/document/renderReportPdf.ts';
import { selectSendTime } from '../../src/features/reports/requestQueries.ts';

const PDF_KEY_PREFIX = 'seed/reports/';

/** Adds a delivered report, without its PDF, for each date that is due. The scheduler then has no backlog. */
export async function seedReports(
  transaction: Executor,
  now: Date,
): Promise<void> {
  const isSameDate = sql`(property_id, service_date) = (summary.property_id, summary.service_date)`;
  await transaction.execute(sql`
    with reports as (
      insert into nightly_reports (
        company_id, property_id, service_date, revision, pdf_key, generated_at, delivered_at,
        unit_count, collected_count, no_bin_count, skipped_count, is_serviced, issue_count
      )
      select
        companies.id, property_id, service_date, 1, ${PDF_KEY_PREFIX}::text || gen_random_uuid(),
        ${selectSendTime()}, ${selectSendTime()},
        sum(unit_count), sum(collected_count), sum(no_bin_count), sum(skipped_count),
        exists (select from shifts where ${isSameDate}),
        (select count(*) from issues where ${isSameDate})
      from building_summaries as summary
      join properties on properties.id = property_id
      join companies on companies.id = company_id
      where not is_cancelled and ${selectSendTime()} <= ${now}
      group by companies.id, property_id, service_date
      returning id, property_id, service_date, delivered_at
    ), deliveries as (
      insert into report_deliveries (report_id, manager_id, accepted_at)
      select id, user_id, delivered_at from reports join property_managers using (property_id)
    )
    update service_summaries set is_report_requested = true
    where (property_id, service_date) in (select property_id, service_date from reports)
  `);
}

/** Returns a media store that renders the PDF of a seeded report when it is read. */
export function addSeededReports(dependencies: Dependencies): MediaStore {
  const { database, mediaStore } = dependencies;

  async function renderSeededPdf(
    pdfKey: string,
  ): Promise<Buffer<ArrayBuffer> | null> {
    const [report] = await database
      .select({
        property: properties,
        serviceDate: nightlyReports.serviceDate,
        generatedAt: nightlyReports.generatedAt,
      })
      .from(nightlyReports)
      .innerJoin(properties, eq(properties.id, nightlyReports.propertyId))
      .where(eq(nightlyReports.pdfKey, pdfKey));
    if (!report) {
      return null;
    }
    const content = await loadReportContent(dependencies, report);
    return renderReportPdf({
      ...content,
      previousReport: undefined,
      generatedAt: report.generatedAt,
    });
  }

  return {
    ...mediaStore,
    get: storageKey =>
      storageKey.startsWith(PDF_KEY_PREFIX)
        ? renderSeededPdf(storageKey)
        : mediaStore.get(storageKey),
  };
}
