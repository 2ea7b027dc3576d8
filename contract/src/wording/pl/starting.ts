export const firstSteps = {
  title: 'Rozkręć swoje osiedle',
  hide: 'Ukryj te kroki',
  invite: {
    label: 'Zaproś sąsiadów',
    detail: 'Wydrukuj plakat lub udostępnij link',
    done: 'Ktoś poprosił o dołączenie',
  },
  welcome: {
    label: 'Napisz powitanie',
    detail: 'To pierwsza rzecz, którą przeczytają',
    done: 'Na Tablicy jest pierwszy wpis',
  },
  offer: {
    label: 'Zaoferuj miejsce',
    detail: 'Pokaż, jak działa użyczanie, jeśli masz miejsce',
    done: 'Zaoferowano miejsce',
  },
};

export const poster = {
  print: 'Wydrukuj plakat',
  lead: 'Aktualności, sąsiedzka pomoc i miejsca parkingowe do pożyczenia',
  noCamera: 'Albo otwórz {{host}} i wpisz ten kod:',
  scan: 'Zeskanuj kwadrat aparatem telefonu.',
  ask: 'Zaloguj się i podaj imię, budynek oraz lokal.',
  enter: 'Administrator Cię przyjmie. Potem się przywitaj!',
};
