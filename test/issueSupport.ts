import { screen, userEvent } from '@testing-library/react-native';

import type { InMemoryServer } from '../dev/server/createInMemoryServer';
import { Refusal } from '../dev/server/routing';
import type { Schemas } from '../src/types/api';
import { DURING_WINDOW_AT } from './factories';
import { advanceTime } from './renderApp';

/** Longer than a sheet takes to close. */
const TRANSITION_DURATION_MS = 400;

export async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
  await advanceTime(TRANSITION_DURATION_MS);
}

export function buildIssue(
  overrides: Partial<Schemas['IssueDetail']> = {},
): Schemas['IssueDetail'] {
  const photoKey = crypto.randomUUID();
  return {
    id: crypto.randomUUID(),
    propertyId: crypto.randomUUID(),
    propertyName: 'Alder Creek',
    timezone: 'America/Chicago',
    unitId: crypto.randomUUID(),
    unit: { buildingLabel: '4', number: '421' },
    reporterId: crypto.randomUUID(),
    reporterName: 'Luis Ortega',
    type: 'violation',
    category: 'leaking',
    note: '',
    photoKeys: [photoKey],
    photos: [
      { photoKey, url: '/media/full', thumbnailUrl: '/media/thumbnail' },
    ],
    serviceDate: '2027-01-07',
    createdAt: DURING_WINDOW_AT,
    status: 'sent',
    isUrgent: false,
    outcome: null,
    outcomeNote: '',
    violationCount: 1,
    timeline: [],
    ...overrides,
  };
}

/** Serves `server.state.issues`, without filtering. */
export function addIssueReadRoutes({ setRoute, state }: InMemoryServer): void {
  setRoute('get', '/issues', () => ({
    items: [...state.issues.values()],
    nextCursor: null,
  }));
  setRoute('get', '/issues/{id}', ({ params }) => {
    const issue = state.issues.get(params.id);
    if (!issue) {
      throw new Refusal(404, 'not_found', `issue ${params.id} does not exist`);
    }
    return { timeline: [], ...issue };
  });
}
