import type { Dependencies } from '../../dependencies.ts';
import {
  buildPage,
  decodeCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.ts';
import { getAccessibleProperty } from '../access/service.ts';
import type { Actor } from '../auth/actor.ts';
import * as queries from './queries.ts';
import { propertySortKeySchema, type Property } from './schemas.ts';
import { serializeProperty } from './serializers.ts';

export async function getProperty(
  dependencies: Dependencies,
  actor: Actor,
  propertyId: string,
): Promise<Property> {
  return serializeProperty(
    await getAccessibleProperty(dependencies, actor, propertyId),
    actor,
  );
}

export async function listProperties(
  { database, clock }: Dependencies,
  actor: Actor,
  query: PageQuery,
): Promise<Page<Property>> {
  const rows = await queries.selectProperties(database, {
    userId: actor.userId,
    now: clock.now(),
    after: decodeCursor(query.cursor, propertySortKeySchema),
    limit: query.limit + 1,
  });
  const properties = rows.map(row => serializeProperty(row, actor));
  return buildPage(properties, query.limit, ({ name, id }) => ({ name, id }));
}
