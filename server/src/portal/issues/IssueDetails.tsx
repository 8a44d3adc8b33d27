import type { FC } from 'hono/jsx';
import { repeatOutline } from 'ionicons/icons';
import type { IssueDetail } from '../../features/issues/schemas.ts';
import {
  formatDateTimeWithZone,
  formatServiceDate,
} from '../../formatting/dates.ts';
import {
  formatIssueTitle,
  formatUnitLocation,
  formatViolationCount,
  ISSUE_OUTCOME_LABELS,
} from '../../formatting/labels.ts';
import { Chip } from '../components/Chip.tsx';
import { DetailList } from '../components/DetailList.tsx';
import { PhotoButton } from '../components/PhotoButton.tsx';
import { SectionCard } from '../components/SectionCard.tsx';
import { getUnitPath } from '../paths.ts';
import { OutcomeForm, ResolveForm } from './issueForms.tsx';
import {
  IssueStatusControl,
  URGENT_CHIP,
  type IssueViewer,
} from './IssueRows.tsx';
import { IssueTimeline } from './IssueTimeline.tsx';

interface IssueDetailsProps {
  issue: IssueDetail;
  viewer: IssueViewer;
  invalidFields?: Record<string, string>;
}

const ReportCard: FC<IssueDetailsProps> = ({ issue, viewer }) => {
  const { unit, unitId, violationCount, photos } = issue;
  const reportedAt = formatDateTimeWithZone(issue.createdAt, issue.timezone);
  return (
    <SectionCard
      title="Report"
      aside={<IssueStatusControl issue={issue} viewer={viewer} />}
    >
      <div class="stack">
        {issue.isUrgent && (
          <div>
            <Chip {...URGENT_CHIP} />
          </div>
        )}
        {violationCount !== null && (
          <div>
            <Chip
              tone={violationCount > 1 ? 'warning' : 'neutral'}
              icon={repeatOutline}
              label={formatViolationCount(violationCount)}
            />
          </div>
        )}
        {issue.note && <p class="user-text">{issue.note}</p>}
        <ul class="issue-photos">
          {photos.map((photo, index) => (
            <li>
              <PhotoButton
                photo={photo}
                title={`${formatIssueTitle(issue)}, ${index + 1} of ${photos.length}`}
                isLarge
              >
                <DetailList
                  details={{
                    Unit: unit && formatUnitLocation(unit),
                    Reported: reportedAt,
                  }}
                />
              </PhotoButton>
            </li>
          ))}
        </ul>
        <DetailList
          details={{
            Unit: unit && unitId && (
              <a href={getUnitPath(unitId)}>{formatUnitLocation(unit)}</a>
            ),
            'Service night': formatServiceDate(issue.serviceDate, 'withYear'),
            Reported: reportedAt,
            Porter: issue.reporterName,
            Outcome: issue.outcome && ISSUE_OUTCOME_LABELS[issue.outcome],
          }}
        />
      </div>
    </SectionCard>
  );
};

export const IssueDetails: FC<IssueDetailsProps> = ({
  issue,
  viewer,
  invalidFields,
}) => (
  <div class="columns">
    <ReportCard issue={issue} viewer={viewer} />
    <div class="stack">
      {viewer.role === 'manager' && (
        <OutcomeForm issue={issue} invalidFields={invalidFields} />
      )}
      {viewer.role === 'admin' && issue.status !== 'resolved' && (
        <ResolveForm invalidFields={invalidFields} />
      )}
      <IssueTimeline issue={issue} />
    </div>
  </div>
);
