import { Hono } from 'hono';
import { formatPercent } from '../../domain/numberFormat.ts';
import { getComplianceSummary } from '../../features/compliance/service.ts';
import { getPropertyOverview } from '../../features/dashboard/overviewService.ts';
import { listIssues } from '../../features/issues/service.ts';
import { listReports } from '../../features/reports/service.ts';
import { listReturnVisits } from '../../features/returnVisits/service.ts';
import type { AppEnvironment } from '../../http/environment.ts';
import { dateQuerySchema } from '../../http/schemas.ts';
import { CompletionChart } from '../components/CompletionChart.tsx';
import { formatCompletionCounts } from '../components/completionText.ts';
import { Phrases } from '../components/Phrases.tsx';
import { SectionCard } from '../components/SectionCard.tsx';
import { getIdParam, parseQuery } from '../http/requests.ts';
import { getIssueViewer, IssueRows, NoIssues } from '../issues/IssueRows.tsx';
import { renderPortalPage } from '../layout/renderPortalPage.tsx';
import { getPropertyPath } from '../paths.ts';
import { ReportRows } from '../reports/ReportRows.tsx';
import { ReturnVisitsCard } from '../units/ReturnVisitsCard.tsx';
import { OtherDateLink } from './OtherDateLink.tsx';
import { ServiceCard } from './ServiceCard.tsx';
import { formatSchedule } from './serviceText.ts';

const RECENT_ISSUE_COUNT = 4;
const SERVICE_DATE_ISSUE_COUNT = 20;
const RECENT_REPORT_COUNT = 3;
const OPEN_RETURN_VISIT_COUNT = 20;

export const overviewRoutes = new Hono<AppEnvironment>();

overviewRoutes.get('/portal/properties/:id', async context => {
  const { dependencies, actor } = context.var;
  const propertyId = getIdParam(context);
  const { date } = parseQuery(context, dateQuerySchema);
  const overview = await getPropertyOverview(
    dependencies,
    actor,
    propertyId,
    date,
  );
  // A report links here with its date, and its reader wants the issues that it lists.
  const issueFilter = { startDate: date, endDate: date };
  const [issues, { completion, series }, reports, returnVisits] =
    await Promise.all([
      listIssues(dependencies, actor, {
        ...issueFilter,
        propertyId,
        limit: date ? SERVICE_DATE_ISSUE_COUNT : RECENT_ISSUE_COUNT,
      }),
      getComplianceSummary(dependencies, actor, propertyId, {}),
      listReports(dependencies, actor, {
        propertyId,
        limit: RECENT_REPORT_COUNT,
      }),
      listReturnVisits(dependencies, actor, {
        propertyId,
        status: 'open',
        limit: OPEN_RETURN_VISIT_COUNT,
      }),
    ]);
  const { property } = overview;
  return renderPortalPage(context, {
    property,
    section: 'overview',
    title: property.name,
    subtitle: formatSchedule(overview),
    topics: ['progress', 'reports', 'returnVisits', 'schedule'],
    content: (
      <>
        <OtherDateLink overview={overview} lastFinished={series.at(-1)} />
        <ServiceCard overview={overview} now={dependencies.clock.now()} />
        <div class={date ? 'columns' : 'columns stretch'}>
          <SectionCard
            title={date ? 'Issues of this night' : 'Recent issues'}
            viewAllUrl={getPropertyPath(propertyId, 'issues', issueFilter)}
          >
            {issues.items.length > 0 ? (
              <IssueRows
                issues={issues.items}
                viewer={getIssueViewer(context)}
              />
            ) : (
              <NoIssues />
            )}
          </SectionCard>
          <div class="stack">
            <SectionCard
              title="Completion, last 4 weeks"
              aside={
                series.length > 0 && (
                  <strong class="section-figure">
                    {formatPercent(completion.completionPct)}
                  </strong>
                )
              }
            >
              <CompletionChart series={series} />
              {series.length > 0 && (
                <p class="muted small">
                  <Phrases text={formatCompletionCounts(completion)} />
                </p>
              )}
            </SectionCard>
            <SectionCard
              title="Nightly reports"
              viewAllUrl={getPropertyPath(propertyId, 'reports')}
            >
              <ReportRows reports={reports.items} />
            </SectionCard>
          </div>
        </div>
        <ReturnVisitsCard
          visits={returnVisits.items}
          timezone={property.timezone}
        />
      </>
    ),
  });
});
