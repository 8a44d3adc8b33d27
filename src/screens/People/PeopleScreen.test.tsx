import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { Refusal } from '../../../dev/server/routing';
import { buildProperty } from '../../../test/factories';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderApp, type TestApp } from '../../../test/renderApp';
import type { Invitation } from '../../services/invitationQueries';
import type { UserDetail } from '../../services/userQueries';

const PROPERTY = buildProperty();
const LINK = {
  url: 'https://example.com/link',
  expiresAt: '2027-01-15T02:42:00.000Z',
};
const INVITATION: Invitation = {
  id: 'rosa',
  displayName: 'Rosa Jiménez',
  email: 'rosa@example.com',
  role: 'porter',
  expiresAt: LINK.expiresAt,
  isExpired: false,
};
const PORTER: UserDetail = {
  id: 'dana',
  displayName: 'Dana Reyes',
  email: 'dana@example.com',
  role: 'porter',
  active: true,
  deactivatedAt: null,
  managedProperties: [],
  upcomingAssignmentCount: 12,
};

async function openPeople(): Promise<TestApp> {
  let porter = PORTER;
  let invitations = [INVITATION];
  const app = await renderApp({
    role: 'admin',
    setUp({ server }) {
      server.setRoute('get', '/properties', () => ({
        items: [PROPERTY],
        nextCursor: null,
      }));
      server.setRoute('get', '/users', () => ({
        items: [porter],
        nextCursor: null,
      }));
      server.setRoute('get', '/users/{id}', () => porter);
      server.setRoute(
        'patch',
        '/users/{id}',
        ({ body }) => (porter = { ...porter, ...body }),
      );
      server.setRoute('post', '/users/{id}/reset-links', () => LINK);
      server.setRoute('get', '/invitations', () => ({
        items: invitations,
        nextCursor: null,
      }));
      server.setRoute('post', '/invitations', () => INVITATION);
      server.setRoute('post', '/invitations/{id}/links', () => LINK);
      server.setRoute('delete', '/invitations/{id}', () => {
        invitations = [];
        return undefined;
      });
    },
  });
  await pressControl('tab', 'Setup');
  await pressButton(/People/);
  return app;
}

async function fillInvitation(): Promise<void> {
  await pressButton('Invite someone');
  fireEvent.changeText(screen.getByLabelText('Name'), INVITATION.displayName);
  fireEvent.changeText(screen.getByLabelText('Email'), INVITATION.email);
}

function waitForSharedLink({ dependencies }: TestApp): Promise<void> {
  return waitFor(() =>
    expect(dependencies.sharing.sharedTexts).toEqual([
      expect.stringContaining(LINK.url),
    ]),
  );
}

describe('invitations', () => {
  it('invites a manager with their properties', async () => {
    const { server } = await openPeople();
    await fillInvitation();

    await userEvent.press(screen.getByRole('radio', { name: 'Manager' }));
    await pressButton(/Properties/);
    await userEvent.press(await screen.findByRole('checkbox'));
    await pressButton('Done (1)');
    await pressButton('Send invitation');

    await screen.findByText('Rosa Jiménez is invited');
    expect(
      server.requests.find(({ path }) => path === '/invitations')?.body,
    ).toMatchObject({ role: 'manager', propertyIds: [PROPERTY.id] });
  });

  it('keeps the form when the email is in use', async () => {
    const { server } = await openPeople();
    server.setRoute('post', '/invitations', () => {
      throw new Refusal(409, 'email_in_use', 'injected failure');
    });
    await fillInvitation();

    await pressButton('Send invitation');

    expect(
      await screen.findByText(/already uses this email/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(INVITATION.email);
  });

  it('shares an invitation link', async () => {
    const app = await openPeople();
    await userEvent.press(screen.getByText('Invited'));

    await pressButton(/Rosa/);
    await pressButton(/Share invitation link/);

    await waitForSharedLink(app);
  });

  it('resends an invitation', async () => {
    const { server } = await openPeople();
    server.setRoute('post', '/invitations/{id}/resend', () => undefined);
    await pressControl('radio', 'Invited');

    await pressButton(/Rosa/);
    await pressButton('Resend email');

    expect(
      await screen.findByText(/on its way to rosa@example.com/),
    ).toBeOnTheScreen();
  });

  it('removes a revoked invitation from the list', async () => {
    await openPeople();
    await userEvent.press(screen.getByText('Invited'));

    await pressButton(/Rosa/);
    await pressButton('Revoke invitation');
    await pressButton('Revoke');

    expect(await screen.findByText('No open invitations')).toBeOnTheScreen();
  });
});

describe('a profile', () => {
  it('deactivates a porter after a warning about their assignments', async () => {
    await openPeople();
    await pressButton(/Dana/);

    await pressButton(/Deactivate account/);
    await screen.findByText(/They come off 12 upcoming assignments/);
    await pressButton('Deactivate');

    expect(await screen.findByText('Reactivate account')).toBeOnTheScreen();
  });

  it('asks for properties after a change to manager', async () => {
    await openPeople();
    await pressButton(/Dana/);

    await pressButton(/Role/);
    await pressControl('radio', /Property manager/);
    await pressButton('Change role');

    expect(
      await screen.findByText(/Choose the ones they manage/),
    ).toBeOnTheScreen();
  });

  it('shares a password reset link', async () => {
    const app = await openPeople();
    await pressButton(/Dana/);

    await pressButton(/Share a password reset link/);

    await waitForSharedLink(app);
  });
});
