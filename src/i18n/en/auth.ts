export const auth = {
  appName: 'Nightround',
  signIn: {
    tagline: 'Every door, every night, with proof.',
    email: 'Email',
    emailPlaceholder: 'name@company.com',
    password: 'Password',
    submit: 'Sign in',
    forgotPassword: 'Forgot password?',
    invitationHint: 'New here? Ask your company for an invitation.',
    sessionExpired:
      'Your session ended. Sign in again: any unsent work is saved on this phone.',
  },
  signOut: 'Sign out',
  deactivated: {
    title: 'Your account was deactivated',
    message: 'If this is a mistake, talk to your supervisor.',
    unsent_one: '{{count, number}} record left to send',
    unsent_other: '{{count, number}} records left to send',
    unsentHint:
      'Keep the app open with a signal. Your work is accepted for 72 hours.',
    details: 'Details',
    allSent: 'All your work has been sent.',
    confirmSignOut: 'Sign out with unsent work?',
    confirmSignOutMessage:
      "You can't sign in again to send it unless your account is reactivated.",
    signOutAnyway: 'Sign out anyway',
  },
};
