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
  archiveProperty,
  createProperty,
  deleteProperty,
  restoreProperty,
  updateProperty,
} from './lifecycleService.ts';
import {
  propertyChangesSchema,
  propertyInputSchema,
  propertySetupSchema,
} from './schemas.ts';

export const lifecycleRoutes = createRouter();

lifecycleRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/properties',
    summary: 'Create a property',
    ...requireRoles('admin'),
    request: { body: describeJsonBody(propertyInputSchema) },
    responses: describeJsonResponses(propertySetupSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const input = context.req.valid('json');
    return context.json(await createProperty(dependencies, actor, input), 200);
  },
);

lifecycleRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/properties/{id}',
    summary: 'Change a property',
    description:
      'A new `timezone` moves the service windows that have not started.',
    ...requireRoles('admin'),
    request: {
      params: idParamsSchema,
      body: describeJsonBody(propertyChangesSchema),
    },
    responses: describeJsonResponses(propertySetupSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    const changes = context.req.valid('json');
    return context.json(
      await updateProperty(dependencies, actor, id, changes),
      200,
    );
  },
);

lifecycleRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/properties/{id}/archive',
    summary: 'Archive a property and end its schedule',
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: describeJsonResponses(propertySetupSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await archiveProperty(dependencies, actor, id), 200);
  },
);

lifecycleRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/properties/{id}/restore',
    summary: 'Restore an archived property and resume its schedule',
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: describeJsonResponses(propertySetupSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await restoreProperty(dependencies, actor, id), 200);
  },
);

lifecycleRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/properties/{id}',
    summary: 'Delete a property',
    description:
      'Refused with `property_has_history` once the property has history.',
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    await deleteProperty(dependencies, actor, id);
    return context.body(null, 204);
  },
);
