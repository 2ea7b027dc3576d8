export const profile = {
  home: '{{building}}, logement {{unit}}',
  settings: 'Réglages',
  account: 'Compte',
  edit: 'Nom et photo',
  name: 'Nom affiché',
  nameHint: 'Les voisins le voient sur tout ce que vous écrivez, anciennes publications comprises.',
  choosePhoto: 'Choisir une photo',
  removePhoto: 'Retirer la photo',
  notifications: 'Réglages des notifications',
  theme: 'Thème',
  themes: { system: 'Comme l’appareil', light: 'Clair', dark: 'Sombre' },
  blocked: 'Voisins bloqués',
  noBlocks: 'Vous n’avez bloqué personne',
  noBlocksBody: 'Pour bloquer un voisin, touchez son nom sur une publication.',
  unblockName: 'Débloquer {{name}}',
  signOutTitle: 'Se déconnecter ?',
  signOutBody: 'Les brouillons et messages non envoyés de cet appareil seront effacés.',
  leave: {
    action: 'Quitter la résidence',
    title: 'Quitter {{estate}} ?',
    body: 'Vous perdez l’accès aussitôt. Vos annonces et offres sont retirées, vos prêts et réservations à venir annulés. Vos publications restent à votre nom. Pour revenir, il faut l’accord d’un admin.',
  },
  delete: {
    action: 'Supprimer le compte',
    title: 'Supprimer votre compte ?',
    body: 'C’est irréversible. Vos nom, photo, logement et immatriculations sont effacés. Vos annonces et offres sont retirées, vos prêts et réservations à venir annulés. Publications, commentaires et messages restent, sous « Ancien résident ». Vos bulletins restent comptés et, jusqu’à la clôture de ces votes, une marque codée vous empêche de voter deux fois.',
  },
  closing: {
    action: 'Fermer la résidence',
    title: 'Vous êtes le dernier membre',
    body_one:
      'Si vous partez, la résidence ferme et son code cesse de fonctionner. {{count}} personne attend, et verra dans l’appli que sa demande a pris fin.',
    body_many:
      'Si vous partez, la résidence ferme et son code cesse de fonctionner. {{count}} personnes attendent, et verront dans l’appli que leur demande a pris fin.',
    body_other:
      'Si vous partez, la résidence ferme et son code cesse de fonctionner. {{count}} personnes attendent, et verront dans l’appli que leur demande a pris fin.',
  },
  handOver: {
    action: 'Choisir un admin',
    title: 'Il n’y a pas d’autre admin',
    body: 'Une résidence a besoin d’un admin. Nommez d’abord quelqu’un d’autre, puis vous pourrez partir.',
  },
};
