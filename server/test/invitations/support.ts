import { getMailedLinkPath } from '../support/accounts.ts';
import type { TestUser } from '../support/factories.ts';
import { createScenario } from '../support/scenarios.ts';
import type { TestServer } from '../support/testServer.ts';

export const INVITED_EMAIL = 'rosa@example.com';

export function postInvitation(user: TestUser, overrides: object = {}) {
  return user.client.post('/invitations', {
    email: INVITED_EMAIL,
    displayName: 'Rosa',
    role: 'porter',
    ...overrides,
  });
}

/** Creates a scenario with one invitation. `linkPath` is the link in its mail. */
export async function createInvitedScenario(
  server: TestServer,
  overrides?: object,
) {
  const scenario = await createScenario(server);
  const { body } = await postInvitation(scenario.admin, overrides);
  return {
    ...scenario,
    invitationPath: `/invitations/${body.id}`,
    linkPath: await getMailedLinkPath(server),
  };
}
