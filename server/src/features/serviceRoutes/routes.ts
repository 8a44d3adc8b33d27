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
import { serviceRouteInputSchema, serviceRouteSchema } from './schemas.ts';
import {
  createServiceRoute,
  listServiceRoutes,
  removeServiceRoute,
  updateServiceRoute,
} from './service.ts';

export const serviceRouteRoutes = createRouter();

serviceRouteRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/properties/{id}/routes',
    summary: "List a property's routes",
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: describeJsonResponses(createPageSchema(serviceRouteSchema)),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await listServiceRoutes(dependencies, actor, id), 200);
  },
);

serviceRouteRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/properties/{id}/routes',
    summary: 'Create a route and schedule its services',
    ...requireRoles('admin'),
    request: {
      params: idParamsSchema,
      body: describeJsonBody(serviceRouteInputSchema),
    },
    responses: describeJsonResponses(serviceRouteSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    const input = context.req.valid('json');
    return context.json(
      await createServiceRoute(dependencies, actor, id, input),
      200,
    );
  },
);

serviceRouteRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/routes/{id}',
    summary: 'Update a route and its services that have not started',
    ...requireRoles('admin'),
    request: {
      params: idParamsSchema,
      body: describeJsonBody(serviceRouteInputSchema),
    },
    responses: describeJsonResponses(serviceRouteSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    const input = context.req.valid('json');
    return context.json(
      await updateServiceRoute(dependencies, actor, id, input),
      200,
    );
  },
);

serviceRouteRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/routes/{id}',
    summary: 'Remove a route and keep its history',
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    await removeServiceRoute(dependencies, actor, id);
    return context.body(null, 204);
  },
);
