export const account = {
  title: 'Account',
  changePassword: 'Change password',
  version: 'Nightround {{version}}',
  language: {
    title: 'Language',
    automatic: 'Same as phone',
  },
  help: {
    title: 'How to work a route',
    hint: 'Taps, swipes and no signal',
  },
  shifts: {
    title: 'My shifts',
    hint: 'Recent shifts and hours',
    thisWeek: 'This week',
    lastWeek: 'Last week',
    recent: 'Recent shifts',
    collected_one: '{{count, number}} collected',
    collected_other: '{{count, number}} collected',
    open: 'On the clock',
    autoClosed: 'No clock-out, so not counted. Tell your supervisor.',
    emptyTitle: 'No shifts yet',
    emptyMessage: 'Your hours show up here after you first clock in.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: "You'll need your password and a signal to sign in again.",
    confirm: 'Yes, sign out',
    confirmAnyway: 'Sign out anyway',
    unsentTitle_one: "{{count, number}} record hasn't been sent",
    unsentTitle_other: "{{count, number}} records haven't been sent",
    unsentMessage:
      'Nobody will see this work until you sign in on this phone again.',
    viewQueue: 'View',
  },
};
