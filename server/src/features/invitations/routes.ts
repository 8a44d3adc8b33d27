import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../../http/authentication.ts';
import { createPageSchema } from '../../http/pagination.ts';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponses,
  noContentResponses,
} from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { singleUseLinkSchema } from '../auth/schemas.ts';
import {
  invitationInputSchema,
  invitationQuerySchema,
  invitationSchema,
} from './schemas.ts';
import {
  createInvitation,
  issueInvitationLink,
  listInvitations,
  resendInvitation,
  revokeInvitation,
} from './service.ts';

export const invitationRoutes = createRouter();

invitationRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/invitations',
    summary: 'List the invitations that are not accepted yet, by name',
    ...requireRoles('admin'),
    request: { query: invitationQuerySchema },
    responses: describeJsonResponses(createPageSchema(invitationSchema)),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const query = context.req.valid('query');
    return context.json(await listInvitations(dependencies, actor, query), 200);
  },
);

invitationRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/invitations',
    summary: 'Invite a person by email',
    description: 'Replaces an earlier invitation for the same email.',
    ...requireRoles('admin'),
    request: { body: describeJsonBody(invitationInputSchema) },
    responses: describeJsonResponses(invitationSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const input = context.req.valid('json');
    return context.json(
      await createInvitation(dependencies, actor, input),
      200,
    );
  },
);

invitationRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/invitations/{id}/resend',
    summary: 'Renew an invitation and email it again',
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    await resendInvitation(dependencies, actor, context.req.valid('param').id);
    return context.body(null, 204);
  },
);

invitationRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/invitations/{id}/links',
    summary: 'Renew an invitation and create a link to share',
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: describeJsonResponses(singleUseLinkSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    return context.json(
      await issueInvitationLink(dependencies, actor, id),
      200,
    );
  },
);

invitationRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/invitations/{id}',
    summary: 'Revoke an invitation and all of its links',
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    await revokeInvitation(dependencies, actor, context.req.valid('param').id);
    return context.body(null, 204);
  },
);
