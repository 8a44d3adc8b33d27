import type { Dependencies } from '../../dependencies.ts';
import { calculateCompletionPct } from '../../domain/completion.ts';
import { getReportFileName } from '../../domain/fileNames.ts';
import { requireFound } from '../../errors.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import type { PdfFile } from '../../pdf/pdfResponse.ts';
import { getAccessibleProperty } from '../access/service.ts';
import { assertRole, type Actor } from '../auth/actor.ts';
import { selectDeliveries } from './deliveryQueries.ts';
import * as queries from './queries.ts';
import {
  reportSchema,
  reportSortKeySchema,
  type Report,
  type ReportListQuery,
} from './schemas.ts';

/** Lists the latest revision of each report, by date, latest first, then by property. */
export async function listReports(
  dependencies: Dependencies,
  actor: Actor,
  query: ReportListQuery,
): Promise<Page<Report>> {
  assertRole(actor, 'admin', 'manager');
  const { database, clock } = dependencies;
  if (query.propertyId) {
    await getAccessibleProperty(dependencies, actor, query.propertyId);
  }
  const after = decodeCursor(query.cursor, reportSortKeySchema);
  const rows = await queries.selectLatestReports(
    database,
    actor,
    { ...query, after, limit: query.limit + 1 },
    clock.now(),
  );
  const deliveryRows =
    actor.role === 'admin'
      ? await selectDeliveries(
          database,
          rows.map(row => row.id),
        )
      : null;
  const reports = rows.map(row =>
    // Parsing drops the internal columns, such as `pdfKey`.
    reportSchema.parse({
      ...row,
      completionPct: calculateCompletionPct(row),
      deliveries:
        deliveryRows
          ?.filter(({ reportId }) => reportId === row.id)
          .map(({ delivery }) => delivery) ?? null,
    }),
  );
  return buildPage(
    reports,
    query.limit,
    ({ serviceDate, propertyName, propertyId }) => ({
      serviceDate,
      propertyName,
      propertyId,
    }),
  );
}

/** Throws `not_found` for another company's report and `forbidden` for another manager's. */
export async function getAccessibleReport(
  dependencies: Dependencies,
  actor: Actor,
  reportId: string,
): Promise<queries.ReportRow> {
  assertRole(actor, 'admin', 'manager');
  const row = await queries.findReport(dependencies.database, reportId);
  const report = requireFound(
    row?.companyId === actor.companyId ? row : undefined,
    `report ${reportId}`,
  );
  await getAccessibleProperty(dependencies, actor, report.propertyId);
  return report;
}

/** Reads the PDF of `report` without an access check. */
export async function readStoredPdf(
  { mediaStore }: Dependencies,
  report: queries.ReportRow,
): Promise<PdfFile> {
  return {
    fileName: getReportFileName(report),
    content: requireFound(
      await mediaStore.get(report.pdfKey),
      `PDF of report ${report.id}`,
    ),
  };
}

export async function readReportPdf(
  dependencies: Dependencies,
  actor: Actor,
  reportId: string,
): Promise<PdfFile> {
  return readStoredPdf(
    dependencies,
    await getAccessibleReport(dependencies, actor, reportId),
  );
}
