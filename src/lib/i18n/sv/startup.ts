import type { Translation } from '../translation';

export const startup: Translation<'startup'> = {
  headline: 'Se planerade verk från din plats',
  accept: 'Jag förstår',
  failures: {
    database: {
      title: 'Det gick inte att öppna dina projekt',
      body: 'Inget har raderats. Kontrollera att telefonen har ledigt utrymme och försök igen. Avinstallera inte appen: då försvinner dina projekt.',
    },
    newerDatabase: {
      title: 'Uppdatera Vindsikt',
      body: 'Dina projekt sparades av en nyare version av appen. Inget har raderats. Installera den senaste versionen för att öppna dem.',
    },
    render: {
      title: 'Något gick fel',
      body: 'Sidan kunde inte visas. Dina projekt finns kvar, och du kan fortsätta med osparade ändringar.',
    },
    details: 'Detaljer: {{message}}',
  },
};
