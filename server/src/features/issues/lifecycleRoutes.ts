import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../../http/authentication.ts';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponses,
} from '../../http/router.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  acknowledgeIssues,
  recordIssueOutcome,
  resolveIssues,
} from './lifecycleService.ts';
import {
  changedCountSchema,
  issueDetailSchema,
  issueIdsSchema,
  outcomeInputSchema,
  resolutionInputSchema,
} from './schemas.ts';
import { getIssue } from './service.ts';

export const issueLifecycleRoutes = createRouter();

issueLifecycleRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/issues/{id}/acknowledge',
    summary: 'Acknowledge an issue',
    ...requireRoles('manager'),
    request: { params: idParamsSchema },
    responses: describeJsonResponses(issueDetailSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    await acknowledgeIssues(dependencies, actor, [id]);
    return context.json(await getIssue(dependencies, actor, id), 200);
  },
);

issueLifecycleRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/issues/acknowledge',
    summary: 'Acknowledge several issues',
    ...requireRoles('manager'),
    request: { body: describeJsonBody(issueIdsSchema) },
    responses: describeJsonResponses(changedCountSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { issueIds } = context.req.valid('json');
    const changedCount = await acknowledgeIssues(dependencies, actor, issueIds);
    return context.json({ changedCount }, 200);
  },
);

issueLifecycleRoutes.openapi(
  createRoute({
    method: 'put',
    path: '/issues/{id}/outcome',
    summary: "Record the manager's outcome and note, which also acknowledges",
    ...requireRoles('manager'),
    request: {
      params: idParamsSchema,
      body: describeJsonBody(outcomeInputSchema),
    },
    responses: describeJsonResponses(issueDetailSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    const input = context.req.valid('json');
    await recordIssueOutcome(dependencies, actor, id, input);
    return context.json(await getIssue(dependencies, actor, id), 200);
  },
);

issueLifecycleRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/issues/{id}/resolve',
    summary: 'Resolve an issue of any status',
    ...requireRoles('admin'),
    request: {
      params: idParamsSchema,
      body: describeJsonBody(resolutionInputSchema),
    },
    responses: describeJsonResponses(issueDetailSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    const { note } = context.req.valid('json');
    await resolveIssues(dependencies, actor, [id], note);
    return context.json(await getIssue(dependencies, actor, id), 200);
  },
);

issueLifecycleRoutes.openapi(
  createRoute({
    method: 'post',
    path: '/issues/resolve',
    summary: 'Resolve several issues',
    ...requireRoles('admin'),
    request: { body: describeJsonBody(issueIdsSchema) },
    responses: describeJsonResponses(changedCountSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { issueIds } = context.req.valid('json');
    const changedCount = await resolveIssues(dependencies, actor, issueIds);
    return context.json({ changedCount }, 200);
  },
);
