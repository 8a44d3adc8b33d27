import { Hono } from 'hono';
import { listUnitResults } from '../../features/archive/service.ts';
import { getPropertyProgress } from '../../features/progress/service.ts';
import type { AppEnvironment } from '../../http/environment.ts';
import { getPathProperty, parseQuery } from '../http/requests.ts';
import { renderPortalPage } from '../layout/renderPortalPage.tsx';
import { archiveQuerySchema, PhotoArchive } from './PhotoArchive.tsx';

const PAGE_SIZE = 60;

export const photoArchiveRoutes = new Hono<AppEnvironment>();

photoArchiveRoutes.get('/portal/properties/:id/photos', async context => {
  const { dependencies, actor } = context.var;
  const property = await getPathProperty(context);
  const query = parseQuery(context, archiveQuerySchema);
  const results = await listUnitResults(dependencies, actor, {
    ...query,
    filter: query.filter === 'all' ? undefined : query.filter,
    propertyId: property.id,
    limit: PAGE_SIZE,
  });
  const { buildings } = await getPropertyProgress(
    dependencies,
    actor,
    property.id,
    query.date ?? results.items[0]?.serviceDate,
  );
  return renderPortalPage(context, {
    property,
    section: 'photos',
    title: 'Photo archive',
    content: (
      <PhotoArchive
        property={property}
        query={query}
        buildings={buildings}
        results={results}
      />
    ),
  });
});
