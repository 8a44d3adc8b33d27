import { createRoute } from '@hono/zod-openapi';
import { ROLES } from '../../domain/roles.ts';
import { requireRoles } from '../../http/authentication.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { createRouter, describeJsonResponses } from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { lifecycleRoutes } from './lifecycleRoutes.ts';
import { propertySchema } from './schemas.ts';
import { getProperty, listProperties } from './service.ts';
import { setupRoutes } from './setupRoutes.ts';

export const propertyRoutes = createRouter();

propertyRoutes.route('/', lifecycleRoutes);
propertyRoutes.route('/', setupRoutes);

propertyRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/properties',
    summary: 'List the properties that the caller may read, by name',
    ...requireRoles(...ROLES),
    request: { query: pageQuerySchema },
    responses: describeJsonResponses(createPageSchema(propertySchema)),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const query = context.req.valid('query');
    return context.json(await listProperties(dependencies, actor, query), 200);
  },
);

propertyRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/properties/{id}',
    summary: 'Get a property',
    ...requireRoles(...ROLES),
    request: { params: idParamsSchema },
    responses: describeJsonResponses(propertySchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await getProperty(dependencies, actor, id), 200);
  },
);
