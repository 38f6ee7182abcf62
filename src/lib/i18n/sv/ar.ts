import type { Translation } from '../translation';

export const ar: Translation<'ar'> = {
  turbineList: 'Lista över verk',
  drawnView: 'Öppna ritad vy',
  dismiss: 'Dölj: {{title}}',
  gate: {
    eyebrow: 'Innan du börjar',
    title: 'Tillåt åtkomst',
    intro: 'Vindsikt behöver tre saker för att rita verken på rätt plats.',
    footer: 'Kartan, dina projekt och den ritade vyn fungerar utan dem.',
    allowed: 'Tillåtet',
    turnedOff: 'Åtkomsten är avstängd för Vindsikt.',
    approximate:
      'Bara din ungefärliga plats delas, och den kan slå fel på flera kilometer. Slå på exakt plats.',
    requestFailed: 'Telefonen svarade inte. Försök igen eller tillåt åtkomst i inställningarna.',
    actionLabel: '{{action}}: {{permission}}',
    camera: { title: 'Kamera', reason: 'Visar landskapet bakom verken.' },
    location: { title: 'Plats', reason: 'Ger avstånd och riktning till varje verk.' },
    motion: { title: 'Rörelse', reason: 'Känner av åt vilket håll du riktar telefonen.' },
  },
  unsupported: {
    title: 'Telefonen kan inte visa AR',
    body: 'Den saknar en rörelsesensor som känner av vart kameran pekar. Den ritade vyn visar samma verk utan den.',
  },
  accuracy: {
    position: 'GPS ±{{accuracy}} m',
    positionUnknown: 'GPS-noggrannhet okänd',
    positionMissing: 'Ingen position',
    positionSilent: 'GPS-signal saknas',
    compassBound: 'kompass inom {{degrees}}°',
    compassCalibrated: 'kompass kalibrerad',
    compassPoor: 'kompass osäker',
    compassUnknown: 'kompass okontrollerad',
    aligning: 'riktar in',
    aligned: {
      landmark: 'inriktad mot landmärke',
      sun: 'inriktad mot solen',
      horizon: 'inriktad mot horisontlinjen',
    },
  },
  interruptions: {
    cameraFailed: {
      title: 'Kameran startade inte',
      body: 'Stäng andra appar som använder kameran och försök igen.',
    },
    servicesDisabled: {
      title: 'Platstjänster är avstängda',
      body: 'Slå på plats i telefonens inställningar och försök igen.',
    },
    positionUnavailable: {
      title: 'Ingen position',
      body: 'Telefonen kunde inte avgöra var du är. Gå ut och försök igen.',
    },
    positionDelayed: {
      title: 'Ännu ingen position',
      body: 'Det tar längre tid än vanligt. Gå till en plats med fri sikt mot himlen.',
    },
    motionSilent: {
      title: 'Rörelsesensorerna svarar inte',
      body: 'Verken är dolda tills telefonen vet vart den pekar.',
    },
    positionWaiting: {
      title: 'Söker din position…',
      body: 'Det går fortast med fri sikt mot himlen.',
    },
    starting: { title: 'Förbereder…', body: 'Rikta telefonen mot horisonten.' },
  },
  outOfRange: {
    title: 'Projektet ligger {{distance}} bort',
    body: 'Det ligger mot {{bearing}}, utanför räckvidden på 40 km. Den ritade vyn visar det från valfri punkt på kartan.',
  },
  noTurbines: {
    title: 'Inga verk att visa',
    body: 'Lägg till ett verk i det här alternativet när du redigerar projektet.',
  },
  warnings: {
    tooUncertain: {
      title: 'Positionen är för osäker',
      body: 'Verken kan hamna fel. Gå ut under bar himmel.',
    },
    positionSilent: {
      title: 'GPS-signal saknas',
      body: 'Verken ritas från din senast kända position.',
    },
    calibrate: {
      title: 'Kalibrera kompassen',
      body: 'Rör telefonen i en åtta.',
    },
  },
  notes: {
    title: 'Om den här vyn',
    outOfRange_one: '{{count}} verk ligger utom räckvidd',
    outOfRange_other: '{{count}} verk ligger utom räckvidd',
    occluded: 'Skymda härifrån: {{occludedCount}} av {{turbines}}',
    obstacles: 'Träd och byggnader ingår inte',
    approximateTerrain: 'Ungefärlig terräng',
    noTerrain: 'Terrängdata saknas här, så höjder skymmer inget',
    nearbyAssumed: 'Vissa av deras mått är antagna',
    nearbyProjects: 'Visar även: {{names}}',
    nearbyProjectsAndMore: 'Visar även: {{names}} och {{moreCount}} till',
  },
  alternatives: {
    title: 'Alternativ',
    chooseHint: 'Öppnar listan över alternativ',
    previous: 'Föregående alternativ',
    next: 'Nästa alternativ',
    position: '{{number}} av {{total}}',
  },
};
