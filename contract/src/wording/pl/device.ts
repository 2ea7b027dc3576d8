export const deviceAlerts = {
  channel: 'Powiadomienia i przypomnienia',
  titleWithUnread: '({{count}}) Estate',
  allow: 'Zezwól na alerty',
  openSettings: 'Otwórz ustawienia',
  unavailable:
    'Ta przeglądarka pokazuje alerty tylko, gdy patrzysz na aplikację. Nowości czekają pod dzwonkiem.',
  phone: {
    askable:
      'Dostawaj na tym telefonie przypomnienia o parkowaniu, a co jakiś czas także nowości przy zamkniętej aplikacji.',
    granted:
      'Ten telefon przypomina o parkowaniu nawet bez zasięgu. Zamknięta aplikacja sprawdza nowości tylko wtedy, gdy telefon pozwoli, co może trwać godziny.',
    blocked: 'Alerty są wyłączone w ustawieniach telefonu, więc pojawiają się tylko w aplikacji.',
  },
  browser: {
    askable: 'Dostawaj alerty o wzmiankach, wiadomościach i parkingu, gdy aplikacja jest otwarta w tle.',
    granted:
      'Alerty przychodzą, gdy aplikacja jest otwarta, także w tle, dopóki urządzenie jej nie uśpi. Zamknięta ich nie pokazuje.',
    blocked:
      'Ta przeglądarka blokuje alerty aplikacji, więc widać je tylko, gdy na nią patrzysz. Możesz na nie zezwolić w ustawieniach tej witryny.',
  },
};

export const install = {
  offer: 'Dodaj Estate do ekranu głównego',
  action: 'Zainstaluj',
  title: 'Zainstaluj aplikację',
  hint: 'Otwiera się z własnej ikony, nawet bez zasięgu',
  share: 'Dotknij Udostępnij w przeglądarce. Może być w menu ···.',
  add: 'Wybierz Do ekranu głównego, a potem Dodaj.',
  open: 'Otwórz Estate z ekranu głównego i zaloguj się jeszcze raz.',
  newVersion: 'Nowa wersja jest gotowa',
  reload: 'Odśwież',
  reloadFirst: 'Odśwież aplikację, aby z tego skorzystać. Wersje robocze zostaną zachowane.',
};
