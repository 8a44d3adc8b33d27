import { createRoute } from '@hono/zod-openapi';
import { requireUploadRoles } from '../../http/authentication.ts';
import {
  DEVICE_HEADER_PARAMETERS,
  readDeviceInfo,
} from '../../http/deviceInfo.ts';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponses,
} from '../../http/router.ts';
import { pickupInputSchema, pickupSchema } from './schemas.ts';
import { recordPickup } from './service.ts';

export const pickupRoutes = createRouter();

pickupRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/pickups',
    summary: 'Record a pickup; a repeated id keeps the earliest capturedAt',
    ...requireUploadRoles('porter'),
    parameters: DEVICE_HEADER_PARAMETERS,
    request: {
      body: describeJsonBody(pickupInputSchema),
    },
    responses: describeJsonResponses(pickupSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const input = context.req.valid('json');
    const device = readDeviceInfo(context.env.incoming.headers);
    const pickup = await recordPickup(dependencies, actor, input, device);
    return context.json(pickup, 200);
  },
);
