import { act, screen } from '@testing-library/react-native';

import { DURING_WINDOW_AT } from '../../../test/factories';
import { pressButton, pressControl } from '../../../test/interactions';
import { addIssueReadRoutes, buildIssue } from '../../../test/issueSupport';
import { advanceTime, renderApp, type TestApp } from '../../../test/renderApp';
import type { TestPhoneOptions } from '../../../test/testPhone';
import type { Notification } from '../../services/notificationQueries';

const issue = buildIssue();
const notification: Notification = {
  id: crypto.randomUUID(),
  title: 'Server title',
  body: 'Server body',
  createdAt: DURING_WINDOW_AT,
  readAt: null,
  content: {
    kind: 'issue_reported',
    issueId: issue.id,
    propertyId: issue.propertyId,
    propertyName: 'Alder Creek',
    type: 'violation',
    category: 'leaking',
    unitNumber: '421',
  },
};

async function renderManagerApp({ setUp, ...options }: TestPhoneOptions = {}) {
  let inbox: Notification[] = [];
  let pendingPushes: Notification[] = [];
  function markInboxRead(): undefined {
    inbox = inbox.map(item => ({ ...item, readAt: DURING_WINDOW_AT }));
  }

  const app = await renderApp({
    ...options,
    role: 'manager',
    setUp(context) {
      const { setRoute, state } = context.server;
      addIssueReadRoutes(context.server);
      state.issues.set(issue.id, issue);
      setRoute('get', '/notifications', () => ({
        items: inbox,
        nextCursor: null,
      }));
      setRoute('get', '/notifications/unread-count', () => ({
        unreadCount: inbox.filter(({ readAt }) => !readAt).length,
      }));
      setRoute('post', '/notifications/read', markInboxRead);
      setRoute('post', '/notifications/{id}/read', markInboxRead);
      setRoute('put', '/push/registration', () => undefined);
      setRoute('get', '/push/pending', () => ({ items: pendingPushes }));
      setRoute('post', '/push/receipts', () => {
        pendingPushes = [];
      });
      return setUp?.(context);
    },
  });

  async function sendNotification(): Promise<void> {
    inbox = [notification];
    pendingPushes = [notification];
    app.server.publishChange({ topic: 'notifications', propertyId: null });
    await advanceTime(0);
    await advanceTime(2_000);
  }
  return {
    ...app,
    sendNotification,
    countPendingPushes: () => pendingPushes.length,
  };
}

function listTray({ dependencies }: Pick<TestApp, 'dependencies'>) {
  return dependencies.notifications.getDisplayedNotifications();
}

function findIssueDetail() {
  return screen.findByRole('heading', { name: 'Violation · Leaking bag' });
}

describe('system notifications', () => {
  it("shows a push in the user's language and confirms it", async () => {
    const app = await renderManagerApp({ preferences: { language: 'es' } });

    await app.sendNotification();

    expect(listTray(app)).toMatchObject([
      {
        title: 'Nueva incidencia · Alder Creek',
        body: 'Infracción · Bolsa que gotea, Unidad 421',
      },
    ]);
    expect(app.countPendingPushes()).toBe(0);
  });

  it('shows a push once although its receipt is lost', async () => {
    const app = await renderManagerApp();
    app.server.injectFault(
      { type: 'drop_request' },
      { path: '/push/receipts' },
    );
    await app.sendNotification();
    await app.dependencies.notifications.cancelAll();

    await app.sendNotification();

    expect(listTray(app)).toEqual([]);
  });

  it('fetches pushes in the background task', async () => {
    const app = await renderManagerApp();
    await advanceTime(2_000);
    await act(async () => app.dependencies.appState.setForeground(false));
    await app.sendNotification();
    expect(listTray(app)).toEqual([]);

    await act(() => app.dependencies.backgroundScheduler.runTask());

    expect(listTray(app)).toHaveLength(1);
  });

  it('opens the issue when pressed', async () => {
    const app = await renderManagerApp();
    await app.sendNotification();

    await act(async () =>
      listTray(app).forEach(app.dependencies.notifications.pressNotification),
    );

    expect(await findIssueDetail()).toBeOnTheScreen();
  });

  it('opens the issue when the press starts the app', async () => {
    const app = await renderManagerApp();
    await app.sendNotification();
    const tray = listTray(app);

    await app.restart(({ dependencies }) =>
      tray.forEach(dependencies.notifications.pressNotification),
    );

    expect(await findIssueDetail()).toBeOnTheScreen();
  });

  it('shows nothing after sign-out, even from a request in flight', async () => {
    const app = await renderManagerApp();
    app.server.injectFault(
      { type: 'delay', delayMs: 5_000 },
      { path: '/push/pending' },
    );
    await app.sendNotification();

    await act(() => app.services.auth.signOut());
    await advanceTime(5_000);

    expect(listTray(app)).toEqual([]);
  });

  it('sends no receipt until the user turns notifications on', async () => {
    const app = await renderManagerApp({
      setUp: ({ dependencies }) =>
        dependencies.permissions.setStatus('notifications', 'undetermined'),
    });
    await app.sendNotification();
    expect(app.countPendingPushes()).toBe(1);

    await pressControl('tab', /^Issues/);
    await pressButton('Turn on');

    expect(app.countPendingPushes()).toBe(0);
  });
});

describe('the inbox', () => {
  async function openInbox(): Promise<void> {
    await (await renderManagerApp()).sendNotification();
    await pressControl('tab', /^Issues/);
    await pressButton('Notifications, 1 new');
  }

  it('opens the issue of a notification', async () => {
    await openInbox();

    await pressButton(/New issue · Alder Creek/);

    expect(await findIssueDetail()).toBeOnTheScreen();
  });

  it('marks all notifications as read', async () => {
    await openInbox();

    await pressButton('Mark all as read');
    await pressButton('Back');

    expect(
      screen.getByRole('button', { name: 'Notifications' }),
    ).toBeOnTheScreen();
  });
});
