import { screen, userEvent } from '@testing-library/react-native';

import type { Schemas } from '../src/types/api';
import { buildProperty } from './factories';
import { pressButton } from './pressButton';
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

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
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
  await userEvent.press(await screen.findByRole('tab', { name: 'Setup' }));
  await pressButton(/^Properties/);
  await pressButton(new RegExp(property.name));
  return app;
}
