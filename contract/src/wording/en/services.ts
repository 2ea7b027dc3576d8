export const services = {
  parkingHint: 'Lend your spot, or borrow one',
  reservations: 'Reservations',
  reservationsHint: 'Book a shared space',
  places: 'Places',
  placesHint: 'Shops, clinics and schools nearby',
  estate: 'Estate',
  estateHint: 'Buildings, contacts and votes',
} as const;
