import { Hono } from 'hono';
import { getUnit } from '../../features/archive/service.ts';
import { listIssueCsvRows } from '../../features/issues/exportService.ts';
import { issueFilterSchema } from '../../features/issues/schemas.ts';
import { listIssues } from '../../features/issues/service.ts';
import { formatUnitLocation } from '../../formatting/labels.ts';
import { createCsvResponse } from '../../http/csvResponse.ts';
import type { AppEnvironment } from '../../http/environment.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { getIdParam, getPathProperty, parseQuery } from '../http/requests.ts';
import { renderPortalPage } from '../layout/renderPortalPage.tsx';
import { getPropertyPath } from '../paths.ts';
import { IssueList } from './IssueList.tsx';
import { getIssueViewer } from './IssueRows.tsx';

const PAGE_SIZE = 50;

const filterSchema = issueFilterSchema.omit({ propertyId: true });
const listQuerySchema = filterSchema.extend({
  cursor: pageQuerySchema.shape.cursor,
});

export const issueListRoutes = new Hono<AppEnvironment>();

issueListRoutes.get('/portal/properties/:id/issues', async context => {
  const { dependencies, actor } = context.var;
  const property = await getPathProperty(context);
  const query = parseQuery(context, listQuerySchema);
  const issues = await listIssues(dependencies, actor, {
    ...query,
    propertyId: property.id,
    limit: PAGE_SIZE,
  });
  const unit =
    query.unitId && (await getUnit(dependencies, actor, query.unitId));
  return renderPortalPage(context, {
    property,
    section: 'issues',
    title: 'Issues',
    subtitle: unit
      ? `${property.name} · ${formatUnitLocation(unit)}`
      : property.name,
    content: (
      <IssueList
        path={getPropertyPath(property.id, 'issues')}
        query={query}
        issues={issues}
        viewer={getIssueViewer(context)}
      />
    ),
  });
});

issueListRoutes.get('/portal/properties/:id/issues.csv', async context => {
  const { dependencies, actor } = context.var;
  const filter = {
    ...parseQuery(context, filterSchema),
    propertyId: getIdParam(context),
  };
  return createCsvResponse(
    'issues.csv',
    await listIssueCsvRows(dependencies, actor, filter),
  );
});
