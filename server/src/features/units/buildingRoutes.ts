import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../../http/authentication.ts';
import { createPageSchema } from '../../http/pagination.ts';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponses,
  noContentResponses,
} from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  createBuilding,
  deleteBuilding,
  getBuilding,
  listBuildings,
  reorderBuildings,
  updateBuilding,
} from './buildingService.ts';
import {
  buildingChangesSchema,
  buildingDetailSchema,
  buildingInputSchema,
  buildingSchema,
  sortOrderSchema,
} from './schemas.ts';

export const buildingRoutes = createRouter();

buildingRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/properties/{id}/buildings',
    summary: 'List all buildings of a property in sort order',
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: describeJsonResponses(createPageSchema(buildingSchema)),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await listBuildings(dependencies, actor, id), 200);
  },
);

buildingRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/properties/{id}/buildings',
    summary: 'Add a building with its units',
    description: 'It joins each route that covers every other active building.',
    ...requireRoles('admin'),
    request: {
      params: idParamsSchema,
      body: describeJsonBody(buildingInputSchema),
    },
    responses: describeJsonResponses(buildingDetailSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    const input = context.req.valid('json');
    return context.json(
      await createBuilding(dependencies, actor, id, input),
      200,
    );
  },
);

buildingRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/properties/{id}/building-order',
    summary: "Set the sort order of a property's buildings",
    ...requireRoles('admin'),
    request: {
      params: idParamsSchema,
      body: describeJsonBody(sortOrderSchema),
    },
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    const { ids } = context.req.valid('json');
    await reorderBuildings(dependencies, actor, id, ids);
    return context.body(null, 204);
  },
);

buildingRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/buildings/{id}',
    summary: 'Get a building with its units',
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: describeJsonResponses(buildingDetailSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await getBuilding(dependencies, actor, id), 200);
  },
);

buildingRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/buildings/{id}',
    summary: 'Rename, deactivate or reactivate a building',
    ...requireRoles('admin'),
    request: {
      params: idParamsSchema,
      body: describeJsonBody(buildingChangesSchema),
    },
    responses: describeJsonResponses(buildingDetailSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    const changes = context.req.valid('json');
    return context.json(
      await updateBuilding(dependencies, actor, id, changes),
      200,
    );
  },
);

buildingRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/buildings/{id}',
    summary: 'Delete a building with its units',
    description:
      'Refused with `property_has_history` once the property has history.',
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    await deleteBuilding(dependencies, actor, id);
    return context.body(null, 204);
  },
);
