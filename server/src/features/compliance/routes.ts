import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../../http/authentication.ts';
import {
  createRouter,
  describeFileResponses,
  describeJsonResponses,
} from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { createComplianceCsvResponse } from './csv.ts';
import { complianceQuerySchema, complianceSummarySchema } from './schemas.ts';
import { getComplianceSummary } from './service.ts';

const sharedDefinition = {
  method: 'get',
  ...requireRoles('admin', 'manager'),
  request: { params: idParamsSchema, query: complianceQuerySchema },
} as const;

export const complianceRoutes = createRouter();

complianceRoutes.openapi(
  createRoute({
    ...sharedDefinition,
    path: '/properties/{id}/compliance',
    summary: "Summarize a property's service and violations over a date range",
    responses: describeJsonResponses(complianceSummarySchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const summary = await getComplianceSummary(
      dependencies,
      actor,
      context.req.valid('param').id,
      context.req.valid('query'),
    );
    return context.json(summary, 200);
  },
);

complianceRoutes.openapi(
  createRoute({
    ...sharedDefinition,
    path: '/properties/{id}/compliance.csv',
    summary: 'Export the compliance summary',
    responses: describeFileResponses('text/csv'),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const summary = await getComplianceSummary(
      dependencies,
      actor,
      context.req.valid('param').id,
      context.req.valid('query'),
    );
    return createComplianceCsvResponse(summary);
  },
);
