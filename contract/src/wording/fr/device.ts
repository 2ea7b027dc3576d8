export const deviceAlerts = {
  channel: 'Nouvelles et rappels',
  titleWithUnread: '({{count}}) Estate',
  allow: 'Autoriser les alertes',
  openSettings: 'Ouvrir les réglages',
  unavailable:
    'Ce navigateur n’affiche d’alertes que si l’appli est à l’écran. Les nouvelles attendent sous la cloche.',
  phone: {
    askable:
      'Recevez sur ce téléphone des rappels de stationnement, et parfois des nouvelles quand l’appli est fermée.',
    granted:
      'Ce téléphone vous rappelle votre stationnement, même sans réseau. Fermée, l’appli ne cherche des nouvelles que lorsqu’il le permet, parfois après des heures.',
    blocked:
      'Les alertes sont désactivées dans les réglages du téléphone : elles n’apparaissent que dans l’appli.',
  },
  browser: {
    askable:
      'Recevez une alerte pour les mentions, les messages et le parking quand l’appli est ouverte en arrière-plan.',
    granted:
      'Les alertes arrivent tant que l’appli est ouverte, même en arrière-plan, jusqu’à sa mise en veille. Fermée, elle n’en affiche aucune.',
    blocked:
      'Ce navigateur bloque les alertes de l’appli : elles n’apparaissent que si elle est à l’écran. Vous pouvez les autoriser dans les réglages de ce site.',
  },
};

export const install = {
  offer: 'Gardez Estate sur l’écran d’accueil',
  action: 'Installer',
  title: 'Installer l’appli',
  hint: 'Elle s’ouvre depuis son icône, même sans réseau',
  share: 'Touchez Partager dans le navigateur. C’est peut-être dans le menu ···.',
  add: 'Choisissez Sur l’écran d’accueil, puis Ajouter.',
  open: 'Ouvrez Estate depuis l’écran d’accueil et reconnectez-vous.',
  newVersion: 'Une nouvelle version est prête',
  reload: 'Recharger',
  reloadFirst: 'Rechargez l’application pour continuer. Vos brouillons sont conservés.',
};
