import type { Translation } from '../translation';

export const info: Translation<'info'> = {
  sections: {
    dataSources: 'Datakällor',
    settings: 'Inställningar',
    offlineMaps: 'Offlinekartor',
    views: 'Om vyerna',
    otherSources: 'Fler datakällor',
    privacy: 'Integritet',
    app: 'Om appen',
  },
  sources: {
    projects: 'Vindkraftsprojekt',
    noProjects: 'Inga uppgifter sparade än',
    projectCount_one: '{{number}} projekt, inläst {{date}}',
    projectCount_other: '{{number}} projekt, inlästa {{date}}',
    incomplete:
      'Projekt kan saknas i uppgifterna, särskilt till havs. En tom karta betyder inte att inget planeras.',
    map: { title: 'Karta', credit: '© Mapbox, © OpenStreetMap', date: 'Löpande' },
    terrain: {
      title: 'Terräng',
      credit:
        'Sonnys lidarmodeller (sonny.4lima.de), från Lantmäteriets data, CC BY 4.0, omsamplade. Eventuell ungefärlig terräng: Global Map, Geospatial Information Authority of Japan.',
      date: 'Inbyggd',
    },
    towns: { title: 'Orter', credit: 'GeoNames (geonames.org), CC BY 4.0', date: 'Inbyggd' },
    magneticModel: {
      title: 'Magnetisk norr',
      credit: 'World Magnetic Model, NOAA och British Geological Survey',
      date: '2025',
    },
    geoidModel: { title: 'Havsnivå', credit: 'Geoidmodellen EGM96, NGA och NASA', date: '1996' },
  },
  refresh: {
    button: 'Uppdatera data',
    importing: 'Läser in offentliga projekt…',
    downloading: 'Hämtar…',
    saving: 'Sparar…',
    updated: 'Uppdaterat – använder data från {{date}}',
    unchanged: 'Du har redan de senaste uppgifterna.',
    failed: 'Kunde inte uppdatera – använder data från {{date}}',
    failedWithoutData: 'Kunde inte uppdatera – inga offentliga data är sparade än',
    importFailed: 'Projekten som följde med appen kunde inte läsas in.',
    skippedCount_one:
      '{{count}} projekt gick inte att läsa och har inte lagts till eller uppdaterats.',
    skippedCount_other:
      '{{count}} projekt gick inte att läsa och har inte lagts till eller uppdaterats.',
    causes: {
      urlMissing: 'Den här versionen av appen får nya data bara när appen uppdateras.',
      network: 'Kontrollera anslutningen och försök igen.',
      timeout: 'Hämtningen tog för lång tid. Försök igen med en bättre anslutning.',
      httpStatus: 'Dataservern svarade med ett fel. Försök igen senare.',
      invalidContent:
        'Det som hämtades gick inte att läsa. Om ditt wifi kräver inloggning, logga in och försök igen.',
      tooLarge: 'Filen var orimligt stor. Försök igen senare.',
      storage: 'Uppgifterna kunde inte sparas. Frigör utrymme på telefonen och försök igen.',
    },
  },
  settings: {
    distances: 'Avstånd',
    appearance: 'Utseende',
    language: 'Språk',
    system: 'Auto',
    light: 'Ljust',
    dark: 'Mörkt',
    eyeHeight: 'Ögonhöjd',
    eyeHeightMessage:
      'Hur högt över marken du håller telefonen. Öka höjden på en balkong eller i ett torn.',
    eyeHeightField: 'Höjd över marken',
    eyeHeightError: 'Ange en höjd från {{min}} till {{max}}.',
  },
  offlineMaps: {
    save: 'Spara kartan offline',
    saveHint: 'Projektet och {{distance}} runt det',
    saving: 'Sparar kartan… {{percent}} %',
    cancel: 'Avbryt sparandet av kartan',
    saved: 'Kartan är sparad offline',
    savedHint: '{{size}} · hanteras under Info',
    update: 'Spara kartan igen',
    errors: {
      offline: 'Du är offline. Anslut till internet för att spara kartan.',
      tooLarge: 'Verken står för långt ifrån varandra för att sparas som en karta.',
      download:
        'Kartan kunde inte sparas. Kontrollera anslutning och ledigt utrymme, eller ta bort sparade kartor under Info, och försök igen.',
    },
    emptyTitle: 'Inga sparade kartor',
    emptyBody: 'Öppna ett projekt på kartan och välj ”Spara kartan offline”.',
    unavailableTitle: 'Ingen karta i den här versionen',
    unavailableBody: 'Projekt, redigering och AR fungerar utan den, även offline.',
    light: 'Ljus karta',
    dark: 'Mörk karta',
    incomplete: 'Ofullständig',
    deleteLabel: 'Ta bort den sparade kartan för {{title}}',
    deleteTitle: 'Ta bort sparad karta?',
    deleteMessage: 'Kartan runt {{title}} kommer att kräva anslutning igen. Projektet finns kvar.',
    deleteFailed: 'Kartan kunde inte tas bort. Försök igen.',
    listFailed: 'De sparade kartorna kunde inte läsas.',
  },
  privacy: {
    phone: {
      title: 'Stannar i telefonen',
      body: 'Dina projekt, utsiktspunkter, inställningar och kamerabilder stannar i telefonen och dess säkerhetskopior, om du inte delar dem. Det finns inget konto.',
    },
    mapbox: {
      title: 'Det här får Mapbox',
      body: 'Din IP-adress, enkla uppgifter om telefonen och de kartområden du visar eller sparar, som kan visa ungefär var du är. Mapbox telemetri stängs av vid varje start.',
    },
    refresh: {
      title: 'När data uppdateras',
      body: 'Appen hämtar en enda fil för hela Sverige. Servern ser din IP-adress, inte din position.',
    },
  },
  version: 'Version',
  licenses: {
    title: 'Licenser för öppen källkod',
    intro:
      'Vindsikt är byggd med de här paketen och typsnitten. Tryck på ett för att läsa licensen.',
  },
};
