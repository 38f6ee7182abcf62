import type { Translation } from '../translation';

export const files: Translation<'files'> = {
  title: { source: 'Importera', preview: 'Granska layout' },
  overline: { project: 'Nytt projekt', alternative: 'Nytt alternativ' },
  noDraft: {
    title: 'Inget projekt är öppet',
    body: 'Öppna ett eget projekt för att lägga till ett alternativ, eller importera ett nytt projekt.',
    action: 'Importera nytt projekt',
  },
  source: {
    intro:
      'Hämta verkens positioner från ett kalkylblad, en GIS-fil eller ett samrådsunderlag. Du granskar dem innan något sparas.',
    file: 'Välj en fil',
    fileHint: 'Excel (xlsx), CSV, TSV, GeoJSON eller säkerhetskopia från Vindsikt',
    paste: 'Klistra in en tabell',
    pasteHint: 'Kopiera först raderna, med kolumnnamnen',
    pastedName: 'Inklistrad tabell',
    example: 'Till exempel',
    exampleNorth: 'Nord',
    exampleEast: 'Öst',
    exampleHub: 'Nav',
    exampleRotor: 'Rotor',
    exampleHint:
      'SWEREF 99 TM eller WGS 84, med svenska eller engelska kolumnnamn i valfri ordning. Totalhöjd räcker som mått.',
    limits:
      'Högst {{maxTurbineCount}} verk i ett alternativ och filer på högst {{maxFileSizeMb}}\u00a0MB. Filen skickas ingenstans.',
    reading: 'Läser layouten…',
  },
  errors: {
    empty: 'Filen är tom. Välj en annan.',
    emptyClipboard:
      'Det finns inget att klistra in. Kopiera tabellen först, och tillåt inklistring om telefonen frågar.',
    unreadable:
      'Det gick inte att öppna. Om filen ligger i molnet, hämta den först och försök igen.',
    fileTooLarge:
      'Det här är större än {{maxFileSizeMb}}\u00a0MB. Spara tabellen över verken i en egen fil.',
    unpackedTooLarge:
      'Arbetsboken är större än {{maxUnpackedSizeMb}}\u00a0MB uppackad. Spara tabellen över verken i en egen fil.',
    tooManyRows:
      'Här finns fler än {{maxRowCount}} rader. Ett alternativ rymmer högst {{maxTurbineCount}} verk, så behåll bara ditt projekts.',
    tooManyColumns:
      'Här finns fler än {{maxColumnCount}} kolumner. Behåll bara koordinater och höjder.',
    unsupportedFormat:
      'Den här filtypen kan inte läsas. Spara som xlsx, CSV eller GeoJSON, eller kopiera tabellen och klistra in den.',
    legacyWorkbook:
      'Det här är en äldre Office-fil, eller en med lösenord. Spara den som xlsx utan lösenord.',
    damagedWorkbook:
      'Arbetsboken är skadad eller ofullständig. Spara den igen, som xlsx eller CSV.',
    unclosedQuote:
      'Ett citattecken på rad {{detail}} avslutas inte, så raderna efter går inte att skilja åt. Ta bort det och försök igen.',
    invalidJson: 'GeoJSON-filen är skadad eller ofullständig. Exportera den igen.',
    notGeoJson:
      'JSON-filen har inga GeoJSON-punkter. Exportera verken som ett punktlager i GeoJSON.',
    unsupportedCrs:
      'Koordinatsystemet {{detail}} stöds inte, och inte heller RT 90 eller lokala SWEREF-zoner. Exportera i SWEREF 99 TM (EPSG:3006) eller WGS 84.',
    newerVersion:
      'Filen kommer från en nyare version av Vindsikt. Uppdatera appen för att importera den.',
    damagedProject:
      'Vindsikt-filen har ett ogiltigt värde för ”{{detail}}”. Exportera projektet igen.',
    noTable: 'Ingen tabell med koordinater hittades. Varje verk behöver en rad med nord och öst.',
  },
  preview: {
    projectName: 'Projektnamn',
    alternativeName: 'Alternativets namn',
    sheet: 'Blad',
    sheetHint: 'Ett av {{sheetCount}}. Bara det här importeras.',
    shownAlternative: 'Visat alternativ',
    shownAlternativeHint: 'Alla {{alternativeCount}} importeras.',
    turbines: 'Verk',
    markerLegend: 'Radnummer',
    maxTipHeight: 'Maxhöjd',
    rejected: 'Utelämnas',
    notesOmitted: 'Filens anteckningar läggs inte till i ditt projekt.',
    featureRows: 'En rad är här ett objekt i GeoJSON-filen, räknat från 1.',
    row: 'Rad',
    rows_one: 'Rad {{ranges}}',
    rows_other: 'Rad {{ranges}}',
    rejectedHeading: 'Rader som utelämnas',
    rejectedCount_one: '{{count}} rad utelämnas.',
    rejectedCount_other: '{{count}} rader utelämnas.',
    titleRowsHeading: 'Ovanför tabellen, läses inte',
    showMore: 'Visa {{hiddenCount}} till',
    hubHeightM: 'Nav {{height}}',
    rotorDiameterM: 'rotor {{height}}',
    groundElevationM: 'mark {{height}}',
    assumed: '{{size}} (antaget)',
    import_one: 'Importera {{count}} verk',
    import_other: 'Importera {{count}} verk',
    importBlocked: 'Importera',
    saveFailed: 'Det gick inte att spara. Layouten finns kvar, så försök igen.',
  },
  columns: {
    heading: 'Kolumner',
    hint: 'Tryck på en kolumn för att ändra hur den läses.',
    unnamed: 'Kolumn {{columnNumber}}',
    chooseRole: 'Läs som',
    unused: 'Används inte',
  },
  roles: {
    north: 'Nord eller latitud',
    east: 'Öst eller longitud',
    position: 'Båda koordinaterna',
    hubHeight: 'Navhöjd',
    rotorDiameter: 'Rotordiameter',
    totalHeight: 'Totalhöjd',
    groundElevation: 'Markhöjd',
    alternative: 'Alternativ',
    dimensionsSource: 'Måttens källa',
  },
  cautions: {
    aboveSeaLevel: 'Höjd över havet är inte verkets höjd.',
    otherUnit: 'Höjder måste anges i meter.',
    unspecifiedHeight: 'Namnet säger inte vilken höjd det är.',
    titleSeaLevel:
      'Texten ovanför tabellen nämner höjd över havet. Kontrollera att det här är över mark.',
    titleSystem:
      'Texten ovanför tabellen anger ett annat koordinatsystem. Kontrollera att det här är SWEREF 99 TM eller WGS 84.',
    repeatedValue: 'En annan kolumn läses för det här värdet. Kontrollera att det är rätt kolumn.',
    repeatedAxis: 'Andra koordinater läses. Om det här är fler verk, ge dem egna rader.',
  },
  blockers: {
    noColumns: 'Välj de kolumner som innehåller nord och öst.',
    noTurbines: 'Ingen rad kunde läsas som ett verk. Orsakerna står ovan.',
    tooManyTurbines:
      'Ett alternativ rymmer högst {{maxTurbineCount}} verk, och här finns {{actualCount}}. Dela upp tabellen.',
    tooManyAlternatives:
      'Ett projekt rymmer högst {{maxAlternativeCount}} alternativ, och det här skulle ge {{actualCount}}.',
  },
  warnings: {
    outsideSweden: '{{rows}}: utanför Sverige. Kontrollera att nord och öst inte har bytt plats.',
    defaultSize: '{{rows}}: ingen höjd anges, så 245 m antas.',
    derivedSize: '{{rows}}: navhöjd eller rotordiameter antas utifrån vanliga proportioner.',
    totalMismatch:
      '{{rows}}: totalhöjden stämmer inte med navhöjd och rotordiameter, som används. Välj ”Används inte” för navhöjden om totalhöjden ska gälla.',
    duplicatePosition: '{{rows}}: samma position som ett tidigare verk.',
    needsCorrection:
      '{{rows}}: utanför redigerarens gränser. Importeras oförändrat och markeras för rättning.',
  },
  causes: {
    cellCount: 'Raden har fler eller färre värden än tabellen har kolumner.',
    otherTable: 'Det här hör till en annan tabell, med andra kolumner. Importera den för sig.',
    summaryRow: 'Det här är en summa eller ett medelvärde, inte ett verk.',
    notNumber: 'En höjd är inte ett tal i meter.',
    ambiguousNumber: 'Det kan betyda cirka 1 m eller över 1 000 m. Skriv utan tusentalsavgränsare.',
    notPoint: 'Objektet är inte en punkt.',
    invalidFeature: 'Ett värde saknas eller är ogiltigt.',
  },
  export: { failed: 'Filen kunde inte exporteras. Projektet är oförändrat. Försök igen.' },
  csvHeaders: {
    project: 'Projekt',
    alternative: 'Alternativ',
    turbine: 'Verk',
    lat: 'Latitud (WGS 84)',
    lon: 'Longitud (WGS 84)',
    northing: 'Nord (SWEREF 99 TM)',
    easting: 'Öst (SWEREF 99 TM)',
    hubHeight: 'Navhöjd (m)',
    rotorDiameter: 'Rotordiameter (m)',
    totalHeight: 'Totalhöjd (m)',
    groundElevation: 'Markhöjd (möh)',
    dimensionsSource: 'Måttens källa',
  },
};
