import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../../http/authentication.ts';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponses,
  noContentResponses,
} from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  addedCountsSchema,
  sortOrderSchema,
  unitChangesSchema,
  unitsInputSchema,
} from './schemas.ts';
import {
  addUnits,
  deleteUnit,
  reorderUnits,
  updateUnit,
} from './unitService.ts';

export const unitRoutes = createRouter();

unitRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/buildings/{id}/units',
    summary: 'Add the units that a building lacks',
    ...requireRoles('admin'),
    request: {
      params: idParamsSchema,
      body: describeJsonBody(unitsInputSchema),
    },
    responses: describeJsonResponses(addedCountsSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    const { unitNumbers } = context.req.valid('json');
    return context.json(
      await addUnits(dependencies, actor, id, unitNumbers),
      200,
    );
  },
);

unitRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/buildings/{id}/unit-order',
    summary: "Set the sort order of a building's units",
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
    await reorderUnits(dependencies, actor, id, ids);
    return context.body(null, 204);
  },
);

unitRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/units/{id}',
    summary: 'Rename, deactivate or reactivate a unit',
    ...requireRoles('admin'),
    request: {
      params: idParamsSchema,
      body: describeJsonBody(unitChangesSchema),
    },
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    const changes = context.req.valid('json');
    await updateUnit(dependencies, actor, id, changes);
    return context.body(null, 204);
  },
);

unitRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/units/{id}',
    summary: 'Delete a unit',
    description:
      'Refused with `property_has_history` once the property has history.',
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    await deleteUnit(dependencies, actor, id);
    return context.body(null, 204);
  },
);
