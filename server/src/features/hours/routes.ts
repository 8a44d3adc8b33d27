import { createRoute } from '@hono/zod-openapi';
import { requireRoles } from '../../http/authentication.ts';
import { createCsvResponse } from '../../http/csvResponse.ts';
import {
  createRouter,
  describeFileResponses,
  describeJsonResponses,
} from '../../http/router.ts';
import { buildPorterCsvRows, buildShiftCsvRows } from './csv.ts';
import {
  hoursExportQuerySchema,
  porterWeekQuerySchema,
  timesheetSchema,
  weeklyHoursSchema,
  weekQuerySchema,
} from './schemas.ts';
import { getTimesheet, getWeeklyHours } from './service.ts';

export const hoursRoutes = createRouter();

hoursRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/hours',
    summary: "Get each porter's hours of one week",
    ...requireRoles('admin'),
    request: { query: weekQuerySchema },
    responses: describeJsonResponses(weeklyHoursSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const query = context.req.valid('query');
    return context.json(await getWeeklyHours(dependencies, actor, query), 200);
  },
);

hoursRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/hours/shifts',
    summary: "Get one porter's shifts of one week",
    ...requireRoles('admin'),
    request: { query: porterWeekQuerySchema },
    responses: describeJsonResponses(timesheetSchema),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const query = context.req.valid('query');
    return context.json(await getTimesheet(dependencies, actor, query), 200);
  },
);

hoursRoutes.openapi(
  createRoute({
    method: 'get',
    path: '/hours/export',
    summary: 'Export one week as CSV for payroll',
    ...requireRoles('admin'),
    request: { query: hoursExportQuerySchema },
    responses: describeFileResponses('text/csv'),
  }),
  async context => {
    const { dependencies, actor } = context.var;
    const { groupBy, ...query } = context.req.valid('query');
    if (groupBy === 'porter') {
      const hours = await getWeeklyHours(dependencies, actor, query);
      return createCsvResponse(
        `hours-by-porter-${hours.startDate}.csv`,
        buildPorterCsvRows(hours),
      );
    }
    const timesheet = await getTimesheet(dependencies, actor, query);
    return createCsvResponse(
      `hours-by-shift-${timesheet.startDate}.csv`,
      buildShiftCsvRows(timesheet),
    );
  },
);
