export const sync = {
  title: 'Sync',
  badge: {
    synced: 'Synced',
    unsent_one: '{{count, number}} to send',
    unsent_other: '{{count, number}} to send',
    failed_one: '{{count, number}} not sent',
    failed_other: '{{count, number}} not sent',
    unreadable_one: '{{count, number}} unreadable',
    unreadable_other: '{{count, number}} unreadable',
    hint: 'Shows what is waiting to send',
  },
  empty: {
    title: 'Everything is sent',
    message:
      'Work you record without a signal waits here and sends by itself when you are back online.',
  },
  summary: {
    waiting_one: '{{count, number}} record to send',
    waiting_other: '{{count, number}} records to send',
    sending: 'Sending now.',
    noSignal: 'No signal.',
    captivePortal:
      "Can't reach the server. If this Wi-Fi has a sign-in page, open it or use mobile data.",
    serverProblem: "The server can't take it right now.",
    blocked: 'Waiting for a record that was not accepted.',
    saved: 'Your work is saved on this phone.',
  },
  unreadable: {
    title_one: "{{count, number}} saved record can't be read",
    title_other: "{{count, number}} saved records can't be read",
    message:
      'Nothing was deleted. Update the app, and tell your supervisor if this message stays.',
  },
  sections: {
    failed: 'Not accepted',
    waiting: 'Waiting to send',
  },
  itemTypes: {
    clock_in: 'Clock-in',
    clock_out: 'Clock-out',
    issue: 'Issue report',
    message: 'Message',
  },
  itemStates: {
    waiting: 'Waiting',
    sending: 'Sending',
    failed: 'Not sent',
  },
  clearedPickup: 'Cleared',
  reasons: {
    internal_error: 'The server had a problem.',
    invalid_request:
      "The server didn't accept its details. Tell your supervisor.",
    not_found:
      "The server can't find its route or property. Tell your supervisor.",
    photo_missing: 'The photo is no longer on this phone. Take it again.',
  },
  nextRetry: 'Next try in {{countdown}}',
  sendNow: 'Send now',
  retryAll: 'Retry all',
  discard: {
    action: 'Discard',
    confirm: 'Discard record',
    keep: 'Keep it',
    title: 'Discard this record?',
    message:
      "It will be deleted from this phone, with any photos, and never sent. You can't undo this.",
    dependentsTitle: 'The rest of this shift goes with it',
    pickups_one: '{{count, number}} pickup will be deleted too.',
    pickups_other: '{{count, number}} pickups will be deleted too.',
    clockOut: 'The clock-out will be deleted too.',
    done: 'Record discarded',
  },
};
