export const files = {
  title: { source: 'Import layout', preview: 'Check layout' },
  overline: { project: 'New project', alternative: 'New alternative' },
  noDraft: {
    title: 'No project is open',
    body: 'Open one of your projects to add an alternative to it, or import a new project.',
    action: 'Import a new project',
  },
  source: {
    intro:
      'Bring in turbine positions from a spreadsheet, a GIS file or a consultation document. You check them before anything is saved.',
    file: 'Choose a file',
    fileHint: 'Excel (xlsx), CSV, TSV, GeoJSON or a Vindsikt backup',
    paste: 'Paste a table',
    pasteHint: 'Copy its rows first, with the column names',
    pastedName: 'Pasted table',
    example: 'For example',
    exampleNorth: 'North',
    exampleEast: 'East',
    exampleHub: 'Hub',
    exampleRotor: 'Rotor',
    exampleHint:
      'SWEREF 99 TM or WGS 84, with Swedish or English column names in any order. A total height is enough for the size.',
    limits:
      'Up to {{maxTurbineCount}} turbines in an alternative, and files of up to {{maxFileSizeMb}}\u00a0MB. The file is not sent anywhere.',
    reading: 'Reading the layout…',
  },
  errors: {
    empty: 'The file is empty. Choose another one.',
    emptyClipboard:
      'There is nothing to paste. Copy the table first, and allow pasting if the phone asks.',
    unreadable:
      'Could not open it. If the file is in cloud storage, download it first and try again.',
    fileTooLarge:
      'This is larger than {{maxFileSizeMb}}\u00a0MB. Save the turbine table in a file of its own.',
    unpackedTooLarge:
      'This workbook unpacks to more than {{maxUnpackedSizeMb}}\u00a0MB. Save the turbine table in a file of its own.',
    tooManyRows:
      'This has more than {{maxRowCount}} rows. An alternative holds at most {{maxTurbineCount}} turbines, so keep only those of your project.',
    tooManyColumns:
      'This has more than {{maxColumnCount}} columns. Keep only coordinates and heights.',
    unsupportedFormat:
      'This kind of file cannot be read. Save it as xlsx, CSV or GeoJSON, or copy the table and paste it.',
    legacyWorkbook:
      'This is an old Office file, or one with a password. Save it as xlsx without a password.',
    damagedWorkbook: 'This workbook is damaged or incomplete. Save it again, as xlsx or CSV.',
    unclosedQuote:
      'A quotation mark in row {{detail}} is not closed, so the rows after it cannot be told apart. Remove it and try again.',
    invalidJson: 'This GeoJSON is damaged or incomplete. Export it again.',
    notGeoJson: 'This JSON has no GeoJSON points. Export the turbines as a GeoJSON point layer.',
    unsupportedCrs:
      'The coordinate system {{detail}} is not supported, nor are RT 90 and local SWEREF zones. Export in SWEREF 99 TM (EPSG:3006) or WGS 84.',
    newerVersion: 'A newer version of Vindsikt made this file. Update the app to import it.',
    damagedProject: 'This Vindsikt file has an invalid “{{detail}}”. Export the project again.',
    noTable: 'No table with coordinates was found. Each turbine needs a row with north and east.',
  },
  preview: {
    projectName: 'Project name',
    alternativeName: 'Name of the alternative',
    sheet: 'Sheet',
    sheetHint: 'One of {{sheetCount}}. Only this one is imported.',
    shownAlternative: 'Alternative shown',
    shownAlternativeHint: 'All {{alternativeCount}} are imported.',
    turbines: 'Turbines',
    markerLegend: 'Row numbers',
    maxTipHeight: 'Max tip',
    rejected: 'Left out',
    notesOmitted: 'The file’s notes are not added to your project.',
    featureRows: 'A row here is a feature of the GeoJSON file, counted from 1.',
    row: 'Row',
    rows_one: 'Row {{ranges}}',
    rows_other: 'Rows {{ranges}}',
    rejectedHeading: 'Rows left out',
    rejectedCount_one: '{{count}} row is left out.',
    rejectedCount_other: '{{count}} rows are left out.',
    titleRowsHeading: 'Above the table, not read',
    showMore: 'Show {{hiddenCount}} more',
    hubHeightM: 'Hub {{height}}',
    rotorDiameterM: 'rotor {{height}}',
    groundElevationM: 'ground {{height}}',
    assumed: '{{size}} (assumed)',
    import_one: 'Import {{count}} turbine',
    import_other: 'Import {{count}} turbines',
    importBlocked: 'Import',
    saveFailed: 'Could not save. The layout is still here, so try again.',
  },
  columns: {
    heading: 'Columns',
    hint: 'Tap a column to change how it is read.',
    unnamed: 'Column {{columnNumber}}',
    chooseRole: 'Read as',
    unused: 'Not used',
  },
  roles: {
    north: 'North or latitude',
    east: 'East or longitude',
    position: 'Both coordinates',
    hubHeight: 'Hub height',
    rotorDiameter: 'Rotor diameter',
    totalHeight: 'Total height',
    groundElevation: 'Ground elevation',
    alternative: 'Alternative',
    dimensionsSource: 'Dimensions source',
  },
  cautions: {
    aboveSeaLevel: 'A height above sea level is not the turbine’s height.',
    otherUnit: 'Heights must be in metres.',
    unspecifiedHeight: 'The name does not say which height this is.',
    titleSeaLevel: 'The text above the table mentions sea level. Check that this is above ground.',
    titleSystem:
      'The text above the table names another coordinate system. Check that this is SWEREF 99 TM or WGS 84.',
    repeatedValue: 'Another column is read for this value. Check that it is the right one.',
    repeatedAxis:
      'Other coordinates are read. If these are more turbines, give them their own rows.',
  },
  blockers: {
    noColumns: 'Choose the columns that hold north and east.',
    noTurbines: 'No row could be read as a turbine. The causes are listed above.',
    tooManyTurbines:
      'An alternative holds at most {{maxTurbineCount}} turbines, and this has {{actualCount}}. Split the table.',
    tooManyAlternatives:
      'A project holds at most {{maxAlternativeCount}} alternatives, and this would make {{actualCount}}.',
  },
  warnings: {
    outsideSweden: '{{rows}}: outside Sweden. Check that north and east are not swapped.',
    defaultSize: '{{rows}}: no height is given, so 245 m is assumed.',
    derivedSize: '{{rows}}: hub height or rotor size is assumed from typical proportions.',
    totalMismatch:
      '{{rows}}: the total height does not match hub and rotor, which are used. To use the total height instead, set the hub column to “Not used”.',
    duplicatePosition: '{{rows}}: same position as an earlier turbine.',
    needsCorrection:
      '{{rows}}: outside the editor’s limits. Imported unchanged, and marked for correction.',
  },
  causes: {
    cellCount: 'The row has more or fewer values than the table has columns.',
    otherTable: 'This is part of another table, with other columns. Import it separately.',
    summaryRow: 'This is a sum or an average, not a turbine.',
    notNumber: 'A height is not a number in metres.',
    ambiguousNumber:
      'This could be about 1 m or over 1,000 m. Write it without a thousands separator.',
    notPoint: 'The feature is not a point.',
    invalidFeature: 'A value is missing or invalid.',
  },
  export: { failed: 'Could not export the file. Your project is unchanged. Try again.' },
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
