import { createRoute } from '@hono/zod-openapi';
import { ROLES } from '../../domain/roles.ts';
import { requireRoles } from '../../http/authentication.ts';
import { createRouter, describeJsonResponses } from '../../http/router.ts';
import { dateQuerySchema, idParamsSchema } from '../../http/schemas.ts';
import { propertyProgressSchema } from './schemas.ts';
import { getPropertyProgress } from './service.ts';

export const progressRoutes = createRouter();

progressRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/properties/{id}/progress',
    summary:
      'Get the counts and completion of a property and its buildings on one service date',
    ...requireRoles(...ROLES),
    request: { params: idParamsSchema, query: dateQuerySchema },
    responses: describeJsonResponses(propertyProgressSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    const { date } = context.req.valid('query');
    const progress = await getPropertyProgress(dependencies, actor, id, date);
    return context.json(progress, 200);
  },
);
