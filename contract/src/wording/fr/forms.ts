export const forms = {
  restored: 'Voici votre brouillon non envoyé.',
  discardDraft: 'Supprimer le brouillon',
  discardDraftTitle: 'Supprimer ce brouillon ?',
  discard: 'Abandonner',
  discardChangesTitle: 'Abandonner vos modifications ?',
  keepEditing: 'Continuer à modifier',
  preparing: 'Préparation…',
  sending: 'Envoi…',
  checking: 'Vérification de l’envoi…',
  unsure:
    'L’envoi a peut-être abouti. Ce sera vérifié au retour de la connexion, pour ne rien envoyer deux fois.',
  sent: 'Envoyé',
  earlierSent: 'Votre envoi précédent est bien arrivé.',
  notSentDraftKept: 'Non envoyé. Le brouillon est conservé',
  conflict: 'Quelqu’un l’a modifié en même temps que vous. Voici la version actuelle :',
  lineProblem: 'Ligne {{line}}, « {{start}} » : {{problem}}',
  nothing: '(rien)',
  on: 'Activé',
  off: 'Désactivé',
  keepMine: 'Garder mes modifications',
  takeTheirs: 'Prendre l’autre version',
};

export const consequences = {
  changed: 'Quelque chose a changé depuis la question précédente.',
  loan_cancelled: 'Le prêt à {{name}} est annulé : {{time}}.',
  unnamed_loan_cancelled: 'Un prêt est annulé : {{time}}.',
  loan_shortened: 'Le prêt à {{name}} est raccourci : {{time}}.',
  loan_stays: 'Le prêt à {{name}} reste inchangé : {{time}}.',
  request_declined: 'La demande envoyée par {{name}} est refusée : {{time}}.',
  offer_stays: 'Votre autre offre pour cette place est maintenue : {{time}}.',
  ballots_deleted:
    'Il est ouvert. Ses bulletins et ses résultats sont supprimés avec lui, pour tout le monde.',
  booking_stays: 'Une réservation est maintenue : {{time}}.',
  booking_cancelled: 'Une réservation est annulée : {{time}}.',
};
