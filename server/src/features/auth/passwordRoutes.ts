import { createRoute } from '@hono/zod-openapi';
import { ROLES } from '../../domain/roles.ts';
import { requireRoles } from '../../http/authentication.ts';
import { getClientAddress } from '../../http/clientAddress.ts';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponses,
  noContentResponses,
} from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  changePassword,
  issueResetLink,
  requestPasswordReset,
} from './passwordService.ts';
import {
  passwordChangeSchema,
  passwordResetRequestSchema,
  singleUseLinkSchema,
} from './schemas.ts';

export const passwordRoutes = createRouter();

passwordRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/forgot-password',
    summary: 'Email a password reset link',
    description: 'The response is the same whether or not the account exists.',
    request: { body: describeJsonBody(passwordResetRequestSchema) },
    responses: noContentResponses,
  }),
  async context => {
    await requestPasswordReset(
      context.var.dependencies,
      context.req.valid('json'),
      getClientAddress(context),
    );
    return context.body(null, 204);
  },
);

passwordRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/me/password',
    summary: "Change the caller's password and end their other sessions",
    ...requireRoles(...ROLES),
    request: { body: describeJsonBody(passwordChangeSchema) },
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    await changePassword(dependencies, actor, context.req.valid('json'));
    return context.body(null, 204);
  },
);

passwordRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/users/{id}/reset-links',
    summary: 'Create a password reset link to share with a user',
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: describeJsonResponses(singleUseLinkSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await issueResetLink(dependencies, actor, id), 200);
  },
);
