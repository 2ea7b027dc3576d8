export const services = {
  parkingHint: 'Prêtez votre place, ou empruntez-en une',
  reservations: 'Réservations',
  reservationsHint: 'Réservez un espace commun',
  places: 'Lieux',
  placesHint: 'Commerces, cabinets et écoles à proximité',
  estate: 'Résidence',
  estateHint: 'Bâtiments, contacts et votes',
};
