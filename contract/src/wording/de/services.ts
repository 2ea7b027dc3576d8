export const services = {
  parkingHint: 'Stellplatz verleihen oder leihen',
  reservations: 'Buchungen',
  reservationsHint: 'Gemeinschaftsraum buchen',
  places: 'Orte',
  placesHint: 'Läden, Praxen und Schulen in der Nähe',
  estate: 'Wohnanlage',
  estateHint: 'Gebäude, Kontakte und Abstimmungen',
};
