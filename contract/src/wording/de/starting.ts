export const firstSteps = {
  title: 'Bring deine Wohnanlage in Schwung',
  hide: 'Schritte ausblenden',
  invite: {
    label: 'Lade deine Nachbarn ein',
    detail: 'Aushang drucken oder Link teilen',
    done: 'Jemand möchte beitreten',
  },
  welcome: {
    label: 'Schreib eine Begrüßung',
    detail: 'Sie ist das Erste, was alle lesen',
    done: 'Die Pinnwand hat ihren ersten Beitrag',
  },
  offer: {
    label: 'Biete einen Stellplatz an',
    detail: 'Zeig, wie Verleihen geht, falls du einen hast',
    done: 'Ein Stellplatz wurde angeboten',
  },
};

export const poster = {
  print: 'Aushang drucken',
  lead: 'Neuigkeiten, Nachbarschaftshilfe und Stellplätze zum Leihen',
  noCamera: 'Oder öffne {{host}} und gib diesen Code ein:',
  scan: 'Scanne das Quadrat mit deiner Handykamera.',
  ask: 'Melde dich an und nenne Name, Gebäude und Wohnung.',
  enter: 'Ein Admin nimmt dich auf. Dann sag Hallo!',
};
