export const services = {
  parkingHint: 'أعِر موقفك أو استعر موقفًا',
  reservations: 'الحجوزات',
  reservationsHint: 'احجز مرفقًا مشتركًا',
  places: 'الأماكن',
  placesHint: 'متاجر وعيادات ومدارس قريبة',
  estate: 'المجمّع',
  estateHint: 'المباني وجهات الاتصال والتصويتات',
};
