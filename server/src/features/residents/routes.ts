import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../../http/authentication.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import {
  createRouter,
  describeFileResponses,
  describeJsonBody,
  describeJsonResponses,
  noContentResponses,
} from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { createPdfResponse } from '../../pdf/pdfResponse.ts';
import { listAnnouncements, sendAnnouncement } from './announcementService.ts';
import { receiveSms } from './inboundService.ts';
import {
  announcementInputSchema,
  announcementSchema,
  contactQuerySchema,
  contactSchema,
  inboundSmsSchema,
  residentSummarySchema,
} from './schemas.ts';
import {
  getResidentSummary,
  listContacts,
  removeContact,
  renderPoster,
  rotateQrToken,
} from './service.ts';
import { verifyWebhookSignature } from './webhookSignature.ts';

export const residentRoutes = createRouter();

residentRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/properties/{id}/resident-summary',
    summary: "Get a property's registration URL, contact counts and SMS status",
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: describeJsonResponses(residentSummarySchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await getResidentSummary(dependencies, actor, id), 200);
  },
);

residentRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/properties/{id}/qr-token',
    summary: "Rotate a property's qrToken, which invalidates its earlier codes",
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: describeJsonResponses(residentSummarySchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await rotateQrToken(dependencies, actor, id), 200);
  },
);

residentRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/properties/{id}/resident-poster',
    summary: "Download a property's QR poster",
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: describeFileResponses('application/pdf'),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    return createPdfResponse(await renderPoster(dependencies, actor, id));
  },
);

residentRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/properties/{id}/resident-contacts',
    summary: "List a property's resident contacts, newest first",
    ...requireRoles('admin'),
    request: { params: idParamsSchema, query: contactQuerySchema },
    responses: describeJsonResponses(createPageSchema(contactSchema)),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    const query = context.req.valid('query');
    return context.json(
      await listContacts(dependencies, actor, id, query),
      200,
    );
  },
);

residentRoutes.openapi(
  createRoute({
    method: 'delete',
    path: '/resident-contacts/{id}',
    summary: 'Remove a resident contact; an opt-out stays in force',
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    await removeContact(dependencies, actor, id);
    return context.body(null, 204);
  },
);

residentRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/properties/{id}/announcements',
    summary:
      "List a property's announcements with delivery counts, newest first",
    ...requireRoles('admin'),
    request: { params: idParamsSchema, query: pageQuerySchema },
    responses: describeJsonResponses(createPageSchema(announcementSchema)),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    const query = context.req.valid('query');
    return context.json(
      await listAnnouncements(dependencies, actor, id, query),
      200,
    );
  },
);

residentRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/properties/{id}/announcements',
    summary: 'Queue a text to every subscribed resident of a property',
    ...requireRoles('admin'),
    request: {
      params: idParamsSchema,
      body: describeJsonBody(announcementInputSchema),
    },
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    await sendAnnouncement(dependencies, actor, id, context.req.valid('json'));
    return context.body(null, 204);
  },
);

residentRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/sms/inbound',
    summary: "Receive a resident's text from the SMS gateway",
    description:
      'Requires X-Sms-Timestamp (Unix seconds) and X-Sms-Signature (hex HMAC-SHA256 of "<timestamp>.<body>").',
    middleware: verifyWebhookSignature,
    request: { body: describeJsonBody(inboundSmsSchema) },
    responses: noContentResponses,
  }),
  async context => {
    await receiveSms(context.var.dependencies, context.req.valid('json'));
    return context.body(null, 204);
  },
);
