import type { Dependencies } from '../../dependencies.ts';
import { getWeekRange } from '../../domain/dateRanges.ts';
import { addServiceDays } from '../../domain/serviceDates.ts';
import type { Actor } from '../auth/actor.ts';
import { selectCompany } from '../company/queries.ts';
import { getLocalDate, getZonedInstant } from '../schedule/serviceWindow.ts';
import { getCompanyUser } from '../users/service.ts';
import * as queries from './queries.ts';
import type { Timesheet, Week, WeeklyHours, WeekQuery } from './schemas.ts';

/** A shift belongs to the week of its clock-in, in company time. */
async function resolveWeek(
  { database, clock }: Dependencies,
  { companyId }: Actor,
  { date }: WeekQuery,
): Promise<{ week: Week; scope: queries.ShiftScope }> {
  const { timezone } = await selectCompany(database, companyId);
  const { startDate, endDate } = getWeekRange(
    date ?? getLocalDate(clock.now(), timezone),
  );
  return {
    week: { startDate, endDate, timezone },
    scope: {
      companyId,
      startAt: getZonedInstant(startDate, '00:00', timezone),
      endAt: getZonedInstant(addServiceDays(endDate, 1), '00:00', timezone),
    },
  };
}

/** Returns the total of each porter who clocked in during the week. */
export async function getWeeklyHours(
  dependencies: Dependencies,
  actor: Actor,
  query: WeekQuery,
): Promise<WeeklyHours> {
  const { week, scope } = await resolveWeek(dependencies, actor, query);
  const items = await queries.selectPorterHours(dependencies.database, scope);
  return { ...week, items };
}

/** Returns the week's shifts of `query.porterId`, or of every porter without it. */
export async function getTimesheet(
  dependencies: Dependencies,
  actor: Actor,
  query: WeekQuery & { porterId?: string },
): Promise<Timesheet> {
  const { database } = dependencies;
  const { porterId } = query;
  if (porterId) {
    await getCompanyUser(database, actor, porterId);
  }
  const { week, scope } = await resolveWeek(dependencies, actor, query);
  const items = await queries.selectTimesheetShifts(database, {
    ...scope,
    porterId,
  });
  return { ...week, items };
}
