import createClient, { type Client } from 'openapi-fetch';

import { createInMemoryServer } from '../../dev/server/createInMemoryServer';
import { readData } from '../../src/services/apiClient';
import type { Assignment, AssignmentUnit, Schemas } from '../../src/types/api';
import type { paths } from '../../src/types/openapi.generated';
import { buildAssignmentWithOpenShift, buildUser } from '../../test/factories';
import { getCredentials } from './api';
import { SERVER_URL } from './environment';

/** A seeded porter who has an open shift and pending units, and whom no other test uses. */
export const CONTRACT_CREDENTIALS = {
  ...getCredentials('porter'),
  email: 'marcus@summitvalet.example',
};

/** A gray JPEG of 8 x 8 pixels. */
const JPEG_BASE64 =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AIYAH//Z';

type Fetch = (request: Request) => Promise<Response>;

function createInMemoryFetch(): Fetch {
  const server = createInMemoryServer();
  const user = buildUser({ email: CONTRACT_CREDENTIALS.email });
  server.addUser(user, CONTRACT_CREDENTIALS.password);
  server.addAssignment(user.id, buildAssignmentWithOpenShift());
  return server.fetch;
}

export const CONTRACT_TARGETS: Record<string, () => Fetch> = {
  'in-memory server': createInMemoryFetch,
  'real server': () => request => fetch(request),
};

/** A signed-in porter on one of the two servers. Its client returns a refusal as `error`. */
export interface ContractSession {
  client: Client<paths>;
  refreshToken: string;
  assignment: Assignment;
  /** A pending unit. */
  unit: AssignmentUnit;
  fetchAssignment(): Promise<Assignment>;
  fetchUnit(): Promise<AssignmentUnit | undefined>;
  /** The default is the next revision of `unit`, with status no_bin. */
  buildPickup(
    overrides?: Partial<Schemas['PickupInput']>,
  ): Schemas['PickupInput'];
  uploadPhoto(fields: { id: string; sha256?: string }): Promise<Response>;
}

function listUnits({ buildings }: Assignment): AssignmentUnit[] {
  return buildings.flatMap(building => building.units);
}

export async function openContractSession(
  fetch: Fetch,
): Promise<ContractSession> {
  const options = { baseUrl: SERVER_URL, fetch };
  const { accessToken, refreshToken } = await readData(
    createClient<paths>(options).POST('/auth/login', {
      body: CONTRACT_CREDENTIALS,
    }),
  );
  const headers = { authorization: `Bearer ${accessToken}` };
  const client = createClient<paths>({ ...options, headers });

  async function fetchAssignment(): Promise<Assignment> {
    const [firstAssignment] = (await readData(client.GET('/assignments')))
      .items;
    if (!firstAssignment) {
      throw new Error(`${CONTRACT_CREDENTIALS.email} has no assignment`);
    }
    return firstAssignment;
  }

  const assignment = await fetchAssignment();
  const { openShift } = assignment;
  const unit = listUnits(assignment).findLast(
    ({ status }) => status === 'pending',
  );
  if (!openShift || !unit) {
    throw new Error(
      `assignment ${assignment.id} needs an open shift and a pending unit`,
    );
  }

  return {
    client,
    refreshToken,
    assignment,
    unit,
    fetchAssignment,
    fetchUnit: async () =>
      listUnits(await fetchAssignment()).find(({ id }) => id === unit.id),
    buildPickup: overrides => ({
      id: crypto.randomUUID(),
      shiftId: openShift.id,
      unitId: unit.id,
      revision: unit.revision + 1,
      status: 'no_bin',
      reason: 'nothing_at_door',
      capturedAt: '2027-01-08T02:30:00.000Z',
      ...overrides,
    }),
    uploadPhoto(fields) {
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) =>
        body.append(name, value),
      );
      const jpeg = new Blob([Buffer.from(JPEG_BASE64, 'base64')], {
        type: 'image/jpeg',
      });
      body.append('file', jpeg, 'photo.jpg');
      return fetch(
        new Request(`${SERVER_URL}/media`, { method: 'POST', headers, body }),
      );
    },
  };
}
