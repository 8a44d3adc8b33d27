import { createRoute } from '@hono/zod-openapi';
import { ROLES } from '../../domain/roles.ts';
import { requireRoles } from '../../http/authentication.ts';
import { streamChanges } from '../../http/eventStream.ts';
import { createRouter, describeFileResponses } from '../../http/router.ts';
import { changeSchema } from './schemas.ts';

export const eventRoutes = createRouter();

eventRoutes.openAPIRegistry.register('Change', changeSchema);

eventRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/events',
    summary: 'Stream changes to the data that the caller may read',
    description:
      'Server-sent events. The data of a `change` event is an array of `Change`. ' +
      'A `ping` event is sent when the stream opens and every 20 seconds.',
    ...requireRoles(...ROLES),
    responses: describeFileResponses('text/event-stream'),
  }),
  context =>
    streamChanges(context, changes => [
      { event: 'change', data: JSON.stringify(changes) },
    ]),
);
