export const properties = {
  list: {
    title: 'Properties',
    searchPlaceholder: 'Name, address or region',
    status: 'Status',
    statuses: {
      active: 'Active',
      archived: 'Archived',
    },
    empty: {
      active: {
        title: 'Add your first property.',
        message: 'All you need is its address and a spot on the map.',
      },
      archived: {
        title: 'Nothing archived',
        message:
          'When a contract ends, archive the property to keep its photos and reports.',
      },
      search: {
        title: 'No property matches',
        message: 'Check the spelling, or try the street or region.',
      },
    },
  },
  checklist: {
    done: 'Done',
    property: {
      title: 'Add your first property.',
      message: 'Three steps and your crew can start tonight.',
      step: 'Add a property',
      detail: 'Address and geofence',
      action: 'Add property',
    },
    units: {
      title: 'Now add its units.',
      message: 'Two more steps and your crew can start tonight.',
      step: 'Add its units',
      detail: 'Import a rent roll or type a range',
      action: 'Add units',
    },
    porter: {
      title: 'Invite your first porter.',
      message: 'They get a link to set their password.',
      step: 'Invite a porter',
      detail: 'Then assign a route',
      action: 'Invite porter',
    },
    route: {
      title: 'Build the first route.',
      message: 'Choose the nights and hours. Add your porter once they accept.',
      step: 'Assign a route',
      detail: 'Buildings, nights and porter',
      action: 'Build a route',
    },
  },
  gaps: {
    openRoutes: 'Routes',
    noUnits: {
      title: 'No units yet',
      message: 'Import a rent roll or type a range.',
      action: 'Add units',
    },
    noRoute: {
      title: 'No route yet',
      message: 'Nothing is scheduled until there is a route.',
      action: 'Build a route',
    },
    unroutedBuildings: {
      title_one: '{{count, number}} building on no route',
      title_other: '{{count, number}} buildings on no route',
      message: 'Porters only go to buildings on a route.',
      action: 'Add to a route',
    },
  },
  setup: {
    title: 'Property',
    buildings: 'Buildings and units',
    progress: 'Progress and photos',
    progressDetail: 'Tonight and earlier nights',
    inviteManager: 'Invite a manager',
    inviteManagerDetail: 'For reports and the portal',
    noManagerDetail: 'No manager gets its reports yet',
    details: 'Details',
    region: 'Region',
    accessNotes: 'Access notes',
    archivedTitle: 'Archived',
    archivedMessage:
      'No nights are scheduled. Its photos and reports are kept.',
  },
  form: {
    newTitle: 'New property',
    editTitle: 'Edit property',
    name: 'Property name',
    address: 'Address',
    addressPlaceholder: 'Street, city and state',
    timezoneHint: 'Service hours follow this time zone.',
    region: 'Region (optional)',
    managers: 'Managers',
    managersHint: 'They get nightly reports and issue alerts.',
    noManagers: 'None yet',
    managersEmpty:
      'No manager has an account yet. Save the property, then invite one from its page.',
    managersFailed: "Couldn't load. Tap to retry.",
    accessNotes: 'Access notes (optional)',
    accessNotesPlaceholder: 'Gate code, parking, where the compactor is',
    accessNotesHint: "Only admins and that night's porters see these.",
    save: 'Save property',
    saved: 'Property saved',
  },
  geofence: {
    title: 'Geofence',
    instructions:
      'Mark the middle of the property: use your location, paste from a map app or tap the map.',
    instructionsWithoutMap:
      'Mark the middle of the property: use your location or paste from a map app.',
    map: 'Map of the geofence',
    center: 'Center',
    coordinates: 'Coordinates or map link',
    coordinatesPlaceholder: 'Latitude, longitude',
    radius: 'Clock-in radius',
    radiusHint: 'Cover every building and the parking lot.',
    meters: '{{radiusM, number}} m',
    decreaseRadius: 'Smaller radius',
    increaseRadius: 'Larger radius',
    errors: {
      required: 'Mark where the property is.',
      invalid: 'Enter latitude, then longitude, like 32.7767, -96.7970.',
      link: 'This link has no coordinates. In the map app, press and hold the spot, then copy its numbers.',
    },
  },
  location: {
    use: 'Use my location',
    openSettings: 'Settings',
    problems: {
      permission: 'Allow location access, or paste the coordinates.',
      approximate: 'Turn on precise location, or paste the coordinates.',
      services_off: "Turn on the phone's location, or paste the coordinates.",
      weak_signal:
        'The GPS signal is too weak here. Step outside and try again.',
    },
  },
  actions: {
    archive: {
      label: 'Archive property',
      detail: 'Stops service and keeps the history',
      title: 'Archive {{name}}?',
      message:
        'Its upcoming nights come off the schedule, tonight too unless a porter has clocked in. Photos and reports are kept, and you can restore it later.',
      confirm: 'Archive',
      result: '{{name}} archived',
    },
    restore: {
      label: 'Restore property',
      detail: 'Puts its routes back on the schedule',
      title: 'Restore {{name}}?',
      message:
        'Its routes run again from the next service night, with their usual porters.',
      confirm: 'Restore',
      result: '{{name}} restored',
    },
    delete: {
      label: 'Delete property',
      detail: 'Possible until it has any history',
      title: 'Delete {{name}}?',
      message:
        "Its buildings, units and routes are deleted with it. This can't be undone.",
      confirm: 'Delete',
      result: '{{name}} deleted',
    },
  },
};
