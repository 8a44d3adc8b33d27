import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { sumUnitCounts } from '../../domain/completion.ts';
import { notifyUsers } from '../notifications/service.ts';
import { loadReportContent, type ReportOptions } from './contentService.ts';
import { enqueueDeliveries } from './deliveryService.ts';
import { renderReportPdf } from './document/renderReportPdf.ts';
import { insertReport, type NewReport } from './queries.ts';

/** Returns false when another worker has published this revision. */
async function publishReport(
  transaction: Executor,
  report: NewReport,
  propertyName: string,
): Promise<boolean> {
  const reportId = await insertReport(transaction, report);
  if (!reportId) {
    return false;
  }
  const { propertyId, serviceDate } = report;
  await enqueueDeliveries(transaction, reportId);
  await notifyUsers(transaction, {
    recipients: { managersOfPropertyId: propertyId },
    idempotencyKey: reportId,
    content: {
      kind: 'report_ready',
      reportId,
      propertyId,
      propertyName,
      serviceDate,
    },
  });
  return true;
}

/** Stores the next revision of a report and enqueues its emails. Does nothing when the totals are unchanged. */
export async function generateReport(
  dependencies: Dependencies,
  options: ReportOptions,
): Promise<void> {
  const { database, mediaStore } = dependencies;
  const { property, serviceDate } = options;
  const content = await loadReportContent(dependencies, options);
  const { previousReport } = content;
  const totals = sumUnitCounts(content.progress.buildings);
  const isCancelled = content.services.every(service => service.isCancelled);
  const isUnchanged =
    previousReport &&
    isDeepStrictEqual(sumUnitCounts([previousReport]), totals);
  if (isCancelled || isUnchanged) {
    return;
  }

  const report: NewReport = {
    ...totals,
    companyId: property.companyId,
    propertyId: property.id,
    serviceDate,
    revision: (previousReport?.revision ?? 0) + 1,
    pdfKey: `reports/${serviceDate}/${randomUUID()}.pdf`,
    isServiced: content.isServiced,
    issueCount: content.issues.length,
    generatedAt: content.generatedAt,
  };
  await mediaStore.put(report.pdfKey, await renderReportPdf(content));
  const isPublished = await database.transaction(transaction =>
    publishReport(transaction, report, property.name),
  );
  if (!isPublished) {
    await mediaStore.delete(report.pdfKey);
  }
}
