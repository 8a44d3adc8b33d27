import { createRoute } from '@hono/zod-openapi';
import { requireRoles, requireUploadRoles } from '../../http/authentication.ts';
import {
  DEVICE_HEADER_PARAMETERS,
  readDeviceInfo,
} from '../../http/deviceInfo.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponses,
  noContentResponses,
} from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  clockInInputSchema,
  clockOutInputSchema,
  heartbeatInputSchema,
  recentShiftSchema,
  shiftSchema,
} from './schemas.ts';
import {
  clockIn,
  clockOut,
  listOwnShifts,
  recordHeartbeat,
} from './service.ts';

export const shiftRoutes = createRouter();

shiftRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/shifts',
    summary: 'Clock in; idempotent by id',
    ...requireUploadRoles('porter'),
    parameters: DEVICE_HEADER_PARAMETERS,
    request: {
      body: describeJsonBody(clockInInputSchema),
    },
    responses: describeJsonResponses(shiftSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const input = context.req.valid('json');
    const device = readDeviceInfo(context.env.incoming.headers);
    return context.json(await clockIn(dependencies, actor, input, device), 200);
  },
);

shiftRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/shifts/{id}/clock-out',
    summary: 'Clock out; a repeated request keeps the first clock-out',
    ...requireUploadRoles('porter'),
    parameters: DEVICE_HEADER_PARAMETERS,
    request: {
      params: idParamsSchema,
      body: describeJsonBody(clockOutInputSchema),
    },
    responses: describeJsonResponses(shiftSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const input = {
      ...context.req.valid('json'),
      shiftId: context.req.valid('param').id,
    };
    const device = readDeviceInfo(context.env.incoming.headers);
    const shift = await clockOut(dependencies, actor, input, device);
    return context.json(shift, 200);
  },
);

shiftRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/shifts/{id}/heartbeat',
    summary: 'Report the current location during a shift',
    ...requireRoles('porter'),
    parameters: DEVICE_HEADER_PARAMETERS,
    request: {
      params: idParamsSchema,
      body: describeJsonBody(heartbeatInputSchema),
    },
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const input = {
      ...context.req.valid('json'),
      shiftId: context.req.valid('param').id,
    };
    const device = readDeviceInfo(context.env.incoming.headers);
    await recordHeartbeat(dependencies, actor, input, device);
    return context.body(null, 204);
  },
);

shiftRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/me/shifts',
    summary: "List the caller's shifts, latest first",
    ...requireRoles('porter'),
    request: { query: pageQuerySchema },
    responses: describeJsonResponses(createPageSchema(recentShiftSchema)),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const query = context.req.valid('query');
    return context.json(await listOwnShifts(dependencies, actor, query), 200);
  },
);
