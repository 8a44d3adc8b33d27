import type { Dependencies } from '../../dependencies.ts';
import { formatNumber } from '../../domain/numberFormat.ts';
import { sendBrandedMail } from '../../emails/brandedMail.tsx';
import type { MailContent } from '../../emails/mailContent.ts';
import { readMailPhotos } from '../../emails/mailPhotos.ts';
import { formatServiceDate } from '../../formatting/dates.ts';
import {
  formatIssueTitle,
  formatUnitLocation,
} from '../../formatting/labels.ts';
import type { IssueRow } from '../issues/queries.ts';
import { listServiceDateIssues } from '../issues/service.ts';
import { getServiceDateUrl } from './contentService.ts';
import type { PendingDelivery } from './deliveryQueries.ts';
import type { ReportRow } from './queries.ts';
import { readStoredPdf } from './service.ts';
import {
  formatCompletionBasis,
  formatCompletionPct,
  formatHeadline,
  listStatusCounts,
} from './wording.ts';

const MAX_SHOWN_ISSUE_COUNT = 3;

function formatSubject(report: ReportRow): string {
  const title = report.revision > 1 ? 'corrected report' : 'nightly report';
  const result = report.isServiced
    ? `${formatNumber(report.collectedCount)} of ${formatNumber(report.unitCount - report.noBinCount)} collected`
    : 'not serviced';
  return `${report.propertyName}: ${title} for ${formatServiceDate(report.serviceDate)} (${result})`;
}

function listDetails(report: ReportRow): MailContent['details'] {
  return [
    { label: 'Completion', value: formatCompletionPct(report) },
    ...listStatusCounts(report).map(({ label, count }) => ({
      label,
      value: formatNumber(count),
    })),
    { label: 'Issues raised', value: formatNumber(report.issueCount) },
  ];
}

function formatIssueLine(issue: IssueRow): string {
  const location = issue.unit ? ` (${formatUnitLocation(issue.unit)})` : '';
  return `Reported: ${formatIssueTitle(issue)}${location}`;
}

function listFirstPhotos(issues: IssueRow[]) {
  return issues.flatMap(issue =>
    issue.photoKeys
      .slice(0, 1)
      .map(photoKey => ({ photoKey, caption: formatIssueTitle(issue) })),
  );
}

export async function sendReportMail(
  dependencies: Dependencies,
  delivery: PendingDelivery,
  report: ReportRow,
): Promise<void> {
  const { propertyName, serviceDate } = report;
  const { fileName, content } = await readStoredPdf(dependencies, report);
  const issues = await listServiceDateIssues(dependencies, report);
  const shownIssues = issues.slice(0, MAX_SHOWN_ISSUE_COUNT);
  const { hostname } = new URL(dependencies.config.publicUrl);
  await sendBrandedMail(dependencies, report.companyId, {
    to: delivery.managerEmail,
    subject: formatSubject(report),
    messageId: `<report.${delivery.id}@${hostname}>`,
    heading: formatHeadline(report),
    subheading: `${propertyName} · ${formatServiceDate(serviceDate, 'long')}`,
    warning:
      report.revision > 1
        ? 'Correction: records that arrived late changed the totals. This report replaces the earlier one.'
        : undefined,
    paragraphs: [
      `${formatCompletionBasis(report)} The full report is attached.`,
      ...shownIssues.map(formatIssueLine),
    ],
    photos: await readMailPhotos(dependencies, listFirstPhotos(shownIssues)),
    details: listDetails(report),
    button: {
      label: 'See this night in the portal',
      url: getServiceDateUrl(dependencies, report),
    },
    footnote: `You get this email because you manage ${propertyName}.`,
    attachments: [
      { filename: fileName, content, contentType: 'application/pdf' },
    ],
  });
}
