export const capture = {
  close: 'Close camera',
  viewfinder: 'Camera, unit {{number}}',
  shutter: 'Take photo of unit {{number}}',
  position: '{{building}} · {{position}} of {{total}}',
  more: 'More',
  change: 'Change',
  later: 'Come back later',
  laterHint: 'Leave it pending and move on',
  following: 'Next: {{number}}',
  lastUnit: 'Last unit',
  gpsAccuracy: 'GPS ±{{distance}}',
  noGps: 'No GPS, keep going',
  nextBuilding: 'Next building',
  stillPending: 'Still pending in {{building}}: {{numbers}}',
  nextUnit: 'Next unit',
  doneByTeammate: '{{name}} already did this unit.',
  replacesResult: "A new photo replaces this unit's result.",
  cameraRequired:
    'A unit counts as collected only with a photo taken in this app.',
  lastResult: {
    collected: '{{number}} collected',
    no_bin: '{{number}} no bin out',
    skipped: '{{number}} skipped',
  },
  exceptionPhoto: {
    no_bin: 'Take a photo for No bin out',
    skipped: 'Take a photo for Skipped',
  },
  complete: {
    title: 'Route complete',
    message_one: 'The unit is done. Clock out before you leave the site.',
    message_other:
      'All {{count, number}} units are done. Clock out before you leave the site.',
  },
};
