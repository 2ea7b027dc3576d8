export const services = {
  parkingHint: 'Użycz swojego miejsca albo pożycz cudze',
  reservations: 'Rezerwacje',
  reservationsHint: 'Zarezerwuj wspólny obiekt',
  places: 'Okolica',
  placesHint: 'Sklepy, przychodnie i szkoły w pobliżu',
  estate: 'Osiedle',
  estateHint: 'Budynki, kontakty i głosowania',
};
