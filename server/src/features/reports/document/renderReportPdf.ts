import type { Content } from 'pdfmake/interfaces.js';
import { formatNumber } from '../../../domain/numberFormat.ts';
import {
  formatDateTimeWithZone,
  formatServiceDate,
  formatTime,
  formatZoneName,
} from '../../../formatting/dates.ts';
import { buildBrandBand, buildBrandHeader } from '../../../pdf/branding.ts';
import { renderPdf } from '../../../pdf/renderPdf.ts';
import { PDF_COLORS } from '../../../pdf/theme.ts';
import type { ServiceRow } from '../../dashboard/queries.ts';
import type { ReportContent } from '../contentService.ts';
import { formatCompletionPct } from '../wording.ts';
import { buildAttentionSection } from './attentionSection.ts';
import { buildMutedText } from './elements.ts';
import { buildIssueSection } from './issueSection.ts';
import { buildBuildingSection, buildShiftSection } from './serviceSections.ts';
import { buildSummaryCard } from './summaryCard.ts';
import { buildUnitSections } from './unitSections.ts';

function formatService(
  { isCancelled, routeName, windowStartAt, windowEndAt }: ServiceRow,
  timezone: string,
): string {
  return isCancelled
    ? `${routeName}: cancelled`
    : `Service window ${formatTime(windowStartAt, timezone)} – ${formatTime(windowEndAt, timezone)} ${formatZoneName(windowEndAt, timezone)}`;
}

function buildTitle({ property, progress, services }: ReportContent): Content {
  const serviceLines = new Set(
    services.map(service => formatService(service, property.timezone)),
  );
  return {
    marginTop: 22,
    columnGap: 16,
    columns: [
      [
        {
          text: property.name,
          fontSize: 22,
          bold: true,
          lineHeight: 1,
          marginBottom: 2,
        },
        buildMutedText(property.address),
      ],
      {
        width: 200,
        alignment: 'right',
        stack: [
          {
            text: formatServiceDate(progress.serviceDate, 'full'),
            fontSize: 12,
            bold: true,
            margin: [0, 9.5, 0, 3],
          },
          ...[...serviceLines].map(buildMutedText),
        ],
      },
    ],
  };
}

function buildCorrectionNotice({
  previousReport,
  property,
}: ReportContent): Content {
  if (!previousReport) {
    return [];
  }
  const { revision, generatedAt, collectedCount } = previousReport;
  return {
    marginTop: 10,
    color: PDF_COLORS.warning,
    text: [
      { text: `Revision ${revision + 1}. `, bold: true },
      `Records that arrived late changed the totals. This replaces the report of ${formatDateTimeWithZone(generatedAt, property.timezone)}, `,
      `which showed ${formatNumber(collectedCount)} collected (${formatCompletionPct(previousReport)}).`,
    ],
  };
}

function buildPortalLink({ portalUrl }: ReportContent): Content {
  return {
    marginTop: 7,
    text: [
      {
        text: 'Open this night in the portal',
        link: portalUrl,
        bold: true,
        decoration: 'underline',
      },
      buildMutedText(
        ' to see each unit’s photo, acknowledge issues or report a missed pickup.',
      ),
    ],
  };
}

export function renderReportPdf(
  content: ReportContent,
): Promise<Buffer<ArrayBuffer>> {
  const { branding, property, progress, isServiced, generatedAt } = content;
  const title = `${property.name} · ${formatServiceDate(progress.serviceDate, 'withYear')}`;
  return renderPdf(
    {
      info: { title, author: branding.name, creationDate: generatedAt },
      language: 'en-US',
      images: content.thumbnails,
      background: buildBrandBand(branding),
      content: [
        buildBrandHeader(branding, 'Nightly service report'),
        buildTitle(content),
        buildCorrectionNotice(content),
        buildSummaryCard({ ...progress, isServiced }),
        buildAttentionSection(content),
        buildPortalLink(content),
        buildShiftSection(content),
        buildBuildingSection(content),
        buildIssueSection(content),
        isServiced ? buildUnitSections(content) : [],
      ],
    },
    `${title} · Prepared by ${branding.name} on ${formatDateTimeWithZone(generatedAt, property.timezone)}`,
  );
}
