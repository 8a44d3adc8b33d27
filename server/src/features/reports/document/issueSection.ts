import type { Content, TableCell } from 'pdfmake/interfaces.js';
import { formatShortName } from '../../../domain/names.ts';
import { formatTime } from '../../../formatting/dates.ts';
import {
  formatIssueTitle,
  formatUnitLocation,
  formatViolationCount,
  ISSUE_STATUS_LABELS,
} from '../../../formatting/labels.ts';
import { formatCount } from '../../../formatting/quantities.ts';
import { CONTENT_WIDTH, PDF_COLORS } from '../../../pdf/theme.ts';
import type { IssueRow } from '../../issues/queries.ts';
import type { ReportContent } from '../contentService.ts';
import {
  buildMutedText,
  buildSection,
  buildThumbnail,
  formatNote,
} from './elements.ts';

const THUMBNAIL_WIDTH = 56;
const COLUMN_GAP = 6;

function buildIssueRow(content: ReportContent, issue: IssueRow): TableCell[] {
  const facts = [
    issue.unit && formatUnitLocation(issue.unit),
    formatTime(issue.createdAt, issue.timezone),
    formatShortName(issue.reporterName),
    ISSUE_STATUS_LABELS[issue.status],
  ];
  const lines: Content[] = [
    {
      text: formatIssueTitle(issue),
      fontSize: 10.5,
      bold: true,
      color: issue.isUrgent ? PDF_COLORS.error : PDF_COLORS.text,
    },
    { ...buildMutedText(facts.filter(Boolean).join(' · ')), marginTop: 1 },
  ];
  if (issue.note) {
    lines.push({ text: formatNote(issue.note), marginTop: 4 });
  }
  if (issue.violationCount !== null && issue.violationCount > 1) {
    lines.push({
      text: formatViolationCount(issue.violationCount),
      color: PDF_COLORS.warning,
      marginTop: 4,
    });
  }
  const photos = issue.photoKeys.map(photoKey => ({
    width: THUMBNAIL_WIDTH,
    stack: [buildThumbnail(content, photoKey, THUMBNAIL_WIDTH)],
  }));
  // With an explicit width, a long word wraps instead of widening the column.
  const textWidth =
    CONTENT_WIDTH - photos.length * (THUMBNAIL_WIDTH + COLUMN_GAP);
  return [
    {
      columns: [{ stack: lines, width: textWidth }, ...photos],
      columnGap: COLUMN_GAP,
      margin: [0, 2, 0, 3],
    },
  ];
}

export function buildIssueSection(content: ReportContent): Content {
  return buildSection(content, {
    title: 'Issues raised',
    detail: formatCount(content.issues.length, 'issue'),
    widths: [CONTENT_WIDTH],
    rows: content.issues.map(issue => buildIssueRow(content, issue)),
  });
}
