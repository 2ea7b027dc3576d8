export const deviceAlerts = {
  channel: 'Neuigkeiten und Erinnerungen',
  titleWithUnread: '({{count}}) Estate',
  allow: 'Hinweise erlauben',
  openSettings: 'Einstellungen öffnen',
  unavailable:
    'Dieser Browser zeigt Hinweise nur, während du die App ansiehst. Neues wartet unter der Glocke.',
  phone: {
    askable:
      'Erhalte auf diesem Handy Erinnerungen ans Parken und ab und zu Neues, wenn die App geschlossen ist.',
    granted:
      'Dieses Handy erinnert dich auch ohne Empfang ans Parken. Eine geschlossene App sucht nur nach Neuem, wenn das Handy es zulässt. Das kann Stunden dauern.',
    blocked: 'Hinweise sind in den Einstellungen dieses Handys aus und erscheinen nur in der App.',
  },
  browser: {
    askable:
      'Erhalte Hinweise zu Erwähnungen, Nachrichten und Parken, während die App im Hintergrund offen ist.',
    granted:
      'Hinweise kommen, solange die App offen ist, auch im Hintergrund, bis das Gerät sie ruhen lässt. Eine geschlossene App zeigt keine.',
    blocked:
      'Dieser Browser blockiert Hinweise der App. Sie erscheinen nur, während du sie ansiehst. Du kannst sie in den Einstellungen für diese Website erlauben.',
  },
};

export const install = {
  offer: 'Estate auf den Startbildschirm legen',
  action: 'Installieren',
  title: 'App installieren',
  hint: 'Sie öffnet über ihr eigenes Symbol, auch ohne Empfang',
  share: 'Tippe im Browser auf „Teilen“. Es kann im Menü ··· stehen.',
  add: 'Wähle „Zum Home-Bildschirm“ und dann „Hinzufügen“.',
  open: 'Öffne Estate vom Startbildschirm und melde dich noch einmal an.',
  newVersion: 'Eine neue Version ist bereit',
  reload: 'Neu laden',
  reloadFirst: 'Lade die App neu, um das zu nutzen. Deine Entwürfe bleiben erhalten.',
};
