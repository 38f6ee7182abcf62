export const compare = {
  title: 'Compare',
  viewpoint: 'Viewpoint',
  change: 'Change',
  choose: 'Choose',
  noViewpoint: 'None chosen',
  changeAlternative: '{{name}}. Compare another alternative',
  pickerTitle: 'Choose an alternative',
  swapsSides: '{{summary}} · swaps sides',
  openPicture: 'Look around {{name}} in a drawn view',
  viewInAr: 'View in AR: {{name}}',
  picture: {
    needsViewpoint: 'Choose a viewpoint to see it',
    noTurbines: 'No turbines yet',
    outOfRange: 'Beyond the view range of 40 km',
  },
  sameScale: 'Same scale, {{fov}}° wide. Tap a picture to look around.',
  turbineCount: 'Turbines',
  maxTipHeight: 'Max tip height',
  nearestTurbine: 'Nearest turbine',
  visibleCount: 'Visible from here',
  countOfTotal: '{{part}} of {{total}}',
  single: {
    title: 'Only one alternative so far',
    message:
      'Add a copy of “{{name}}”, then move its turbines or change their height to compare the two.',
    add: 'Add alternative',
  },
} as const;
