export const services = {
  parkingHint: 'Presta tu plaza o pide una',
  reservations: 'Reservas',
  reservationsHint: 'Reserva un espacio común',
  places: 'Lugares',
  placesHint: 'Tiendas, clínicas y colegios cercanos',
  estate: 'Urbanización',
  estateHint: 'Edificios, contactos y votaciones',
};
