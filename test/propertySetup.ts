import type { Schemas } from '../src/types/api';
import { buildProperty } from './factories';
import { pressButton, pressControl } from './interactions';
import { renderApp } from './renderApp';

type AppOptions = NonNullable<Parameters<typeof renderApp>[0]>;

export function buildPropertySetup(
  overrides: Partial<Schemas['PropertySetup']> = {},
): Schemas['PropertySetup'] {
  return {
    ...buildProperty(),
    buildingCount: 1,
    unitCount: 3,
    routeCount: 1,
    unroutedBuildingCount: 0,
    managers: [],
    hasHistory: true,
    ...overrides,
  };
}

/** Signs in an admin and opens the setup screen of `property`. */
export async function openPropertySetup(
  property: Schemas['PropertySetup'],
  setUp?: AppOptions['setUp'],
): ReturnType<typeof renderApp> {
  const app = await renderApp({
    role: 'admin',
    setUp(context) {
      context.server.setRoute('get', '/setup/properties', () => ({
        items: [property],
        nextCursor: null,
      }));
      context.server.setRoute('get', '/setup/properties/{id}', () => property);
      return setUp?.(context);
    },
  });
  await pressControl('tab', 'Setup');
  await pressButton(/^Properties/);
  await pressButton(new RegExp(property.name));
  return app;
}
