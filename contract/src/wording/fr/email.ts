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
