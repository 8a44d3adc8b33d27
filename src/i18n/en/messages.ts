export const messages = {
  title: 'Messages',
  you: 'You',
  list: {
    search: 'Search properties',
    unreadCount_one: '{{count, number}} unread',
    unreadCount_other: '{{count, number}} unread',
    photoCount_one: 'Photo',
    photoCount_other: '{{count}} photos',
    waitingCount_one: '{{count}} message to send',
    waitingCount_other: '{{count}} messages to send',
    failedCount_one: '{{count}} message not sent',
    failedCount_other: '{{count}} messages not sent',
    empty: {
      title: 'No conversations yet',
      admin:
        'Each property has its own conversation. Add a property in Setup to start one.',
      manager:
        'A conversation appears when your valet trash company links you to a property.',
      porter:
        "You can message a property's team on the days you're assigned there.",
    },
  },
  thread: {
    today: 'Today',
    yesterday: 'Yesterday',
    newMessages: 'New messages',
    empty: {
      title: 'No messages yet',
      message: 'Write below to reach the team for this property.',
    },
  },
  readers: {
    title: 'Who can read this',
    explanation:
      "Admins, this property's managers, and porters on the days they're assigned here. They all see earlier messages too.",
    summary: 'Visible to {{names}}',
    onlyYou: 'No one else is here yet',
  },
  composer: { label: 'Message', addPhoto: 'Add a photo', send: 'Send' },
  link: {
    pickup: 'Pickup record',
    unit: 'Unit history',
    remove: 'Remove the link',
    loading: 'Loading the link…',
    unavailable: "Couldn't load the link",
  },
  status: {
    sending: 'Sending…',
    waiting: 'Waiting to send',
    failed: 'Not sent. {{cause}}',
    writtenAt: 'Written {{time}}',
  },
  discard: {
    action: 'Discard',
    title: 'Discard this message?',
    message:
      'It will be deleted from this phone, with any photos, and never sent.',
    confirm: 'Discard message',
  },
};
