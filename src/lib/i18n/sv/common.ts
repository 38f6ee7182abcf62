import type { Translation } from '../translation';

export const common: Translation<'common'> = {
  appName: 'Vindsikt',
  back: 'Tillbaka',
  cancel: 'Avbryt',
  close: 'Stäng',
  delete: 'Ta bort',
  done: 'Klar',
  save: 'Spara',
  retry: 'Försök igen',
  loading: 'Läser in…',
  allow: 'Tillåt',
  openSettings: 'Öppna inställningar',
  viewInAr: 'Visa i AR',
  drawnView: 'Visa från annan plats',
  asPlanned: 'Enligt plan',
  turbineCount_one: '{{count}} verk',
  turbineCount_other: '{{count}} verk',
  alternativeCount_one: '{{count}} alternativ',
  alternativeCount_other: '{{count}} alternativ',
  tabs: { map: 'Karta', projects: 'Mina projekt', info: 'Info', ar: 'AR' },
  status: {
    planned: 'Planerat',
    permitted: 'Beviljat',
    rejected: 'Avslaget',
    built: 'Uppfört',
    unknown: 'Okänt',
    own: 'Eget',
  },
  compassPoints: { n: 'N', ne: 'NO', e: 'Ö', se: 'SO', s: 'S', sw: 'SV', w: 'V', nw: 'NV' },
  caveats: {
    derivedDimensions: 'Navhöjd och rotordiameter är antagna',
    defaultDimensions: 'Höjd saknas i registret, ritas som 245 m',
    incompleteLayout: 'Det verkliga projektet kan ha fler verk, på andra platser',
  },
  disclaimer: {
    title: 'Inget officiellt underlag',
    body: 'Visualiseringarna är bara ett stöd för förståelse och samtal. De är inte juridiska, officiella eller professionella planeringsunderlag, och det verkliga utfallet avgörs i tillståndsprövningen.',
    footer: 'Endast för samtal. Inget juridiskt, officiellt eller professionellt underlag.',
  },
  independence: {
    title: 'Oberoende',
    body: 'Vindsikt är oberoende och företräder ingen myndighet eller annat offentligt organ.',
  },
  projectMissing: {
    title: 'Projektet finns inte längre',
    body: 'Det har tagits bort, eller saknas i de senaste offentliga uppgifterna.',
  },
  loadFailed: {
    title: 'Det gick inte att läsa dina uppgifter',
    body: 'Inget har raderats. Försök igen eller starta om appen.',
  },
};
