import type { Translation } from '../translation';

export const snapshot: Translation<'snapshot'> = {
  shutter: 'Spara en bild',
  saving: { title: 'Sparar bilden…' },
  saved: { title: 'Sparad bland dina bilder' },
  denied: {
    title: 'Bilden sparades inte',
    body: 'Låt Vindsikt lägga till bilder och ta den igen. Appen läser aldrig ditt bildbibliotek.',
  },
  failed: {
    title: 'Det gick inte att spara bilden',
    body: 'Kontrollera att telefonen har ledigt utrymme och ta den igen.',
  },
  stamp: {
    drawnView: 'Ritad vy, inte ett foto',
    viewpoint: 'från {{name}}',
    direction: 'Riktning {{bearing}}',
    fieldOfView: 'Synfält {{horizontal}}° × {{vertical}}°',
    assumedFieldOfView: 'Synfält {{horizontal}}° × {{vertical}}° (antaget)',
    nearestTurbine: 'Närmaste verk {{distance}}, totalhöjd {{height}}',
    outlines: 'Svag kontur: bakom terrängen',
    builtMarkers: 'Lila pil: redan uppfört verk',
    eyeHeight: 'Ögonhöjd {{height}}',
  },
};
