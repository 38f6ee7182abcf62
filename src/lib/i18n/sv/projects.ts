import type { Translation } from '../translation';

export const projects: Translation<'projects'> = {
  overline: 'I den här telefonen',
  newProject: 'Nytt projekt',
  importLayout: 'Importera en layout',
  emptyTitle: 'Planera en egen layout',
  empty: 'Inga projekt ännu – tryck länge på kartan för att placera ett verk.',
  openMap: 'Öppna kartan',
  distanceAway: '{{distance}} bort',
  editedToday: 'ändrat i dag',
  editedYesterday: 'ändrat i går',
  editedOn: 'ändrat {{date}}',
  deleteLabel: 'Ta bort {{name}}',
  deleteTitle: 'Ta bort ”{{name}}”?',
  deleteBody: 'Projektets alternativ och verk tas också bort. Det går inte att ångra.',
  deleteFailed: 'Det gick inte att ta bort projektet. Det är oförändrat, så försök igen.',
  copy: 'Kopiera som eget projekt',
  copySuffix: '(kopia)',
  copyLimitTitle: 'Kopiera {{maxTurbineCount}} av {{turbineCount}} verk?',
  copyLimitBody:
    'Ett eget projekt rymmer högst {{maxTurbineCount}} verk per alternativ. Kopian tar dem som står närmast dig, eller närmast kartans mitt om din position är okänd.',
  copyLimitConfirm: 'Kopiera {{maxTurbineCount}}',
  copyFailed: 'Det gick inte att skapa kopian. Försök igen.',
};
