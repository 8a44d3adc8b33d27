import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../../http/authentication.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { createRouter, describeJsonResponses } from '../../http/router.ts';
import { dateQuerySchema } from '../../http/schemas.ts';
import { assignmentSchema } from './schemas.ts';
import { listAssignments } from './service.ts';

export const assignmentRoutes = createRouter();

assignmentRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/assignments',
    summary:
      "List the caller's current assignments with everything needed to work them offline",
    ...requireRoles('porter'),
    request: { query: dateQuerySchema },
    responses: describeJsonResponses(createPageSchema(assignmentSchema)),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { date } = context.req.valid('query');
    return context.json(await listAssignments(dependencies, actor, date), 200);
  },
);
