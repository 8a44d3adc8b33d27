import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../../http/authentication.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { createRouter, describeJsonResponses } from '../../http/router.ts';
import { dateQuerySchema, idParamsSchema } from '../../http/schemas.ts';
import { getPropertyOverview } from './overviewService.ts';
import {
  dashboardFilterSchema,
  dashboardMarkerSchema,
  dashboardQuerySchema,
  dashboardSchema,
  propertyOverviewSchema,
} from './schemas.ts';
import { getDashboard, listDashboardMarkers } from './service.ts';

export const dashboardRoutes = createRouter();

dashboardRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/dashboard',
    summary:
      "Get the status and figures of the caller's properties, most urgent first",
    ...requireRoles('admin', 'manager'),
    request: { query: dashboardQuerySchema },
    responses: describeJsonResponses(dashboardSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const query = context.req.valid('query');
    return context.json(await getDashboard(dependencies, actor, query), 200);
  },
);

dashboardRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/dashboard/markers',
    summary: "List the position and status of each of the caller's properties",
    ...requireRoles('admin', 'manager'),
    request: { query: dashboardFilterSchema },
    responses: describeJsonResponses(createPageSchema(dashboardMarkerSchema)),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const filter = context.req.valid('query');
    return context.json(
      await listDashboardMarkers(dependencies, actor, filter),
      200,
    );
  },
);

dashboardRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/properties/{id}/overview',
    summary:
      'Get the status, buildings, services and shifts of a property on one service date',
    ...requireRoles('admin', 'manager'),
    request: { params: idParamsSchema, query: dateQuerySchema },
    responses: describeJsonResponses(propertyOverviewSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    const { date } = context.req.valid('query');
    const overview = await getPropertyOverview(dependencies, actor, id, date);
    return context.json(overview, 200);
  },
);
