import { createRoute, z } from '@hono/zod-openapi';
import { createRouter, describeJsonResponses } from '../../http/router.ts';
import { checkHealth } from './service.ts';

export const healthRoutes = createRouter();

healthRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    responses: describeJsonResponses(
      z.object({ status: z.literal('ok'), time: z.date() }),
    ),
  }),
  async context => {
    await checkHealth(context.var.dependencies);
    const time = context.var.dependencies.clock.now();
    return context.json({ status: 'ok' as const, time }, 200);
  },
);
