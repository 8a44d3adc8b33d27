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
import {
  credentialsSchema,
  currentUserSchema,
  refreshTokenInputSchema,
  signInResultSchema,
  tokenPairSchema,
} from './schemas.ts';
import { getCurrentUser, refreshSession, signIn, signOut } from './service.ts';

export const authRoutes = createRouter();

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with email and password',
    request: { body: describeJsonBody(credentialsSchema) },
    responses: describeJsonResponses(signInResultSchema),
  }),
  async context => {
    const credentials = context.req.valid('json');
    return context.json(
      await signIn(
        context.var.dependencies,
        credentials,
        getClientAddress(context),
      ),
      200,
    );
  },
);

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new token pair',
    request: { body: describeJsonBody(refreshTokenInputSchema) },
    responses: describeJsonResponses(tokenPairSchema),
  }),
  async context => {
    const { refreshToken } = context.req.valid('json');
    const tokens = await refreshSession(context.var.dependencies, refreshToken);
    return context.json(tokens, 200);
  },
);

authRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'End the session of a refresh token',
    request: { body: describeJsonBody(refreshTokenInputSchema) },
    responses: noContentResponses,
  }),
  async context => {
    const { refreshToken } = context.req.valid('json');
    await signOut(context.var.dependencies, refreshToken);
    return context.body(null, 204);
  },
);

authRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user and their company',
    ...requireRoles(...ROLES),
    responses: describeJsonResponses(currentUserSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    return context.json(await getCurrentUser(dependencies, actor.userId), 200);
  },
);
