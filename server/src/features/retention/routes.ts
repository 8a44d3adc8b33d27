import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../../http/authentication.ts';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponses,
  noContentResponses,
} from '../../http/router.ts';
import { photoRetentionSchema } from './schemas.ts';
import { getPhotoRetention, updatePhotoRetention } from './service.ts';

export const retentionRoutes = createRouter();

retentionRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/company/photo-retention',
    summary: 'Get how long the company keeps photos',
    ...requireRoles('admin'),
    responses: describeJsonResponses(photoRetentionSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    return context.json(await getPhotoRetention(dependencies, actor), 200);
  },
);

retentionRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/company/photo-retention',
    summary:
      'Set how long the company keeps photos; older ones are deleted permanently',
    ...requireRoles('admin'),
    request: { body: describeJsonBody(photoRetentionSchema) },
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    await updatePhotoRetention(dependencies, actor, context.req.valid('json'));
    return context.body(null, 204);
  },
);
