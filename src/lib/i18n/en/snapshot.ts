export const snapshot = {
  shutter: 'Save a snapshot',
  saving: { title: 'Saving snapshot…' },
  saved: { title: 'Saved to your photos' },
  denied: {
    title: 'Snapshot not saved',
    body: 'Allow Vindsikt to add photos, then take it again. It never reads your library.',
  },
  failed: {
    title: 'Could not save the snapshot',
    body: 'Check that the phone has free storage, then take it again.',
  },
  stamp: {
    drawnView: 'Drawn view, not a photo',
    viewpoint: 'from {{name}}',
    direction: 'Facing {{bearing}}',
    fieldOfView: 'Field of view {{horizontal}}° × {{vertical}}°',
    assumedFieldOfView: 'Field of view {{horizontal}}° × {{vertical}}° (assumed)',
    nearestTurbine: 'Nearest turbine {{distance}}, {{height}} tall',
    outlines: 'Faint outline: behind terrain',
    builtMarkers: 'Violet arrow: turbine already built',
    eyeHeight: 'Eye height {{height}}',
  },
} as const;
