import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../../http/authentication.ts';
import { createPageSchema } from '../../http/pagination.ts';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponses,
} from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  userChangesSchema,
  userDetailSchema,
  userQuerySchema,
  userSchema,
} from './schemas.ts';
import { getUser, listUsers, updateUser } from './service.ts';

export const userRoutes = createRouter();

userRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/users',
    summary: "List the company's users by name",
    ...requireRoles('admin'),
    request: { query: userQuerySchema },
    responses: describeJsonResponses(createPageSchema(userSchema)),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const query = context.req.valid('query');
    return context.json(await listUsers(dependencies, actor, query), 200);
  },
);

userRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/users/{id}',
    summary: 'Get a user',
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: describeJsonResponses(userDetailSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await getUser(dependencies, actor, id), 200);
  },
);

userRoutes.openapi(
  createRoute({
    method: 'patch',
    path: '/users/{id}',
    summary: "Change a user's name, role, properties or active state",
    description:
      'Deactivating a porter or changing their role revokes their current and future assignments.',
    ...requireRoles('admin'),
    request: {
      params: idParamsSchema,
      body: describeJsonBody(userChangesSchema),
    },
    responses: describeJsonResponses(userDetailSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const changes = {
      ...context.req.valid('json'),
      userId: context.req.valid('param').id,
    };
    return context.json(await updateUser(dependencies, actor, changes), 200);
  },
);
