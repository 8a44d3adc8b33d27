import { createI18n } from '../i18n';
import type { Schemas } from '../types/api';
import { formatNotification } from './notificationFormat';

const property = { propertyId: 'property', propertyName: 'Alder Creek' };
const service = {
  ...property,
  scheduledServiceId: 'service',
  serviceDate: '2027-01-07',
};
const message = {
  ...property,
  kind: 'message_received',
  messageId: 'message',
  senderName: 'Morgan',
} as const;

function formatContent(content: Schemas['NotificationContent']) {
  return formatNotification(createI18n('en'), {
    id: 'notification',
    title: 'Server title',
    body: 'Server body',
    createdAt: '2027-01-08T02:42:00Z',
    readAt: null,
    content,
  });
}

it('words a cancellation with its date and reason', () => {
  expect(
    formatContent({
      ...service,
      kind: 'service_cancelled',
      reason: 'Ice & snow',
    }),
  ).toEqual({
    title: 'Service cancelled · Alder Creek',
    body: 'No service on Thu, Jan 7: Ice & snow',
  });
});

it('words a message without text', () => {
  expect(formatContent({ ...message, messageBody: '' }).body).toBe(
    'Morgan sent an attachment.',
  );
});

it("keeps translation syntax in a user's text as text", () => {
  const messageBody = '{{senderName}} $t(title)';

  expect(formatContent({ ...message, messageBody }).body).toBe(
    `Morgan: ${messageBody}`,
  );
});

it("uses the server's text for an unknown kind", () => {
  expect(formatContent(JSON.parse('{"kind":"unknown_kind"}'))).toEqual({
    title: 'Server title',
    body: 'Server body',
  });
});
