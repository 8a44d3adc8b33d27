import { createRoute, z } from '@hono/zod-openapi';
import { requireRoles } from '../../http/authentication.ts';
import { createPageSchema } from '../../http/pagination.ts';
import {
  createRouter,
  describeFileResponses,
  describeJsonBody,
  describeJsonResponses,
  noContentResponses,
} from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { createPdfResponse } from '../../pdf/pdfResponse.ts';
import { resendReport } from './deliveryService.ts';
import { listReportFailures, retryReportFailure } from './requestService.ts';
import {
  reportFailureQuerySchema,
  reportFailureSchema,
  reportListQuerySchema,
  reportSchema,
  resendInputSchema,
} from './schemas.ts';
import { listReports, readReportPdf } from './service.ts';

export const reportRoutes = createRouter();

reportRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/reports',
    summary:
      'List the latest revision of each nightly report, latest date first',
    ...requireRoles('admin', 'manager'),
    request: { query: reportListQuerySchema },
    responses: describeJsonResponses(createPageSchema(reportSchema)),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    return context.json(
      await listReports(dependencies, actor, context.req.valid('query')),
      200,
    );
  },
);

reportRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/reports/{id}/pdf',
    summary: 'Download one revision of a nightly report',
    ...requireRoles('admin', 'manager'),
    request: { params: idParamsSchema },
    responses: describeFileResponses('application/pdf'),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    return createPdfResponse(
      await readReportPdf(dependencies, actor, context.req.valid('param').id),
    );
  },
);

reportRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/reports/{id}/resend',
    summary:
      "Email a report's latest revision to one of its property's managers",
    ...requireRoles('admin'),
    request: {
      params: idParamsSchema,
      body: describeJsonBody(resendInputSchema),
    },
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    await resendReport(
      dependencies,
      actor,
      context.req.valid('param').id,
      context.req.valid('json').managerId,
    );
    return context.body(null, 204);
  },
);

reportRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/report-failures',
    summary: 'List the latest reports that could not be generated',
    ...requireRoles('admin'),
    request: { query: reportFailureQuerySchema },
    responses: describeJsonResponses(
      z.object({ items: z.array(reportFailureSchema) }),
    ),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const items = await listReportFailures(
      dependencies,
      actor,
      context.req.valid('query'),
    );
    return context.json({ items }, 200);
  },
);

reportRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/report-failures/{id}/retry',
    summary: 'Generate a failed report again',
    ...requireRoles('admin'),
    request: { params: idParamsSchema },
    responses: noContentResponses,
  }),
  async context => {
    const { dependencies, actor } = context.var;
    await retryReportFailure(
      dependencies,
      actor,
      context.req.valid('param').id,
    );
    return context.body(null, 204);
  },
);
