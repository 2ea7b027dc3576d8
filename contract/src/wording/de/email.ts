export const email = {
  address: 'E-Mail-Adresse',
  newAddress: 'Neue Adresse',
  private: 'Weder Nachbarn noch Admins sehen sie.',
  signInHint:
    'Du bekommst einen Code per E-Mail, es gibt also kein Passwort. Weder Nachbarn noch Admins sehen deine Adresse.',
  orByMail: 'Oder per E-Mail anmelden',
  sendCode: 'Code senden',
  codeSent: 'Sieh im Postfach von {{email}} nach. Der Code steht im Betreff.',
  code: 'Code',
  codeHint: 'Er gilt {{minutes}} Minuten. Kommt keine E-Mail, sieh im Spam-Ordner nach.',
  redeem: { signIn: 'Mit dem Code anmelden', confirm: 'Adresse bestätigen' },
  resend: 'Neuen Code senden',
  resent: 'Sieh nach einer neuen E-Mail',
  noMail: {
    title: 'Keine E-Mail?',
    useLatest:
      'Prüfe die Adresse. Hast du heute schon einen Code bekommen, versuch den neuesten: In seiner E-Mail steht, wie lange er gilt.',
    bringJoinCode:
      'Bei großem Andrang bekommt nur einen Code, wer den Beitrittscode angibt. Er steht auf dem Aushang, und jeder Admin kennt ihn.',
    hasJoinCode:
      'Den Beitrittscode hast du angegeben. Kommt trotzdem nichts, sind die Codes für heute aufgebraucht. Versuch es morgen oder sag einem Admin Bescheid.',
    send: 'Mit Beitrittscode senden',
  },
  otherAddress: 'Adresse ändern',
  confirmed: 'Deine Adresse ist bestätigt',
  why: 'Füge eine Adresse hinzu, um von Parkanfragen, Erwähnungen und Wichtigem zu erfahren, wenn die App geschlossen ist.',
  signsIn: 'Du kannst dich damit anmelden, und Neuigkeiten kommen dorthin.',
  getsNews: 'Neuigkeiten kommen dorthin.',
  demo: 'Die Demo verschickt keine E-Mails, jede Adresse geht. Der Code steht bei den E-Mails der Demo, im Profil.',
  off: 'Der Server dieser Wohnanlage verschickt keine E-Mails. Neuigkeiten erreichen dich nur in der App.',
  remove: {
    title: 'Deine Adresse entfernen?',
    body: 'Du bekommst keine E-Mails mehr von der Wohnanlage.',
    action: 'Adresse entfernen',
  },
  notNow: 'Nicht jetzt',
  prompt: {
    approval: {
      title: 'E-Mail bei der Aufnahme erhalten',
      body: 'Die Aufnahme kann dauern, und du musst das hier nicht offen lassen.',
    },
    parking: {
      title: 'Neues zum Parken per E-Mail',
      body: 'Anfragen und Antworten erreichen dich dann auch bei geschlossener App.',
    },
  },
};
