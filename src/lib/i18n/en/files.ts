export const files = {
  export: {
    project: 'Export project',
    projectHint: 'GeoJSON, for a backup, another phone or QGIS',
    alternative: 'Export alternative',
    alternativeHint: 'CSV, for Excel',
    failed: 'Could not export the file. Your project is unchanged. Try again.',
  },
  csvHeaders: {
    project: 'Project',
    alternative: 'Alternative',
    turbine: 'Turbine',
    lat: 'Latitude (WGS 84)',
    lon: 'Longitude (WGS 84)',
    northing: 'Northing (SWEREF 99 TM)',
    easting: 'Easting (SWEREF 99 TM)',
    hubHeight: 'Hub height (m)',
    rotorDiameter: 'Rotor diameter (m)',
    totalHeight: 'Total height (m)',
    groundElevation: 'Ground elevation (m a.s.l.)',
    dimensionsSource: 'Dimensions source',
  },
} as const;
