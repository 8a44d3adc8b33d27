import type { InMemoryServer } from '../dev/server/createInMemoryServer';
import { Refusal } from '../dev/server/routing';
import type { Schemas } from '../src/types/api';
import { DURING_WINDOW_AT } from './factories';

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
