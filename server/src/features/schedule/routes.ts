import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../../http/authentication.ts';
import { createPageSchema } from '../../http/pagination.ts';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponses,
} from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { setServicePorters } from './assignmentService.ts';
import {
  cancelServices,
  previewCancellation,
  restoreServices,
} from './cancellationService.ts';
import * as schemas from './schemas.ts';
import {
  getServiceDetail,
  listScheduleDays,
  listScheduledServices,
} from './service.ts';

export const scheduleRoutes = createRouter();

scheduleRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/scheduled-services',
    summary: 'List the services of a date range, unassigned ones first',
    ...requireRoles('admin'),
    request: { query: schemas.scheduleQuerySchema },
    responses: describeJsonResponses(
      createPageSchema(schemas.scheduledServiceSchema),
    ),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const query = context.req.valid('query');
    return context.json(
      await listScheduledServices(dependencies, actor, query),
      200,
    );
  },
);

scheduleRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/scheduled-services/{id}',
    summary: 'Get a scheduled service with its porters',
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: describeJsonResponses(schemas.scheduledServiceDetailSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await getServiceDetail(dependencies, actor, id), 200);
  },
);

scheduleRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/scheduled-services/{id}/porters',
    summary: 'Replace the porters of a scheduled service',
    ...requireRoles('admin'),
    request: {
      params: idParamsSchema,
      body: describeJsonBody(schemas.servicePortersInputSchema),
    },
    responses: describeJsonResponses(schemas.scheduledServiceDetailSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    const input = context.req.valid('json');
    return context.json(
      await setServicePorters(dependencies, actor, id, input.porterIds),
      200,
    );
  },
);

scheduleRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/schedule/days',
    summary: 'Count the services of each date that has any',
    ...requireRoles('admin'),
    request: { query: schemas.scheduleFilterSchema },
    responses: describeJsonResponses(
      createPageSchema(schemas.scheduleDaySchema),
    ),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const query = context.req.valid('query');
    return context.json(
      await listScheduleDays(dependencies, actor, query),
      200,
    );
  },
);

scheduleRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/schedule/cancellation-preview',
    summary: 'Count what a cancellation would affect',
    ...requireRoles('admin'),
    request: { query: schemas.cancellationScopeSchema },
    responses: describeJsonResponses(schemas.cancellationPreviewSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const query = context.req.valid('query');
    return context.json(
      await previewCancellation(dependencies, actor, query),
      200,
    );
  },
);

scheduleRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/schedule/cancel',
    summary:
      'Cancel one date for a service, a property, a region or the company',
    ...requireRoles('admin'),
    request: { body: describeJsonBody(schemas.cancellationInputSchema) },
    responses: describeJsonResponses(schemas.serviceCountSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const input = context.req.valid('json');
    return context.json(await cancelServices(dependencies, actor, input), 200);
  },
);

scheduleRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/schedule/restore',
    summary:
      'Restore one date for a service, a property, a region or the company',
    ...requireRoles('admin'),
    request: { body: describeJsonBody(schemas.cancellationScopeSchema) },
    responses: describeJsonResponses(schemas.serviceCountSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const input = context.req.valid('json');
    return context.json(await restoreServices(dependencies, actor, input), 200);
  },
);
