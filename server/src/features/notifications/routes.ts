import { createRoute } from '@hono/zod-openapi';
import { ROLES } from '../../domain/roles.ts';
import { requireRoles } from '../../http/authentication.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponses,
  noContentResponses,
} from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  listPendingPushes,
  recordPushReceipts,
  registerDevice,
} from './deviceService.ts';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from './inboxService.ts';
import {
  notificationSchema,
  pendingPushesSchema,
  receiptInputSchema,
  unreadCountSchema,
} from './schemas.ts';

export const notificationRoutes = createRouter();

notificationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/notifications',
    summary: "List the caller's notifications, newest first",
    ...requireRoles(...ROLES),
    request: { query: pageQuerySchema },
    responses: describeJsonResponses(createPageSchema(notificationSchema)),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const query = context.req.valid('query');
    const page = await listNotifications(dependencies, actor, query);
    return context.json(page, 200);
  },
);

notificationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/notifications/unread-count',
    summary: "Count the caller's unread notifications",
    ...requireRoles(...ROLES),
    responses: describeJsonResponses(unreadCountSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const unreadCount = await countUnreadNotifications(dependencies, actor);
    return context.json({ unreadCount }, 200);
  },
);

notificationRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/notifications/read',
    summary: "Mark all of the caller's notifications as read",
    ...requireRoles(...ROLES),
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    await markNotificationsRead(dependencies, actor, {});
    return context.body(null, 204);
  },
);

notificationRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/notifications/{id}/read',
    summary: 'Mark a notification as read',
    ...requireRoles(...ROLES),
    request: { params: idParamsSchema },
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    await markNotificationsRead(dependencies, actor, { id });
    return context.body(null, 204);
  },
);

notificationRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/push/registration',
    summary: 'Register this session for system notifications until it ends',
    ...requireRoles(...ROLES),
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    await registerDevice(dependencies, actor);
    return context.body(null, 204);
  },
);

notificationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/push/pending',
    summary: 'List the unread notifications that this session has not shown',
    ...requireRoles(...ROLES),
    responses: describeJsonResponses(pendingPushesSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const items = await listPendingPushes(dependencies, actor);
    return context.json({ items }, 200);
  },
);

notificationRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/push/receipts',
    summary: 'Confirm that this session has shown notifications',
    ...requireRoles(...ROLES),
    request: { body: describeJsonBody(receiptInputSchema) },
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { notificationIds } = context.req.valid('json');
    await recordPushReceipts(dependencies, actor, notificationIds);
    return context.body(null, 204);
  },
);
