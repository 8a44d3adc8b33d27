import type { FC } from 'hono/jsx';
import { documentText, downloadOutline } from 'ionicons/icons';
import { formatPercent } from '../../domain/numberFormat.ts';
import type { Report } from '../../features/reports/schemas.ts';
import {
  getReportStatus,
  REPORT_STATUS_LABELS,
  type ReportStatus,
} from '../../features/reports/wording.ts';
import { formatServiceDate } from '../../formatting/dates.ts';
import { formatCount } from '../../formatting/quantities.ts';
import { formatCompletionCounts } from '../components/completionText.ts';
import { EmptyState } from '../components/EmptyState.tsx';
import { Icon } from '../components/Icon.tsx';
import { Phrases } from '../components/Phrases.tsx';
import { getPropertyPath, getReportPdfPath } from '../paths.ts';
import { DeliveryList } from './adminControls.tsx';

const SUMMARY_CLASSES: Record<ReportStatus, string> = {
  done: 'muted',
  incomplete: 'tone-warning toned',
  not_serviced: 'tone-danger toned',
};

/** Returns "98.9% complete · No issues", after the status when units were not visited. */
function formatSummary(report: Report): string {
  const { isServiced, completionPct, issueCount } = report;
  const status = getReportStatus(report);
  return [
    status !== 'done' && REPORT_STATUS_LABELS[status],
    isServiced && `${formatPercent(completionPct)} complete`,
    issueCount > 0 ? formatCount(issueCount, 'issue') : 'No issues',
  ]
    .filter(Boolean)
    .join(' · ');
}

const EarlierRevisions: FC<{ report: Report }> = ({ report }) => (
  <div class="cluster small">
    <span class="chip tone-info">Corrected · revision {report.revision}</span>
    {report.earlierRevisions.map(({ id, revision }) => (
      <a class="text-link" href={getReportPdfPath(id)}>
        <Icon source={downloadOutline} />
        {revision === 1 ? 'Original' : `Revision ${revision}`}
      </a>
    ))}
  </div>
);

const ReportRow: FC<{ report: Report; isDetailed?: boolean }> = ({
  report,
  isDetailed,
}) => {
  const { id, propertyId, serviceDate } = report;
  const yearSuffix = isDetailed
    ? `, ${new Date(serviceDate).getUTCFullYear()}`
    : '';
  const date = formatServiceDate(serviceDate) + yearSuffix;
  return (
    <li id={`report-${serviceDate}`}>
      <div class="row report-row">
        <div class="row-text">
          <a
            class="row-link"
            href={getPropertyPath(propertyId, 'overview', {
              date: serviceDate,
            })}
          >
            {date}
          </a>
          <p class={SUMMARY_CLASSES[getReportStatus(report)]}>
            <Phrases text={formatSummary(report)} />
          </p>
        </div>
        <a
          class="button"
          href={getReportPdfPath(id)}
          aria-label={`PDF of ${date}`}
        >
          <Icon source={downloadOutline} />
          PDF
        </a>
      </div>
      {isDetailed && (
        <p class="report-counts muted small">
          <Phrases text={formatCompletionCounts(report)} />
        </p>
      )}
      {isDetailed && report.revision > 1 && (
        <EarlierRevisions report={report} />
      )}
      {isDetailed && <DeliveryList report={report} />}
    </li>
  );
};

/** `isDetailed` adds counts, earlier revisions and, for an admin, delivery status. */
export const ReportRows: FC<{ reports: Report[]; isDetailed?: boolean }> = ({
  reports,
  isDetailed,
}) =>
  reports.length > 0 ? (
    <ul class="rows compact">
      {reports.map(report => (
        <ReportRow report={report} isDetailed={isDetailed} />
      ))}
    </ul>
  ) : (
    <EmptyState
      icon={documentText}
      title="No reports yet"
      description="Reports appear after the first serviced night."
    />
  );
