export const units = {
  actions: {
    rename: 'Rename',
    deactivate: 'Deactivate',
    deactivateDetail: 'Left off nights that have not started',
    reactivate: 'Reactivate',
    reactivateDetail: 'Back on nights that have not started',
    delete: 'Delete',
  },
  buildings: {
    title: 'Buildings and units',
    emptyTitle: 'Add the units.',
    emptyMessage:
      'Import the rent roll from the leasing office, or add each building with a range like 101-124.',
    add: 'Add building',
    import: 'Import',
    newTitle: 'New building',
    save: 'Save building',
    added: '{{building}} added',
    addedToRoute: '{{building}} added to the end of the route',
  },
  building: {
    title: 'Building',
    label: 'Building name or number',
    labelPlaceholder: '4, B or North House',
    menu: 'Building options',
    renameTitle: 'Rename building',
    inactive: 'Inactive',
    inactiveMessage: 'Porters skip this building until you reactivate it.',
    unrouted: 'No route',
    deactivate: {
      title: 'Deactivate {{label}}?',
      message:
        'Its units are left off every night that has not started. Earlier nights keep their figures and photos.',
      result: '{{label}} deactivated',
    },
    reactivate: {
      title: 'Reactivate {{label}}?',
      message:
        'Its units count again on every night that has not started, as long as a route includes it.',
      result: '{{label}} reactivated',
    },
    delete: {
      title: 'Delete {{label}}?',
      message: "Its units are deleted with it. This can't be undone.",
      result: '{{label}} deleted',
    },
  },
  unit: {
    add: 'Add units',
    save: 'Save units',
    added_one: '{{count, number}} unit added',
    added_other: '{{count, number}} units added',
    noneAdded: 'The building already has these units',
    emptyTitle: 'No units yet',
    emptyMessage: 'Add them with a range like 101-124.',
    inactive: 'Inactive',
    number: 'Unit number',
    renameTitle: 'Rename unit',
    renameHint: 'Its photos and history stay with it.',
    history: 'Photos and history',
    results: {
      deactivate: '{{label}} deactivated',
      reactivate: '{{label}} reactivated',
      delete: '{{label}} deleted',
    },
  },
  ranges: {
    label: 'Unit numbers',
    hint: 'Ranges and single units, with commas between.',
    result_one: '{{count, number}} unit: {{sample}}',
    result_other: '{{count, number}} units: {{sample}}',
    errors: {
      empty: 'Enter a unit or a range like 101-124.',
      descending: 'In “{{entry}}”, put the lower number first.',
      too_long:
        '“{{entry}}” is over {{maxLength}} characters. Put commas between units.',
      too_many:
        '“{{entry}}” goes over the limit of {{maxCount, number}} units.',
    },
  },
  order: {
    open: 'Walking order',
    unitsTitle: 'Walking order',
    buildingsTitle: 'Building order',
    buildingsSubtitle: 'Each route keeps its own order',
    natural: 'By number',
    reverse: 'Reverse',
    instructions:
      'Use the arrows, or tap a row and then tap where it should go.',
    chooseTarget: 'Tap its new place',
    moveUp: 'Move {{title}} up',
    moveDown: 'Move {{title}} down',
    save: 'Save order',
    saved: 'Order saved',
  },
  import: {
    title: 'Import a rent roll',
    introTitle: 'Every unit, in one go',
    introMessage:
      'Use the rent roll or unit list just as the leasing office exports it.',
    facts: {
      formats: {
        title: 'Excel (.xlsx) or CSV',
        detail: 'Up to {{maxMegabytes}} MB and {{maxUnitCount, number}} units',
      },
      review: {
        title: 'You check it first',
        detail: 'Nothing is added until you confirm',
      },
      privacy: {
        title: 'Only buildings and units',
        detail: 'Names and rents are never stored',
      },
    },
    chooseFile: 'Choose a file',
    chooseOtherFile: 'Choose another file',
    tooLarge: 'This file is over the limit of {{maxMegabytes}} MB.',
    refused: "Couldn't read this file",
    columnNeeded: 'Which column has the units?',
    chooseColumn: 'Choose the column',
    reviewTitle: 'Check the import',
    units: 'Units',
    buildings: 'Buildings',
    found: 'Found in the file',
    moreUnits: '+{{hiddenCount, number}} more',
    existing_one: '{{count, number}} unit is already here and stays as it is.',
    existing_other:
      '{{count, number}} units are already here and stay as they are.',
    repeated_one:
      '{{count, number}} row repeats a unit number. If it is in another building, change how buildings are split.',
    repeated_other:
      '{{count, number}} rows repeat a unit number. If they are in other buildings, change how buildings are split.',
    noUnitsTitle: 'No units in this column',
    noUnitsMessage: 'Choose another unit column above.',
    confirm_one: 'Import {{count, number}} unit',
    confirm_other: 'Import {{count, number}} units',
    nothingNew: 'Nothing new to import',
    column: 'Column {{letters}}',
    unitColumn: 'Unit column',
    buildingSource: 'Split buildings by',
    buildingColumn: 'Building column',
    defaultBuilding: 'Building name',
    defaultBuildingHint: 'For units that have no building in the file.',
    sources: {
      column: {
        label: 'Column',
        example: 'Each row names its building',
      },
      headings: {
        label: 'Heading rows',
        example: 'A name above each group of units',
      },
      sheets: {
        label: 'Sheets',
        example: 'One sheet for each building',
      },
      separator: {
        label: 'Dash',
        example: '12-001 is building 12, unit 001',
      },
      letter_prefix: {
        label: 'Letter',
        example: 'A101 is building A, unit 101',
      },
      thousands: {
        label: 'Thousands',
        example: '1101 is building 1, unit 101',
      },
      hundreds: {
        label: 'Hundreds',
        example: '418 is building 4, unit 418',
      },
      none: {
        label: "Don't split",
        example: 'All units are in one building',
      },
    },
    ignored: {
      title: 'Ignored rows',
      count_one: '{{count, number}} row ignored',
      count_other: '{{count, number}} rows ignored',
      seeWhy: 'See which and why',
      toCheck_one: '{{count, number}} might be a unit. Check it.',
      toCheck_other: '{{count, number}} might be units. Check them.',
      rows_one: 'Row {{rowNumbers}}',
      rows_other: 'Rows {{rowNumbers}}',
      sheets: 'Sheets without a unit column',
      reasons: {
        unrecognized: 'Might be a unit: add it yourself if so',
        duplicate: 'Repeats an earlier unit',
        no_unit: 'No unit, such as a charge line',
        summary: 'Totals and summaries',
        heading: 'Titles and headings',
      },
    },
  },
};
