export const residents = {
  title: 'Resident QR',
  setupRowDetail: 'Poster, contacts and texts',
  notConfigured: {
    title: 'SMS is not configured',
    message:
      'Residents can sign up, but no texts are sent. Ask whoever runs your server to connect an SMS gateway.',
  },
  code: {
    label: 'QR code to sign up at {{propertyName}}',
    caption: 'Residents scan this to sign up for texts.',
    sharePoster: 'Print or share poster',
    shareLink: 'Share link',
    shareText:
      'Get trash pickup reminders for {{propertyName}} by text: {{registrationUrl}}',
    archived:
      'This property is archived, so its code does not work until you restore it.',
  },
  rotate: {
    action: 'Replace code',
    title: 'Replace this code?',
    message:
      'Posters and links with the current code stop working right away. Residents who already signed up stay on the list.',
    confirm: 'Yes, replace it',
    done: 'Code replaced. Print a new poster.',
  },
  contacts: {
    title: 'Contacts',
    subscribedCount_one: '{{count, number}} subscribed',
    subscribedCount_other: '{{count, number}} subscribed',
    optedOutCount_one: '{{count, number}} opted out',
    optedOutCount_other: '{{count, number}} opted out',
    searchPlaceholder: 'Search unit or phone',
    emptyTitle: 'No one has signed up yet',
    emptyMessage: 'Put the poster up in the lobby and by the mailboxes.',
    showCode: 'Show the QR code',
    noMatchTitle: 'No contact matches',
    noMatchMessage: 'Try another unit, or part of a phone number.',
    optedOut: 'Opted out',
    spanish: 'Spanish',
    signedUpAt: 'Signed up {{date}}, {{time}}',
    remove: 'Remove {{phone}}',
    removeTitle: 'Remove {{phone}}?',
    removeMessage:
      'This number stops getting texts for this property. The resident can sign up again with the QR code.',
    removeOptedOutMessage:
      'This number replied STOP. It stays opted out, even if it signs up again, until it replies START.',
    removed: 'Contact removed',
  },
  announcements: {
    title: 'Announcements',
    detail: 'Text every resident',
    emptyTitle: 'No announcements yet',
    emptyMessage:
      'Reminders and cancellations go out automatically. Write an announcement for anything else, such as a late start.',
    noRecipients:
      'No resident is subscribed, so there is no one to text. Put up the poster first.',
    sentCount_one: '{{count, number}} sent',
    sentCount_other: '{{count, number}} sent',
    queuedCount: '{{total, number}} waiting',
    failedCount_one: '{{count, number}} failed',
    failedCount_other: '{{count, number}} failed',
    noneSent: 'None sent',
  },
  compose: {
    title: 'New announcement',
    text: 'Message',
    textHint:
      'Your company name and “Reply STOP to opt out” are added for you.',
    spanishText: 'Spanish version (optional)',
    spanishTextHint:
      'Residents who signed up in Spanish get this version instead.',
    quietHours:
      'Texts go out between 8 AM and 9 PM at the property, so this one waits until 8 AM.',
    review: 'Review and send',
    confirmTitle_one: 'Text {{count, number}} resident?',
    confirmTitle_other: 'Text {{count, number}} residents?',
    confirmMessage: 'You cannot edit or recall it afterward.',
    send: 'Send announcement',
    queued: 'Announcement is on its way',
    deferred: 'Announcement goes out at 8 AM',
    alreadySent:
      'Your earlier wording already went out. Send again only if residents need this one too.',
  },
};
