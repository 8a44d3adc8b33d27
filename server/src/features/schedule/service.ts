import type { Executor } from '../../database/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireFound } from '../../errors.ts';
import { assertValidDateRange } from '../../http/dateRange.ts';
import { buildPage, decodeCursor, type Page } from '../../http/pagination.ts';
import { getAccessibleProperty } from '../access/service.ts';
import type { Actor } from '../auth/actor.ts';
import { countOtherServicesByPorter } from './assignmentQueries.ts';
import * as queries from './queries.ts';
import {
  serviceSortKeySchema,
  type ScheduleDay,
  type ScheduledService,
  type ScheduledServiceDetail,
  type ScheduleFilter,
  type ScheduleQuery,
} from './schemas.ts';

export async function getCompanyService(
  executor: Executor,
  { companyId }: Actor,
  serviceId: string,
  now: Date,
): Promise<ScheduledService> {
  return requireFound(
    await queries.findCompanyService(executor, companyId, serviceId, now),
    `scheduled service ${serviceId}`,
  );
}

export async function getServiceDetail(
  { database, clock }: Dependencies,
  actor: Actor,
  serviceId: string,
): Promise<ScheduledServiceDetail> {
  const service = await getCompanyService(
    database,
    actor,
    serviceId,
    clock.now(),
  );
  const otherServiceCounts = await countOtherServicesByPorter(
    database,
    actor.companyId,
    service,
  );
  return { ...service, otherServiceCounts };
}

async function assertValidFilter(
  dependencies: Dependencies,
  actor: Actor,
  filter: ScheduleFilter,
): Promise<void> {
  assertValidDateRange(filter);
  if (filter.propertyId) {
    await getAccessibleProperty(dependencies, actor, filter.propertyId);
  }
}

export async function listScheduledServices(
  dependencies: Dependencies,
  actor: Actor,
  query: ScheduleQuery,
): Promise<Page<ScheduledService>> {
  await assertValidFilter(dependencies, actor, query);
  const services = await queries.selectServicePage(
    dependencies.database,
    {
      ...query,
      companyId: actor.companyId,
      after: decodeCursor(query.cursor, serviceSortKeySchema),
      limit: query.limit + 1,
    },
    dependencies.clock.now(),
  );
  return buildPage(services, query.limit, service => ({
    isUnassigned: service.status === 'unassigned',
    serviceDate: service.serviceDate,
    propertyName: service.property.name,
    id: service.id,
  }));
}

export async function listScheduleDays(
  dependencies: Dependencies,
  actor: Actor,
  filter: ScheduleFilter,
): Promise<Page<ScheduleDay>> {
  await assertValidFilter(dependencies, actor, filter);
  const items = await queries.selectScheduleDays(
    dependencies.database,
    { ...filter, companyId: actor.companyId },
    dependencies.clock.now(),
  );
  return { items, nextCursor: null };
}
