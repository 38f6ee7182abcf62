import type { Translation } from '../translation';

export const compare: Translation<'compare'> = {
  title: 'Jämför',
  viewpoint: 'Utsiktspunkt',
  change: 'Byt',
  choose: 'Välj',
  noViewpoint: 'Ingen vald',
  changeAlternative: '{{name}}. Jämför ett annat alternativ',
  pickerTitle: 'Välj ett alternativ',
  swapsSides: '{{summary}} · byter sida',
  openPicture: 'Se dig omkring i en ritad vy av {{name}}',
  viewInAr: 'Visa i AR: {{name}}',
  picture: {
    needsViewpoint: 'Välj en utsiktspunkt för att se verken',
    noTurbines: 'Inga verk ännu',
    outOfRange: 'Utom synhåll, över 40 km bort',
  },
  sameScale: 'Samma skala, {{fov}}° bred vy. Tryck på en bild för att se dig omkring.',
  turbineCount: 'Antal verk',
  maxTipHeight: 'Högsta totalhöjd',
  nearestTurbine: 'Närmaste verk',
  visibleCount: 'Synliga härifrån',
  countOfTotal: '{{part}} av {{total}}',
  single: {
    title: 'Bara ett alternativ än så länge',
    message:
      'Lägg till en kopia av ”{{name}}” och flytta verken eller ändra deras höjd, så kan du jämföra de två.',
    add: 'Nytt alternativ',
  },
};
