export const analytics = {
  title: 'Analytics',
  measures: {
    completionPct: 'Completion rate',
    averageRouteMs: 'Average route',
    unitsPerHour: 'Units per hour',
  },
  dimensions: {
    property: {
      singular: 'Property',
      plural: 'Properties',
      all: 'All properties',
    },
    porter: { singular: 'Porter', plural: 'Porters', all: 'All porters' },
    region: { singular: 'Region', plural: 'Regions', all: 'All regions' },
  },
  range: {
    title: 'Date range',
    weeks_one: '{{count}} week',
    weeks_other: '{{count}} weeks',
  },
  chart: {
    nightly: 'Nightly',
    trend: 'Trend',
    nextWeek: 'Next week: {{value}}',
    noTrend: 'A trend needs two recent nights.',
    projectedDate: '{{date}}, projected',
    noSelection: 'No night selected',
    summary:
      '{{measure}}, {{range}}: {{total}} overall. Lowest night {{lowest}}, highest {{highest}}.',
    show: '{{measure}}: {{value}}. Show chart',
  },
  change: {
    points: '{{points}} pts',
    up: 'Up {{amount}}',
    down: 'Down {{amount}}',
    none: 'No change',
    period_one: 'vs. the night before',
    period_other: 'vs. prior {{count}} nights',
  },
  basis: {
    completion: '{{collectedCount, number}} of {{expectedCount, number}}',
    completionDetail:
      '{{collectedCount, number}} of {{expectedCount, number}} collected · {{noBinCount, number}} with no bin out',
    routes_one: '{{count, number}} route',
    routes_other: '{{count, number}} routes',
    routesDetail_one: 'From {{count, number}} route with a clock-out',
    routesDetail_other: 'From {{count, number}} routes with a clock-out',
  },
  breakdown: {
    titles: {
      property: '{{measure}} by property',
      porter: '{{measure}} by porter',
      region: '{{measure}} by region',
    },
    groupBy: 'Compare by',
    sortAscending: 'Show the lowest first',
    sortDescending: 'Show the highest first',
    noRegion: 'No region',
    noPorters: 'No porter was assigned on these nights.',
    showMore: 'Show more ({{remainingCount, number}} left)',
  },
  export: {
    title: 'Export CSV',
    date: 'By night',
    property: 'By property',
    porter: 'By porter',
    region: 'By region',
  },
  empty: {
    title: 'No recent nights',
    message: 'A night appears here when its service window ends.',
  },
  noMatches: {
    title: 'No nights match',
    message: 'Try other dates, or remove a filter.',
    action: 'Clear filters',
  },
  hours: {
    title: 'Hours',
    subtitle: 'In company time',
    previousWeek: 'Previous week',
    nextWeek: 'Next week',
    chooseWeek: 'Choose a week',
    search: 'Search porters',
    totalHours: 'Hours worked',
    totalShifts: 'Shifts',
    autoClosedNotice_one:
      '{{count}} shift was auto-closed and adds no hours. Check it before payroll.',
    autoClosedNotice_other:
      '{{count}} shifts were auto-closed and add no hours. Check them before payroll.',
    shiftCount_one: '{{count}} shift',
    shiftCount_other: '{{count}} shifts',
    autoClosedCount_one: '{{count}} auto-closed',
    autoClosedCount_other: '{{count}} auto-closed',
    flaggedCount_one: '{{count}} flagged',
    flaggedCount_other: '{{count}} flagged',
    openCount_one: '{{count}} still open',
    openCount_other: '{{count}} still open',
    autoClosed: 'Auto-closed',
    open: 'Still open',
    clockedIn: 'Clocked in {{time}}',
    lastActivity: 'Last activity {{time}}',
    export: {
      porter: {
        label: 'Totals for payroll',
        description: 'One row per porter, in decimal hours',
      },
      shift: {
        label: 'Every shift',
        description: 'Clock-in, clock-out, status and flags',
      },
    },
    empty: {
      title: 'No shifts this week',
      message:
        'Hours appear when a porter clocks in. Use the arrows to see other weeks.',
    },
  },
};
