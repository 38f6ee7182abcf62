import type { Translation } from '../translation';

export const files: Translation<'files'> = {
  export: {
    project: 'Exportera projekt',
    projectHint: 'GeoJSON, för säkerhetskopia, annan telefon eller QGIS',
    alternative: 'Exportera alternativ',
    alternativeHint: 'CSV, för Excel',
    failed: 'Filen kunde inte exporteras. Projektet är oförändrat. Försök igen.',
  },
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
