import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../../http/authentication.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { createRouter, describeJsonResponses } from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  propertySetupSchema,
  propertySummarySchema,
  setupQuerySchema,
  setupStatusSchema,
} from './schemas.ts';
import {
  getPropertySetup,
  getSetupStatus,
  listPropertySummaries,
} from './setupService.ts';

export const setupRoutes = createRouter();

setupRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/setup/status',
    summary: "Get the company's next setup step",
    ...requireRoles('admin'),
    responses: describeJsonResponses(setupStatusSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    return context.json(await getSetupStatus(dependencies, actor), 200);
  },
);

setupRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/setup/properties',
    summary: "Search the company's properties, with their setup counts",
    ...requireRoles('admin'),
    request: { query: setupQuerySchema },
    responses: describeJsonResponses(createPageSchema(propertySummarySchema)),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const query = context.req.valid('query');
    return context.json(
      await listPropertySummaries(dependencies, actor, query),
      200,
    );
  },
);

setupRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/setup/properties/{id}',
    summary: 'Get a property with its managers and setup counts',
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: describeJsonResponses(propertySetupSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await getPropertySetup(dependencies, actor, id), 200);
  },
);
