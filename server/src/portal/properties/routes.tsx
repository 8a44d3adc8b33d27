import { Hono } from 'hono';
import { dashboardQuerySchema } from '../../features/dashboard/schemas.ts';
import { getDashboard } from '../../features/dashboard/service.ts';
import { listProperties } from '../../features/properties/service.ts';
import { formatServiceDate } from '../../formatting/dates.ts';
import { formatCount } from '../../formatting/quantities.ts';
import type { AppEnvironment } from '../../http/environment.ts';
import { parseQuery } from '../http/requests.ts';
import { loadBadgeCounts } from '../layout/badgeCounts.ts';
import { renderPortalPage } from '../layout/renderPortalPage.tsx';
import { getPropertyPath, HOME_PATH, PROPERTY_LIST_PATH } from '../paths.ts';
import { PropertyList } from './PropertyList.tsx';

const listQuerySchema = dashboardQuerySchema.pick({
  search: true,
  limit: true,
});

export const propertyListRoutes = new Hono<AppEnvironment>();

propertyListRoutes.on('GET', [HOME_PATH, `${HOME_PATH}/`], async context => {
  const { dependencies, actor } = context.var;
  const { items, nextCursor } = await listProperties(dependencies, actor, {
    limit: 1,
  });
  const onlyProperty = nextCursor ? undefined : items[0];
  return context.redirect(
    onlyProperty ? getPropertyPath(onlyProperty.id) : PROPERTY_LIST_PATH,
  );
});

propertyListRoutes.get(PROPERTY_LIST_PATH, async context => {
  const { dependencies, actor } = context.var;
  const query = parseQuery(context, listQuerySchema);
  const [dashboard, badgeCounts] = await Promise.all([
    getDashboard(dependencies, actor, query),
    loadBadgeCounts(dependencies, actor),
  ]);
  const propertyCount = formatCount(
    dashboard.totals.propertyCount,
    'property',
    'properties',
  );
  return renderPortalPage(context, {
    title: 'Properties',
    subtitle: `${formatServiceDate(dashboard.serviceDate, 'long')} · ${propertyCount}`,
    topics: ['progress', 'schedule'],
    content: (
      <PropertyList
        dashboard={dashboard}
        query={query}
        role={actor.role}
        badgeCounts={badgeCounts}
      />
    ),
  });
});
