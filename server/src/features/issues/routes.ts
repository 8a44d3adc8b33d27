import { createRoute } from '@hono/zod-openapi';
import { ROLES } from '../../domain/roles.ts';
import { requireRoles, requireUploadRoles } from '../../http/authentication.ts';
import { createCsvResponse } from '../../http/csvResponse.ts';
import {
  DEVICE_HEADER_PARAMETERS,
  readDeviceInfo,
} from '../../http/deviceInfo.ts';
import { createPageSchema } from '../../http/pagination.ts';
import {
  createRouter,
  describeFileResponses,
  describeJsonBody,
  describeJsonResponses,
} from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { listIssueCsvRows } from './exportService.ts';
import { issueLifecycleRoutes } from './lifecycleRoutes.ts';
import { reportIssue } from './reportingService.ts';
import {
  issueCountsSchema,
  issueDetailSchema,
  issueFilterSchema,
  issueInputSchema,
  issueListQuerySchema,
  issueSchema,
} from './schemas.ts';
import { getIssue, getIssueCounts, listIssues } from './service.ts';

export const issueRoutes = createRouter();

issueRoutes.route('/', issueLifecycleRoutes);

issueRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/issues',
    summary: 'Report an issue; a repeated id returns the stored issue',
    ...requireUploadRoles('porter'),
    parameters: DEVICE_HEADER_PARAMETERS,
    request: {
      body: describeJsonBody(issueInputSchema),
    },
    responses: describeJsonResponses(issueSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const input = context.req.valid('json');
    const device = readDeviceInfo(context.env.incoming.headers);
    const issue = await reportIssue(dependencies, actor, input, device);
    return context.json(issue, 200);
  },
);

issueRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/issues',
    summary: 'List issues: unresolved hazards, then the newest',
    description: 'A porter receives only their own reports.',
    ...requireRoles(...ROLES),
    request: { query: issueListQuerySchema },
    responses: describeJsonResponses(createPageSchema(issueSchema)),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const query = context.req.valid('query');
    return context.json(await listIssues(dependencies, actor, query), 200);
  },
);

issueRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/issues/counts',
    summary: 'Count the issues that need action',
    ...requireRoles('admin', 'manager'),
    responses: describeJsonResponses(issueCountsSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    return context.json(await getIssueCounts(dependencies, actor), 200);
  },
);

issueRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/issues/export',
    summary: 'Export issues as CSV for billing',
    ...requireRoles('admin', 'manager'),
    request: { query: issueFilterSchema },
    responses: describeFileResponses('text/csv'),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const filter = context.req.valid('query');
    const rows = await listIssueCsvRows(dependencies, actor, filter);
    return createCsvResponse('issues.csv', rows);
  },
);

issueRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/issues/{id}',
    summary: 'Get an issue with its timeline',
    ...requireRoles(...ROLES),
    request: { params: idParamsSchema },
    responses: describeJsonResponses(issueDetailSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await getIssue(dependencies, actor, id), 200);
  },
);
