import { Hono } from 'hono';
import { z } from 'zod';
import { assertRole } from '../../features/auth/actor.ts';
import { resendReport } from '../../features/reports/deliveryService.ts';
import {
  listReportFailures,
  retryReportFailure,
} from '../../features/reports/requestService.ts';
import { resendInputSchema } from '../../features/reports/schemas.ts';
import { listReports, readReportPdf } from '../../features/reports/service.ts';
import type { AppEnvironment } from '../../http/environment.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { idSchema } from '../../http/schemas.ts';
import { parseInput } from '../../http/validation.ts';
import { createPdfResponse } from '../../pdf/pdfResponse.ts';
import { Pagination } from '../components/Pagination.tsx';
import { readFormFields } from '../http/forms.ts';
import {
  getIdParam,
  getPathProperty,
  parseQuery,
  sanitizeRedirectTarget,
} from '../http/requests.ts';
import { redirectWithToast } from '../http/toasts.ts';
import { renderPortalPage } from '../layout/renderPortalPage.tsx';
import { getPropertyPath, getReportActionPath } from '../paths.ts';
import { FailureNotice } from './adminControls.tsx';
import { ReportRows } from './ReportRows.tsx';

const resendFormSchema = resendInputSchema.extend({ reportId: idSchema });
const retryFormSchema = z.object({ requestId: idSchema });

export const reportPageRoutes = new Hono<AppEnvironment>();

reportPageRoutes.get('/portal/properties/:id/reports', async context => {
  const { dependencies, actor } = context.var;
  const property = await getPathProperty(context);
  const query = {
    ...parseQuery(context, pageQuerySchema),
    propertyId: property.id,
  };
  const reports = await listReports(dependencies, actor, query);
  const failures =
    actor.role === 'admin'
      ? await listReportFailures(dependencies, actor, query)
      : [];
  return renderPortalPage(context, {
    property,
    section: 'reports',
    title: 'Nightly reports',
    topics: ['reports'],
    content: (
      <>
        {failures.map(failure => (
          <FailureNotice failure={failure} />
        ))}
        <div class="card list-card">
          <ReportRows reports={reports.items} isDetailed />
        </div>
        <Pagination
          path={getPropertyPath(property.id, 'reports')}
          query={{ cursor: query.cursor }}
          nextCursor={reports.nextCursor}
          nextLabel="Earlier reports"
        />
      </>
    ),
  });
});

reportPageRoutes.get('/portal/reports/:id/pdf', async context => {
  const { dependencies, actor } = context.var;
  return createPdfResponse(
    await readReportPdf(dependencies, actor, getIdParam(context)),
  );
});

reportPageRoutes.use('/portal/report-actions/*', (context, next) => {
  assertRole(context.var.actor, 'admin');
  return next();
});

reportPageRoutes.post(getReportActionPath('resend'), async context => {
  const { dependencies, actor } = context.var;
  const fields = await readFormFields(context);
  const { reportId, managerId } = parseInput(resendFormSchema, fields);
  await resendReport(dependencies, actor, reportId, managerId);
  return redirectWithToast(
    context,
    sanitizeRedirectTarget(fields.next),
    'Sending the report',
  );
});

reportPageRoutes.post(getReportActionPath('retry'), async context => {
  const { dependencies, actor } = context.var;
  const fields = await readFormFields(context);
  await retryReportFailure(
    dependencies,
    actor,
    parseInput(retryFormSchema, fields).requestId,
  );
  return redirectWithToast(
    context,
    sanitizeRedirectTarget(fields.next),
    'Creating the report',
  );
});
