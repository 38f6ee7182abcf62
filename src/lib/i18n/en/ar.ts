export const ar = {
  turbineList: 'Turbine list',
  drawnView: 'Open the drawn view',
  dismiss: 'Dismiss: {{title}}',
  gate: {
    eyebrow: 'Before you start',
    title: 'Allow access',
    intro: 'Vindsikt needs three things to draw turbines in the right place.',
    footer: 'The map, your projects and the drawn view work without these.',
    allowed: 'Allowed',
    turnedOff: 'Access is turned off for Vindsikt.',
    approximate:
      'Only your approximate location is shared, which can be kilometres off. Turn on precise location.',
    requestFailed: 'The phone did not answer. Try again, or allow access in its settings.',
    actionLabel: '{{action}}: {{permission}}',
    camera: { title: 'Camera', reason: 'Shows the landscape behind the turbines.' },
    location: {
      title: 'Location',
      reason: 'Works out the distance and direction to each turbine.',
    },
    motion: { title: 'Motion', reason: 'Tells which way you point the phone.' },
  },
  unsupported: {
    title: 'This phone cannot show AR',
    body: 'It lacks a motion sensor that tells where the camera points. The drawn view shows the same turbines without it.',
  },
  accuracy: {
    position: 'GPS ±{{accuracy}} m',
    positionUnknown: 'GPS accuracy unknown',
    positionMissing: 'No position',
    positionSilent: 'GPS signal lost',
    compassBound: 'compass within {{degrees}}°',
    compassCalibrated: 'compass calibrated',
    compassPoor: 'compass uncertain',
    compassUnknown: 'compass unchecked',
    aligning: 'aligning',
    aligned: {
      landmark: 'aligned by landmark',
      sun: 'aligned by the sun',
      horizon: 'aligned by skyline',
    },
  },
  interruptions: {
    cameraFailed: {
      title: 'The camera did not start',
      body: 'Close other apps that use the camera, then try again.',
    },
    servicesDisabled: {
      title: 'Location services are off',
      body: 'Turn on location in the phone’s settings, then try again.',
    },
    positionUnavailable: {
      title: 'No position',
      body: 'The phone could not find where you are. Go outdoors, then try again.',
    },
    positionDelayed: {
      title: 'Still no position',
      body: 'It is taking longer than usual. Move to a spot under open sky.',
    },
    motionSilent: {
      title: 'The motion sensors are silent',
      body: 'The turbines are hidden until the phone can tell where it points.',
    },
    positionWaiting: { title: 'Finding your position…', body: 'This is quickest under open sky.' },
    starting: { title: 'Getting ready…', body: 'Point the phone at the horizon.' },
  },
  outOfRange: {
    title: 'The project is {{distance}} away',
    body: 'It lies towards {{bearing}}, beyond the view range of 40 km. The drawn view shows it from any point on the map.',
  },
  noTurbines: {
    title: 'No turbines to show',
    body: 'Add a turbine to this alternative in the project editor.',
  },
  warnings: {
    tooUncertain: {
      title: 'Position too uncertain',
      body: 'Turbines may be misplaced. Move under open sky.',
    },
    positionSilent: {
      title: 'GPS signal lost',
      body: 'The turbines are drawn from your last known position.',
    },
    calibrate: {
      title: 'Calibrate compass',
      body: 'Move the phone in a figure eight.',
    },
  },
  notes: {
    title: 'About this view',
    outOfRange_one: '{{count}} turbine is beyond view range',
    outOfRange_other: '{{count}} turbines are beyond view range',
    occluded: 'Hidden from here: {{occludedCount}} of {{turbines}}',
    obstacles: 'Trees and buildings are not modelled',
    approximateTerrain: 'Approximate terrain',
    noTerrain: 'No terrain data here, so hills hide nothing',
    nearbyAssumed: 'Some of their sizes are assumed',
    nearbyProjects: 'Also shown: {{names}}',
    nearbyProjectsAndMore: 'Also shown: {{names}} and {{moreCount}} more',
  },
  alternatives: {
    title: 'Alternatives',
    chooseHint: 'Opens the list of alternatives',
    previous: 'Previous alternative',
    next: 'Next alternative',
    position: '{{number}} of {{total}}',
  },
} as const;
