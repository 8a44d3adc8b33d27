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
  returnVisitInputSchema,
  returnVisitQuerySchema,
  returnVisitSchema,
} from './schemas.ts';
import {
  listReturnVisits,
  requestReturnVisit,
  withdrawReturnVisit,
} from './service.ts';

export const returnVisitRoutes = createRouter();

returnVisitRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/return-visits',
    summary: "List a property's return visits, latest request first",
    ...requireRoles('admin', 'manager'),
    request: { query: returnVisitQuerySchema },
    responses: describeJsonResponses(createPageSchema(returnVisitSchema)),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const query = context.req.valid('query');
    return context.json(
      await listReturnVisits(dependencies, actor, query),
      200,
    );
  },
);

returnVisitRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/return-visits',
    summary:
      'Report a missed pickup; repeating an open request replaces its note',
    ...requireRoles('admin', 'manager'),
    request: { body: describeJsonBody(returnVisitInputSchema) },
    responses: describeJsonResponses(returnVisitSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const input = context.req.valid('json');
    return context.json(
      await requestReturnVisit(dependencies, actor, input),
      200,
    );
  },
);

returnVisitRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/return-visits/{id}',
    summary: 'Withdraw an open return visit',
    ...requireRoles('admin', 'manager'),
    request: { params: idParamsSchema },
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    await withdrawReturnVisit(dependencies, actor, id);
    return context.body(null, 204);
  },
);
