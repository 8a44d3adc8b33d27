import { waitFor } from '@testing-library/react-native';

import type { Page } from '../src/services/pagination';
import type { Schemas } from '../src/types/api';
import { buildUser } from './factories';

export function buildScheduledService(
  overrides: Partial<Schemas['ScheduledServiceDetail']> = {},
): Schemas['ScheduledServiceDetail'] {
  return {
    id: 'service-1',
    serviceDate: '2027-01-07',
    status: 'unassigned',
    windowStartAt: '2027-01-08T02:00:00.000Z',
    windowEndAt: '2027-01-08T05:00:00.000Z',
    cancelReason: null,
    isRestorable: false,
    hasShift: false,
    route: { id: 'route-1', name: 'Evening route' },
    property: {
      id: 'property-1',
      name: 'Juniper Flats',
      timezone: 'America/Chicago',
    },
    porters: [],
    otherServiceCounts: {},
    ...overrides,
  };
}

export function buildPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export async function expectRequestBody(
  routeHandler: jest.Mock,
  body: unknown,
): Promise<void> {
  await waitFor(() =>
    expect(routeHandler).toHaveBeenCalledWith(
      expect.objectContaining({ body }),
    ),
  );
}

export function buildPorter(id: string, displayName: string): Schemas['User'] {
  return { ...buildUser({ id, displayName }), active: true };
}
