export const profile = {
  home: '{{building}}, Wohnung {{unit}}',
  settings: 'Einstellungen',
  account: 'Konto',
  edit: 'Name und Foto',
  name: 'Anzeigename',
  nameHint: 'Nachbarn sehen ihn bei allem, was du schreibst, auch bei alten Beiträgen.',
  choosePhoto: 'Foto wählen',
  removePhoto: 'Foto entfernen',
  notifications: 'Benachrichtigungen',
  theme: 'Design',
  themes: { system: 'Wie das Gerät', light: 'Hell', dark: 'Dunkel' },
  blocked: 'Blockierte Nachbarn',
  noBlocks: 'Du hast niemanden blockiert',
  noBlocksBody: 'Um jemanden zu blockieren, tippe bei einem Beitrag auf den Namen.',
  unblockName: '{{name}} freigeben',
  signOutTitle: 'Abmelden?',
  signOutBody: 'Entwürfe und ungesendete Nachrichten auf diesem Gerät werden gelöscht.',
  leave: {
    action: 'Wohnanlage verlassen',
    title: '{{estate}} verlassen?',
    body: 'Du verlierst sofort den Zugang. Deine Anzeigen und Angebote werden zurückgezogen, anstehende Leihen und Buchungen storniert. Deine Beiträge bleiben unter deinem Namen. Für die Rückkehr muss dich ein Admin aufnehmen.',
  },
  delete: {
    action: 'Konto löschen',
    title: 'Dein Konto löschen?',
    body: 'Das lässt sich nicht rückgängig machen. Name, Profilfoto, Wohnung und Kennzeichen werden gelöscht. Deine Anzeigen und Angebote werden zurückgezogen, anstehende Leihen und Buchungen storniert. Beiträge, Kommentare und Nachrichten bleiben unter „Ehemaliges Mitglied“. Deine Stimmen zählen weiter, und bis zum Ende dieser Abstimmungen verhindert eine codierte Markierung, dass du doppelt abstimmst.',
  },
  closing: {
    action: 'Wohnanlage schließen',
    title: 'Du bist das letzte Mitglied',
    body_one:
      'Wenn du gehst, schließt die Wohnanlage und ihr Beitrittscode gilt nicht mehr. {{count}} Person wartet und sieht in der App, dass ihre Anfrage beendet ist.',
    body_other:
      'Wenn du gehst, schließt die Wohnanlage und ihr Beitrittscode gilt nicht mehr. {{count}} Personen warten und sehen in der App, dass ihre Anfragen beendet sind.',
  },
  handOver: {
    action: 'Admin wählen',
    title: 'Du bist der einzige Admin',
    body: 'Eine Wohnanlage braucht einen Admin. Mach zuerst jemand anderen zum Admin, dann kannst du gehen.',
  },
};
