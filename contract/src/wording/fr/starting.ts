export const firstSteps = {
  title: 'Lancez votre résidence',
  hide: 'Masquer ces étapes',
  invite: {
    label: 'Invitez vos voisins',
    detail: 'Imprimez une affiche, ou partagez un lien',
    done: 'Un voisin a demandé à rejoindre',
  },
  welcome: {
    label: 'Écrivez un mot de bienvenue',
    detail: 'C’est la première chose qu’ils liront',
    done: 'Le Fil a sa première publication',
  },
  offer: {
    label: 'Proposez une place',
    detail: 'Montrez comment on prête, si vous en avez une',
    done: 'Une place a été proposée',
  },
};

export const poster = {
  print: 'Imprimer une affiche',
  lead: 'Nouvelles, entraide et places de parking à emprunter',
  noCamera: 'Ou ouvrez {{host}} et saisissez ce code :',
  scan: 'Scannez le carré avec votre téléphone.',
  ask: 'Connectez-vous et indiquez nom, bâtiment et logement.',
  enter: 'Un admin vous fait entrer. Puis dites bonjour !',
};
