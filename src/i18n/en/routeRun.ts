export const routeRun = {
  timer: 'On the clock {{hours}}:{{minutes}}',
  progressTotal: ' / {{unitCount, number}} done',
  timeLeft: 'About {{duration}} left',
  report: 'Report',
  photoNext: 'Photo {{number}}',
  building: {
    complete: '{{name}}, complete',
    remaining_one: '{{name}}, {{count}} unit left',
    remaining_other: '{{name}}, {{count}} units left',
  },
  row: {
    next: 'Next',
    returnVisit: 'Return visit',
    cameraHint: 'Opens the camera',
    detailsHint: 'Shows the result and lets you change it',
    moreActions: 'More actions',
  },
  unit: {
    photo: 'Photo of unit {{number}}',
    takePhoto: 'Take photo',
    retake: 'Retake photo',
    clear: 'Clear result',
    report: 'Report an issue',
    syncState: {
      local: 'Saved on this phone',
      uploading: 'Sending',
      failed: "Couldn't be sent",
      synced: 'Sent',
    },
  },
  returnVisit: {
    title: 'Return to {{number}} · {{building}}',
    photoRequired: 'A return visit needs a photo, even at an empty door.',
  },
  reason: {
    title: {
      no_bin: 'No bin out at {{number}}',
      skipped: 'Skip {{number}}',
    },
    subtitle: 'Choose a reason',
    addPhoto: 'Add a photo',
    required: 'Choose a reason above or type one.',
    other: 'Another reason',
  },
  search: {
    open: 'Find a unit',
    close: 'Close search',
    placeholder: 'Unit number',
    emptyTitle: 'No unit matches “{{searchText}}”',
    emptyMessage: 'Check the number on the door.',
  },
  options: {
    title: 'List options',
    pendingOnly: 'Pending only',
    pendingOnlyHint: 'Hide the units that are done',
    reverse: 'Reverse walking order',
    reverseHint: 'Start from the last door',
  },
  nothingPending: {
    title: 'Nothing is pending',
    message: "Clock out when you're ready.",
  },
  clockOut: {
    action: 'Clock Out',
    shortAction: 'Clock Out',
    title: 'Clock out now?',
    confirm: 'Clock out anyway',
    cancel: 'Keep working',
    pendingTitle_one: '{{count, number}} unit is still pending',
    pendingTitle_other: '{{count, number}} units are still pending',
    pendingMessage_one:
      'It will show as not serviced unless someone finishes it.',
    pendingMessage_other:
      'They will show as not serviced unless someone finishes them.',
    offSiteTitle: "You're {{distance}} outside site",
    offSiteMessage: 'Your supervisor will see that you clocked out off site.',
  },
  ended: {
    header: 'Route',
    title: 'This shift has ended',
    message:
      'It was closed automatically or on another phone. Everything you recorded is saved.',
    action: "Back to tonight's routes",
  },
  summary: {
    title: 'Shift finished',
    complete: 'Every door is covered. Nice work.',
    clockIn: 'Clocked in',
    clockOut: 'Clocked out',
    duration: 'On the clock',
    sentTitle: 'Everything has been sent',
    sentMessage: 'You can put your phone away.',
    unsentTitle_one: '{{count, number}} record still to send',
    unsentTitle_other: '{{count, number}} records still to send',
    unsentMessage:
      'Your work is saved on this phone. Keep the app open once you have a signal.',
    failedTitle_one: "{{count, number}} record couldn't be sent",
    failedTitle_other: "{{count, number}} records couldn't be sent",
    failedMessage: 'See why before you leave.',
    viewQueue: 'View',
  },
  introduction: {
    position: 'Step {{position}} of {{total}}',
    next: 'Continue',
    finish: 'Got it',
    photo: {
      title: 'One tap a door',
      message:
        'Take the photo and the camera moves to the next unit. Nothing at the door? Tap No bin out. Wrong door? Tap Change.',
    },
    gestures: {
      title: 'Swipe or hold a unit',
      message:
        'In the list, swipe right for No bin out and left to skip. Press and hold a unit for all its options.',
    },
    offline: {
      title: 'No signal? Keep going',
      message:
        'Your work is saved on the phone and sends by itself. The badge at the top counts what is still waiting.',
    },
  },
};
