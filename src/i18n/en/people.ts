export const people = {
  title: 'People',
  searchPlaceholder: 'Search by name or email',
  name: 'Name',
  role: 'Role',
  properties: 'Properties',
  status: 'Status',
  statuses: {
    active: 'Active',
    invited: 'Invited',
    deactivated: 'Deactivated',
  },
  roleFilters: {
    all: 'All roles',
    porter: 'Porters',
    admin: 'Admins',
    manager: 'Managers',
  },
  shortRoles: { porter: 'Porter', admin: 'Admin', manager: 'Manager' },
  roleDescriptions: {
    porter: 'Works routes, photographs pickups and reports issues.',
    admin: 'Sees everything, and manages setup and people.',
    manager: 'Your client. Sees only their own properties.',
  },
  empty: {
    active: {
      title: 'Nobody here yet',
      message: 'Invite your porters and property managers.',
    },
    invited: {
      title: 'No open invitations',
      message: 'People you invite stay here until they create their account.',
    },
    deactivated: {
      title: 'Nobody is deactivated',
      message:
        'When someone leaves, deactivate them from their profile. Their past work stays.',
    },
    filtered: {
      title: 'Nobody matches',
      message: 'Try another name, role or status.',
    },
  },
  invite: {
    title: 'Invite someone',
    propertiesHint: 'You can change these later.',
    language: 'Language of the email',
    languages: { en: 'English', es: 'Spanish' },
    submit: 'Send invitation',
    sentTitle: '{{name}} is invited',
    sentMessage:
      'An email is on its way to {{email}}. Its link works for {{days}} days.',
    another: 'Invite someone else',
  },
  invitation: {
    expires: 'Expires {{date}}',
    expired: 'Expired. Send it again.',
    share: 'Share invitation link',
    shareHint: 'By text message or any other app',
    resend: 'Resend email',
    resent: 'A new invitation is on its way to {{email}}',
    revoke: 'Revoke invitation',
    revokeTitle: 'Revoke this invitation?',
    revokeMessage:
      'Every link sent to {{name}} stops working. You can invite them again later.',
    revokeConfirm: 'Revoke',
    revoked: 'Invitation revoked',
  },
  sharedMessages: {
    invitation:
      '{{name}}, you’re invited to join {{companyName}}. Create your account here: {{url}}',
    passwordReset:
      '{{name}}, choose a new password for your {{companyName}} account here: {{url}}',
  },
  person: {
    title: 'Profile',
    active: 'Active',
    deactivated: 'Deactivated',
    deactivatedSince: 'Deactivated {{time}}',
    self: 'This is you',
    upcomingAssignments_one: '{{count, number}} upcoming assignment',
    upcomingAssignments_other: '{{count, number}} upcoming assignments',
    editName: 'Edit name',
    nameSaved: 'Name saved',
    changeRole: 'Change role',
    roleSaved: 'Role changed',
    noProperties: 'None yet. Choose the ones they manage.',
    propertiesSaved: 'Properties saved',
    access: 'Access',
    assignmentsWarning_one:
      'They come off {{count, number}} upcoming assignment. Reassign it in Schedule.',
    assignmentsWarning_other:
      'They come off {{count, number}} upcoming assignments. Give their routes another porter.',
    selfWarning: 'This is your own account. Only another admin can undo this.',
  },
  access: {
    shareResetLink: 'Share a password reset link',
    shareResetLinkHint: 'Works once, within {{hours}} hours',
    deactivate: 'Deactivate account',
    deactivateHint: 'Their past work stays in your records',
    deactivateTitle: 'Deactivate {{name}}?',
    deactivateMessage:
      'They lose access right away. You can reactivate them at any time.',
    deactivatePorterMessage:
      'They lose access right away. Work already saved on their phone can still upload for {{hours}} hours.',
    deactivateConfirm: 'Deactivate',
    deactivated: '{{name}} is deactivated',
    reactivate: 'Reactivate account',
    reactivateHint: 'They sign in with the same password',
    reactivated: '{{name}} can sign in again',
  },
  changePassword: {
    title: 'Change password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    newPasswordHint:
      'At least {{minLength}} characters. A few words work well.',
    confirmation: 'Repeat the new password',
    mismatch: 'The two passwords don’t match.',
    signOutNotice:
      'You stay signed in on this phone and are signed out everywhere else.',
    submit: 'Save password',
    saved: 'Password changed',
  },
  forgotPassword: {
    title: 'Reset your password',
    description:
      'Enter your email and we’ll send you a link to choose a new password.',
    submit: 'Send reset link',
    supervisorHint:
      'Can’t get into your email? Your supervisor can text you a reset link.',
    sentTitle: 'Check your email',
    sentMessage:
      'If {{email}} has an account, a reset link is on its way. It works for {{minutes}} minutes.',
    backToSignIn: 'Back to sign-in',
  },
};
