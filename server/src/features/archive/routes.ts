import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../../http/authentication.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { createRouter, describeJsonResponses } from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  archiveUnitSchema,
  pickupDetailSchema,
  unitHistoryEntrySchema,
  unitHistoryQuerySchema,
  unitMatchSchema,
  unitResultQuerySchema,
  unitResultSchema,
  unitSearchQuerySchema,
} from './schemas.ts';
import {
  getPickupDetail,
  getUnit,
  listUnitHistory,
  listUnitResults,
  searchUnits,
} from './service.ts';

export const archiveRoutes = createRouter();

archiveRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/archive/results',
    summary: 'List the unit results of a property, latest service date first',
    ...requireRoles('admin', 'manager'),
    request: { query: unitResultQuerySchema },
    responses: describeJsonResponses(createPageSchema(unitResultSchema)),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const query = context.req.valid('query');
    return context.json(await listUnitResults(dependencies, actor, query), 200);
  },
);

archiveRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/archive/units',
    summary: 'Search units by number',
    ...requireRoles('admin', 'manager'),
    request: { query: unitSearchQuerySchema },
    responses: describeJsonResponses(createPageSchema(unitMatchSchema)),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const query = context.req.valid('query');
    return context.json(await searchUnits(dependencies, actor, query), 200);
  },
);

archiveRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/archive/units/{id}',
    summary: 'Get a unit with its building and property',
    ...requireRoles('admin', 'manager'),
    request: { params: idParamsSchema },
    responses: describeJsonResponses(archiveUnitSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await getUnit(dependencies, actor, id), 200);
  },
);

archiveRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/archive/units/{id}/history',
    summary:
      "List a unit's service dates with all of their pickups, latest first",
    ...requireRoles('admin', 'manager'),
    request: { params: idParamsSchema, query: unitHistoryQuerySchema },
    responses: describeJsonResponses(createPageSchema(unitHistoryEntrySchema)),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    const query = context.req.valid('query');
    return context.json(
      await listUnitHistory(dependencies, actor, id, query),
      200,
    );
  },
);

archiveRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/archive/pickups/{id}',
    summary: 'Get a pickup with its photo, location, porter and unit',
    ...requireRoles('admin', 'manager'),
    request: { params: idParamsSchema },
    responses: describeJsonResponses(pickupDetailSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await getPickupDetail(dependencies, actor, id), 200);
  },
);
