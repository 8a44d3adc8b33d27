import { Hono } from 'hono';
import {
  acknowledgeIssues,
  recordIssueOutcome,
  resolveIssues,
} from '../../features/issues/lifecycleService.ts';
import {
  issueIdsSchema,
  outcomeInputSchema,
  resolutionInputSchema,
} from '../../features/issues/schemas.ts';
import { getIssue } from '../../features/issues/service.ts';
import { getProperty } from '../../features/properties/service.ts';
import {
  formatIssueTitle,
  formatUnitLocation,
} from '../../formatting/labels.ts';
import { formatCount } from '../../formatting/quantities.ts';
import type { AppEnvironment } from '../../http/environment.ts';
import { parseInput } from '../../http/validation.ts';
import { readFormFields, readFormParams } from '../http/forms.ts';
import {
  getIdParam,
  sanitizeRedirectTarget,
  type PageContext,
} from '../http/requests.ts';
import { redirectWithToast } from '../http/toasts.ts';
import { renderPortalPage } from '../layout/renderPortalPage.tsx';
import { getIssueActionPath, getIssuePath } from '../paths.ts';
import { IssueDetails } from './IssueDetails.tsx';
import { getIssueViewer } from './IssueRows.tsx';

/** `invalidFields` holds the submitted values when the note was refused. */
async function renderIssuePage(
  context: PageContext,
  invalidFields?: Record<string, string>,
): Promise<Response> {
  const { dependencies, actor } = context.var;
  const issue = await getIssue(dependencies, actor, getIdParam(context));
  return renderPortalPage(context, {
    property: await getProperty(dependencies, actor, issue.propertyId),
    section: 'issues',
    title: formatIssueTitle(issue),
    subtitle: issue.unit
      ? `${issue.propertyName} · ${formatUnitLocation(issue.unit)}`
      : issue.propertyName,
    content: (
      <IssueDetails
        issue={issue}
        viewer={getIssueViewer(context)}
        invalidFields={invalidFields}
      />
    ),
  });
}

async function advanceSelectedIssues(
  context: PageContext,
  advanceIssues: typeof acknowledgeIssues,
  resultText: string,
): Promise<Response> {
  const params = await readFormParams(context);
  const { issueIds } = parseInput(issueIdsSchema, {
    issueIds: params.getAll('issueId'),
  });
  const changedCount = await advanceIssues(
    context.var.dependencies,
    context.var.actor,
    issueIds,
  );
  return redirectWithToast(
    context,
    sanitizeRedirectTarget(params.get('next')),
    `${formatCount(changedCount, 'issue')} ${resultText}`,
  );
}

export const issueDetailRoutes = new Hono<AppEnvironment>();

issueDetailRoutes.get('/portal/issues/:id', context =>
  renderIssuePage(context),
);

// The page's form resolves the issue for an admin, and records its outcome for a manager.
issueDetailRoutes.post('/portal/issues/:id', async context => {
  const { dependencies, actor } = context.var;
  const issueId = getIdParam(context);
  const fields = await readFormFields(context);
  const note = resolutionInputSchema.safeParse(fields).data?.note;
  if (note === undefined) {
    context.status(400);
    return renderIssuePage(context, fields);
  }
  if (fields.action === 'resolve') {
    await resolveIssues(dependencies, actor, [issueId], note);
    return redirectWithToast(context, getIssuePath(issueId), 'Issue resolved');
  }
  await recordIssueOutcome(
    dependencies,
    actor,
    issueId,
    parseInput(outcomeInputSchema, { outcome: fields.outcome || null, note }),
  );
  return redirectWithToast(context, getIssuePath(issueId), 'Outcome saved');
});

issueDetailRoutes.post(getIssueActionPath('acknowledge'), context =>
  advanceSelectedIssues(context, acknowledgeIssues, 'acknowledged'),
);

issueDetailRoutes.post(getIssueActionPath('resolve'), context =>
  advanceSelectedIssues(context, resolveIssues, 'resolved'),
);
