import { screen, userEvent } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/interactions';
import { addIssueReadRoutes, buildIssue } from '../../../test/issueSupport';
import { renderApp, type TestApp } from '../../../test/renderApp';
import type { IssueDetail } from '../../services/issueQueries';

async function openList(
  role: 'admin' | 'manager',
  issues: IssueDetail[],
): Promise<TestApp> {
  const app = await renderApp({
    role,
    setUp({ server }) {
      addIssueReadRoutes(server);
      issues.forEach(issue => server.state.issues.set(issue.id, issue));
    },
  });
  await pressControl('tab', /^Issues/);
  return app;
}

async function openDetail(role: 'admin' | 'manager', issue = buildIssue()) {
  const { server } = await openList(role, [issue]);
  await pressButton(/Leaking bag/);
  function updateIssue(changes: Partial<IssueDetail>): IssueDetail {
    const updatedIssue = { ...issue, ...changes };
    server.state.issues.set(issue.id, updatedIssue);
    return updatedIssue;
  }
  return { server, updateIssue };
}

function findLastRequest({ server }: Pick<TestApp, 'server'>, path: string) {
  return server.requests.filter(request => request.path === path).at(-1);
}

describe('the issue list', () => {
  it("adds a chosen filter to the manager's default", async () => {
    const app = await openList('manager', []);

    await pressButton('Type');
    await pressControl('radio', 'Bulk debris');

    expect(String(findLastRequest(app, '/issues')?.query)).toBe(
      'status=unacknowledged&type=debris',
    );
  });

  it('shows a new issue when the server announces it', async () => {
    const { server } = await openList('manager', []);
    const issue = buildIssue();

    server.state.issues.set(issue.id, issue);
    server.publishChange({ topic: 'issues', propertyId: issue.propertyId });

    expect(
      await screen.findByText('Violation · Leaking bag'),
    ).toBeOnTheScreen();
  });

  it('resolves only acknowledged issues in bulk', async () => {
    const acknowledgedIssue = buildIssue({ status: 'acknowledged' });
    const app = await openList('admin', [buildIssue(), acknowledgedIssue]);
    app.server.setRoute('post', '/issues/resolve', () => ({ changedCount: 1 }));

    await pressButton('More actions');
    await pressButton(/Resolve 1 acknowledged issue/);
    await pressButton('Resolve');

    expect(findLastRequest(app, '/issues/resolve')?.body).toEqual({
      issueIds: [acknowledgedIssue.id],
    });
  });
});

describe('the issue detail', () => {
  it("shows the unit's violation count", async () => {
    await openDetail('manager', buildIssue({ violationCount: 3 }));

    expect(screen.getByText('3 violations in 90 days')).toBeOnTheScreen();
  });

  it("shows the timeline in the property's time zone", async () => {
    const event = {
      kind: 'sent',
      userName: 'Morgan Lee',
      occurredAt: '2027-01-08T02:42:00Z',
      outcome: null,
      note: '',
    } as const;

    await openDetail(
      'admin',
      buildIssue({ timezone: 'America/Denver', timeline: [event] }),
    );

    expect(screen.getByText('Sent to Morgan L.')).toBeOnTheScreen();
    expect(screen.getByText('Jan 7, 7:42 PM MST')).toBeOnTheScreen();
  });

  it('lets a manager acknowledge', async () => {
    const { server, updateIssue } = await openDetail('manager');
    server.setRoute('post', '/issues/{id}/acknowledge', () =>
      updateIssue({ status: 'acknowledged' }),
    );

    await pressButton('Acknowledge');

    expect(screen.getByText('Acknowledged')).toBeOnTheScreen();
  });

  it('lets a manager record an outcome', async () => {
    const { server, updateIssue } = await openDetail('manager');
    server.setRoute('put', '/issues/{id}/outcome', ({ body }) =>
      updateIssue({ outcome: body.outcome }),
    );

    await pressButton('Record outcome');
    await pressControl('radio', 'Fined');
    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: 'Change outcome' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Fined')).toBeOnTheScreen();
  });

  it('keeps the note when saving the outcome fails', async () => {
    const { server } = await openDetail('manager');
    await pressButton('Record outcome');
    await userEvent.paste(screen.getByLabelText('Note (optional)'), '$25');
    server.injectFault({ type: 'drop_request' });

    await pressButton('Save');

    expect(screen.getByText(/Can't reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('$25');
  });

  it('lets an admin resolve', async () => {
    const { server, updateIssue } = await openDetail('admin');
    server.setRoute('post', '/issues/{id}/resolve', () =>
      updateIssue({ status: 'resolved' }),
    );

    await pressButton('Resolve');
    await pressButton('Mark resolved');

    expect(screen.getByText('Resolved')).toBeOnTheScreen();
    expect(screen.getByText('Issue resolved')).toBeOnTheScreen();
  });
});
