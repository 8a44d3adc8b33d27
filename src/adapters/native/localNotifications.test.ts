import notifee, { EventType } from 'react-native-notify-kit';
import { createLocalNotifications } from './localNotifications';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('react-native-notify-kit', () => ({
  AndroidImportance: { HIGH: 4 },
  EventType: { PRESS: 1 },
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const library = jest.mocked(notifee);
const notification = {
  id: 'n1',
  title: 'Issue',
  body: 'Bags <b>leaking</b> & torn',
  data: { issueId: 'i1' },
};

describe('local notifications on Android', () => {
  it('escapes markup in the body', async () => {
    await createLocalNotifications().showNotification(notification);

    expect(library.displayNotification.mock.lastCall?.[0].body).toBe(
      'Bags &lt;b>leaking&lt;/b> &amp; torn',
    );
  });

  it('reports the press that launched the app once', async () => {
    library.getInitialNotification.mockResolvedValue({
      notification,
      pressAction: { id: 'default' },
    });
    const notifications = createLocalNotifications();
    const handleBackgroundEvent = library.onBackgroundEvent.mock.lastCall?.[0];
    await handleBackgroundEvent?.({
      type: EventType.PRESS,
      detail: { notification },
    });
    const listener = jest.fn();

    notifications.subscribeToPresses(listener);
    await new Promise<void>(resolve => setImmediate(resolve));

    expect(listener.mock.calls).toEqual([[{ issueId: 'i1' }]]);
  });
});
