export const porterHome = {
  greeting: 'Hi, {{name}}',
  periods: {
    past: 'Last night',
    current: "Tonight's routes",
    upcoming: 'Coming up',
  },
  notificationRequest:
    'Get notified of return visits, messages and route changes.',
  routeCount_one: '{{count}} route',
  routeCount_other: '{{count}} routes',
  navigate: 'Navigate',
  navigateFailed: "Couldn't open a map app on this phone.",
  clockIn: 'Clock In',
  resume: 'Resume',
  teammates: 'With {{names}}',
  progress: '{{doneCount, number}} / {{unitCount, number}} done',
  moreReturnVisits_one: '{{count}} more return visit',
  moreReturnVisits_other: '{{count}} more return visits',
  status: {
    on_site: 'On site',
    clocked_in: 'Clocked in',
    done: 'Done',
    in_progress: 'In progress',
    not_started: 'Not started',
    cancelled: 'Cancelled',
    reassigned: 'Reassigned',
  },
  lastShift: {
    open: 'Clocked in {{time}}',
    closed: 'Clocked out {{time}}',
    auto_closed: 'No clock-out since {{time}}',
  },
  presence: {
    no_fix: {
      title: 'Finding your location…',
      hint: 'Clock in within {{radius}}',
    },
    stale_fix: {
      title: 'Your location is out of date',
      hint: "Step into the open, and check that your phone's time is right.",
    },
    low_accuracy: {
      title: 'Waiting for better GPS',
      hint: 'Step away from walls and roofs.',
    },
    outside: {
      title: '{{distance}} outside site',
      hint: 'Clock in within {{radius}}',
    },
  },
  location: {
    undetermined: {
      title: 'Share your location',
      message:
        "It shows that you're on site and goes with each photo. It is read only on this screen and during a shift, never while the app is closed.",
      action: 'Continue',
    },
    denied: {
      title: 'Location access is off',
      message: "Without it you can't clock in or work a route.",
      action: 'Allow location',
    },
    blocked: {
      title: 'Location access is off',
      message:
        "Without it you can't clock in or work a route. In settings, allow location while using the app.",
      action: 'Open settings',
    },
    approximate: {
      title: 'Precise location is off',
      message:
        "An approximate location can't show that you're on site. Turn on precise location in settings.",
      action: 'Open settings',
    },
    services_off: {
      title: 'Location is turned off',
      message:
        "Turn on your phone's location to clock in and to add GPS to your photos.",
      action: 'Open settings',
    },
  },
  change: {
    cancelled: 'Service was cancelled',
    reassigned: 'This route was reassigned',
    clockOut: 'Your work is saved. Clock out when you stop.',
    noVisit: "You don't need to go.",
  },
  early: {
    title: 'This route is for the next night',
    message: 'What you record will count for this date, not for last night.',
    confirm: 'Clock in anyway',
  },
  conflict: {
    title: 'One shift at a time',
    message:
      "You're still clocked in at {{propertyName}}. Clock out there first.",
    action: 'Go to open shift',
  },
  empty: {
    title: 'No routes assigned.',
    message: 'When your supervisor gives you a route, it shows up here.',
    action: 'Check again',
  },
};
