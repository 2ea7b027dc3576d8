export const email = {
  address: 'Adresse e-mail',
  newAddress: 'Nouvelle adresse',
  private: 'Aucun voisin ni admin ne la voit.',
  signInHint:
    'Vous recevez un code par e-mail, sans mot de passe. Aucun voisin ni admin ne voit votre adresse.',
  orByMail: 'Ou connectez-vous par e-mail',
  sendCode: 'M’envoyer un code',
  codeSent: 'Cherchez un e-mail sur {{email}}. Le code est dans l’objet.',
  code: 'Code',
  codeHint: 'Il est valable {{minutes}} minutes. Si rien n’arrive, regardez dans les indésirables.',
  redeem: { signIn: 'Se connecter avec le code', confirm: 'Confirmer l’adresse' },
  resend: 'Envoyer un nouveau code',
  resent: 'Cherchez un nouvel e-mail',
  noMail: {
    title: 'Pas d’e-mail ?',
    useLatest:
      'Vérifiez l’adresse. Si vous avez déjà reçu un code aujourd’hui, essayez le dernier. Son e-mail indique sa durée de validité.',
    bringJoinCode:
      'Les jours d’affluence, il faut le code d’adhésion pour recevoir l’e-mail. Il figure sur l’affiche, et tous les admins le connaissent.',
    hasJoinCode:
      'Vous avez donné le code d’adhésion. Si rien n’arrive malgré tout, les codes du jour sont épuisés. Réessayez demain ou prévenez un admin.',
    send: 'Envoyer avec le code d’adhésion',
  },
  otherAddress: 'Changer d’adresse',
  confirmed: 'Votre adresse est confirmée',
  why: 'Ajoutez une adresse pour suivre les demandes de place, les mentions et les nouvelles importantes quand l’appli est fermée.',
  signsIn: 'Elle sert à vous connecter et à recevoir les nouvelles.',
  getsNews: 'Vous y recevez les nouvelles.',
  demo: 'La démo n’envoie pas d’e-mails : toute adresse convient. Le code est dans les e-mails de la démo, dans Profil.',
  off: 'Le serveur de cette résidence n’envoie pas d’e-mails : les nouvelles n’arrivent que dans l’appli.',
  remove: {
    title: 'Retirer votre adresse ?',
    body: 'Vous ne recevrez plus d’e-mails de la résidence.',
    action: 'Retirer l’adresse',
  },
  notNow: 'Plus tard',
  prompt: {
    approval: {
      title: 'Recevoir un e-mail à votre admission',
      body: 'L’accord peut prendre du temps, inutile de garder cet écran ouvert.',
    },
    parking: {
      title: 'Recevoir les nouvelles du parking par e-mail',
      body: 'Demandes et réponses vous parviennent alors même appli fermée.',
    },
  },
};
