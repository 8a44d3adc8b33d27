import { createRoute } from '@hono/zod-openapi';
import { ROLES } from '../../domain/roles.ts';
import { requireRoles, requireUploadRoles } from '../../http/authentication.ts';
import {
  DEVICE_HEADER_PARAMETERS,
  readDeviceInfo,
} from '../../http/deviceInfo.ts';
import { createPageSchema } from '../../http/pagination.ts';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponses,
  noContentResponses,
} from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { unreadCountSchema } from '../notifications/schemas.ts';
import {
  messageInputSchema,
  messageListQuerySchema,
  messageSchema,
  threadListQuerySchema,
  threadPositionSchema,
  threadSchema,
  threadSummarySchema,
} from './schemas.ts';
import { listMessages, sendMessage } from './service.ts';
import {
  countUnreadMessages,
  getThread,
  listThreads,
  markThreadRead,
} from './threadService.ts';

export const messageRoutes = createRouter();

messageRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/messages',
    summary: 'Send a message; a repeated id returns the stored message',
    ...requireUploadRoles(...ROLES),
    parameters: DEVICE_HEADER_PARAMETERS,
    request: {
      body: describeJsonBody(messageInputSchema),
    },
    responses: describeJsonResponses(messageSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const input = context.req.valid('json');
    const device = readDeviceInfo(context.env.incoming.headers);
    const message = await sendMessage(dependencies, actor, input, device);
    return context.json(message, 200);
  },
);

messageRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/messages',
    summary: "List a property's messages, latest arrival first",
    ...requireRoles(...ROLES),
    request: { query: messageListQuerySchema },
    responses: describeJsonResponses(createPageSchema(messageSchema)),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const query = context.req.valid('query');
    return context.json(await listMessages(dependencies, actor, query), 200);
  },
);

messageRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/messages/unread-count',
    summary: 'Count the unread messages of all threads',
    ...requireRoles(...ROLES),
    responses: describeJsonResponses(unreadCountSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const unreadCount = await countUnreadMessages(dependencies, actor);
    return context.json({ unreadCount }, 200);
  },
);

messageRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/message-threads',
    summary: 'List one thread per property, latest arrival first',
    ...requireRoles(...ROLES),
    request: { query: threadListQuerySchema },
    responses: describeJsonResponses(createPageSchema(threadSummarySchema)),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const query = context.req.valid('query');
    return context.json(await listThreads(dependencies, actor, query), 200);
  },
);

messageRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/properties/{id}/message-thread',
    summary: "Get a thread's readers and the caller's read position",
    ...requireRoles(...ROLES),
    request: { params: idParamsSchema },
    responses: describeJsonResponses(threadSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await getThread(dependencies, actor, id), 200);
  },
);

messageRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/properties/{id}/message-thread/read',
    summary: 'Mark the messages through `sequence` as read',
    ...requireRoles(...ROLES),
    request: {
      params: idParamsSchema,
      body: describeJsonBody(threadPositionSchema),
    },
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    const { sequence } = context.req.valid('json');
    await markThreadRead(dependencies, actor, id, sequence);
    return context.body(null, 204);
  },
);
