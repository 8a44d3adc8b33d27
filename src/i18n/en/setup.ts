export const setup = {
  title: 'Setup',
  signedInAs: 'Signed in as {{name}}',
  reportTime: 'Reports at {{time}}',
  sections: {
    operations: 'Operations',
    records: 'Records',
    company: 'Company',
  },
  rows: {
    Properties: {
      title: 'Properties',
      subtitle: 'Buildings, units and routes',
    },
    Schedule: { title: 'Schedule', subtitle: 'Assign porters, cancel nights' },
    People: { title: 'People', subtitle: 'Invitations, roles and access' },
    Hours: { title: 'Hours', subtitle: 'Weekly shifts and payroll export' },
    PhotoArchive: {
      title: 'Photo archive',
      subtitle: 'Proof by unit and night',
    },
    NightlyReports: {
      title: 'Nightly reports',
      subtitle: 'PDFs, delivery and compliance',
    },
    CompanySettings: {
      title: 'Company settings',
      subtitle: 'Name, time zone and report time',
    },
    Branding: { title: 'Branding', subtitle: 'Your logo and colors' },
    PhotoRetention: {
      title: 'Photo retention',
      subtitle: 'How long photos are kept',
    },
    AccountSettings: {
      title: 'Account',
      subtitle: 'Language, password and sign-out',
    },
  },
  retention: {
    heading: 'Keep photos',
    unlimited: 'With no time limit',
    period: 'For {{period}}',
    days: '{{dayCount}} days',
    years_one: '{{count}} year',
    years_other: '{{count}} years',
    hint: 'This covers the photos of pickups, issues and messages. Records, figures and PDF reports are always kept.',
    confirmTitle: 'Keep photos for {{period}}?',
    confirmMessage:
      'Photos older than {{period}} will be deleted, starting now. They can’t be recovered.',
    confirm: 'Delete older photos',
    saved: 'Photo retention saved',
  },
  company: {
    name: 'Company name',
    nameHint: 'Shown in the portal, emails and reports.',
    timezoneHint:
      'Used for the report time and for new properties. Existing properties keep their own.',
    reports: 'Nightly reports',
    reportSendTime: 'Send reports at',
    reportSendTimeHint: 'Property managers get last night’s PDF at this time.',
    saved: 'Company settings saved',
  },
};
