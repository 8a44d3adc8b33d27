import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../../http/authentication.ts';
import { createCsvResponse } from '../../http/csvResponse.ts';
import {
  createRouter,
  describeFileResponses,
  describeJsonResponses,
} from '../../http/router.ts';
import { buildAnalyticsCsvRows } from './csv.ts';
import {
  analyticsFilterSchema,
  analyticsSchema,
  breakdownQuerySchema,
  breakdownSchema,
  filterOptionsSchema,
} from './schemas.ts';
import { getAnalytics, getBreakdown, getFilterOptions } from './service.ts';

export const analyticsRoutes = createRouter();

analyticsRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/analytics',
    summary:
      'Get the totals, nightly values, trend and projection of a date range',
    ...requireRoles('admin'),
    request: { query: analyticsFilterSchema },
    responses: describeJsonResponses(analyticsSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const filter = context.req.valid('query');
    return context.json(await getAnalytics(dependencies, actor, filter), 200);
  },
);

analyticsRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/analytics/breakdown',
    summary: 'Get the figures of each date, property, porter or region',
    ...requireRoles('admin'),
    request: { query: breakdownQuerySchema },
    responses: describeJsonResponses(breakdownSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const query = context.req.valid('query');
    return context.json(await getBreakdown(dependencies, actor, query), 200);
  },
);

analyticsRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/analytics/export',
    summary: 'Export a breakdown as CSV',
    ...requireRoles('admin'),
    request: { query: breakdownQuerySchema },
    responses: describeFileResponses('text/csv'),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const query = context.req.valid('query');
    const { startDate, endDate, items } = await getBreakdown(
      dependencies,
      actor,
      query,
    );
    return createCsvResponse(
      `analytics-by-${query.groupBy}-${startDate}-to-${endDate}.csv`,
      buildAnalyticsCsvRows(query.groupBy, items),
    );
  },
);

analyticsRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/analytics/filter-options',
    summary: 'List the properties and porters to filter by',
    ...requireRoles('admin'),
    responses: describeJsonResponses(filterOptionsSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    return context.json(await getFilterOptions(dependencies, actor), 200);
  },
);
