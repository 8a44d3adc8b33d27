import { Hono } from 'hono';
import type { FC } from 'hono/jsx';
import { findDateRangeError } from '../../domain/dateRanges.ts';
import { createComplianceCsvResponse } from '../../features/compliance/csv.ts';
import {
  complianceQuerySchema,
  type ComplianceSummary,
} from '../../features/compliance/schemas.ts';
import {
  getComplianceSummary,
  resolveDateRange,
} from '../../features/compliance/service.ts';
import { getLocalDate } from '../../features/schedule/serviceWindow.ts';
import type { AppEnvironment } from '../../http/environment.ts';
import { CompletionChart } from '../components/CompletionChart.tsx';
import { SectionCard } from '../components/SectionCard.tsx';
import { getIdParam, getPathProperty, parseQuery } from '../http/requests.ts';
import { renderPortalPage } from '../layout/renderPortalPage.tsx';
import { getPropertyPath } from '../paths.ts';
import { RangeControls } from './RangeControls.tsx';
import { SeriesTable } from './SeriesTable.tsx';
import { SummaryFigures } from './SummaryFigures.tsx';
import { CategoryCard, RepeatUnitsCard } from './ViolationCards.tsx';

const SummarySections: FC<{
  propertyId: string;
  summary: ComplianceSummary;
}> = ({ propertyId, summary }) => (
  <>
    <SummaryFigures summary={summary} />
    <SectionCard title="Completion by night">
      <CompletionChart series={summary.series} />
    </SectionCard>
    <div class="columns stretch">
      <CategoryCard categories={summary.violationsByCategory} />
      <RepeatUnitsCard units={summary.repeatUnits} />
    </div>
    {summary.series.length > 0 && (
      <SeriesTable propertyId={propertyId} series={summary.series} />
    )}
  </>
);

export const compliancePageRoutes = new Hono<AppEnvironment>();

compliancePageRoutes.get('/portal/properties/:id/compliance', async context => {
  const { dependencies, actor } = context.var;
  const property = await getPathProperty(context);
  const localDate = getLocalDate(dependencies.clock.now(), property.timezone);
  const range = resolveDateRange(
    parseQuery(context, complianceQuerySchema),
    localDate,
  );
  const summary = findDateRangeError(range)
    ? null
    : await getComplianceSummary(dependencies, actor, property.id, range);
  return renderPortalPage(context, {
    property,
    section: 'compliance',
    title: 'Compliance',
    content: (
      <>
        <RangeControls
          path={getPropertyPath(property.id, 'compliance')}
          range={range}
          localDate={localDate}
        />
        {summary && (
          <SummarySections propertyId={property.id} summary={summary} />
        )}
      </>
    ),
  });
});

compliancePageRoutes.get(
  '/portal/properties/:id/compliance.csv',
  async context => {
    const { dependencies, actor } = context.var;
    const query = parseQuery(context, complianceQuerySchema);
    return createComplianceCsvResponse(
      await getComplianceSummary(
        dependencies,
        actor,
        getIdParam(context),
        query,
      ),
    );
  },
);
