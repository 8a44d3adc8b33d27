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
    People: { title: 'People', subtitle: 'Invitations, roles and access' },
    Hours: { title: 'Hours', subtitle: 'Weekly shifts and payroll export' },
    PhotoArchive: {
      title: 'Photo archive',
      subtitle: 'Proof by unit and night',
    },
    CompanySettings: {
      title: 'Company settings',
      subtitle: 'Name, time zone and report time',
    },
    Branding: { title: 'Branding', subtitle: 'Your logo and colors' },
    AccountSettings: {
      title: 'Account',
      subtitle: 'Language, password and sign-out',
    },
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
