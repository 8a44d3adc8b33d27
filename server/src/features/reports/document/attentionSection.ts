import type { Content } from 'pdfmake/interfaces.js';
import { countPendingUnits } from '../../../domain/completion.ts';
import { isUnacknowledged } from '../../../domain/issues.ts';
import {
  formatIssueTitle,
  formatUnitLocation,
} from '../../../formatting/labels.ts';
import { formatCount } from '../../../formatting/quantities.ts';
import { PDF_COLORS } from '../../../pdf/theme.ts';
import type { ReportContent } from '../contentService.ts';
import { buildMutedText, buildSection } from './elements.ts';

/** Keeps the section on the first page. */
const MAX_LISTED_ISSUE_COUNT = 4;

interface AttentionItem {
  color: string;
  title: string;
  detail: string;
}

function listIssueItems({ issues }: ReportContent): AttentionItem[] {
  const waitingIssues = issues.filter(
    issue => issue.isUrgent || isUnacknowledged(issue.status),
  );
  const items = waitingIssues.slice(0, MAX_LISTED_ISSUE_COUNT).map(issue => ({
    color: issue.isUrgent ? PDF_COLORS.error : PDF_COLORS.warning,
    title: `${issue.isUrgent ? 'Urgent: ' : ''}${formatIssueTitle(issue)}`,
    detail: [
      issue.unit && formatUnitLocation(issue.unit),
      issue.isUrgent
        ? 'May be unsafe for residents.'
        : 'Waiting for your acknowledgement.',
    ]
      .filter(Boolean)
      .join('. '),
  }));
  if (waitingIssues.length > items.length) {
    items.push({
      color: PDF_COLORS.warning,
      title: formatCount(waitingIssues.length - items.length, 'more issue'),
      detail: 'See “Issues raised”.',
    });
  }
  return items;
}

function listServiceItems({
  progress,
  shifts,
  isServiced,
  branding,
}: ReportContent): AttentionItem[] {
  if (!isServiced) {
    return [
      {
        color: PDF_COLORS.error,
        title: 'Trash may still be at the doors',
        detail: `Message ${branding.name} in the portal to arrange a pickup.`,
      },
    ];
  }
  const items: AttentionItem[] = [];
  const pendingCount = countPendingUnits(progress);
  if (pendingCount > 0) {
    items.push({
      color: PDF_COLORS.error,
      title: `${formatCount(pendingCount, 'unit')} not visited`,
      detail: 'Trash may still be at the door. See “Not visited”.',
    });
  }
  if (progress.skippedCount > 0) {
    items.push({
      color: PDF_COLORS.skipped,
      title: `${formatCount(progress.skippedCount, 'unit')} skipped`,
      detail: 'Residents may ask why. See “Skipped” for the reasons.',
    });
  }
  if (shifts.some(shift => shift.status === 'open')) {
    items.push({
      color: PDF_COLORS.warning,
      title: 'A shift is still open',
      detail: 'If more pickups arrive, you will get a corrected report.',
    });
  }
  return items;
}

export function buildAttentionSection(content: ReportContent): Content {
  const items = [...listIssueItems(content), ...listServiceItems(content)];
  if (items.length === 0) {
    items.push({
      color: PDF_COLORS.success,
      title: 'Nothing needs you',
      detail: 'Every unit was visited, and no issue is waiting for you.',
    });
  }
  return buildSection(content, {
    title: 'Needs your attention',
    widths: [190, '*'],
    rows: items.map(({ color, title, detail }) => [
      {
        columns: [
          {
            width: 13,
            canvas: [{ type: 'ellipse', x: 3, y: 5.5, r1: 3, color }],
          },
          { text: title, bold: true },
        ],
      },
      buildMutedText(detail),
    ]),
  });
}
