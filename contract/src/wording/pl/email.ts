export const email = {
  address: 'Adres e-mail',
  newAddress: 'Nowy adres',
  private: 'Nie widzą go sąsiedzi ani administratorzy.',
  signInHint:
    'Dostaniesz kod e-mailem, więc hasło nie jest potrzebne. Sąsiedzi ani administratorzy nie widzą Twojego adresu.',
  orByMail: 'Albo zaloguj się e-mailem',
  sendCode: 'Wyślij mi kod',
  codeSent: 'Sprawdź skrzynkę {{email}}. Kod jest w temacie wiadomości.',
  code: 'Kod',
  codeHint: 'Działa przez {{minutes}} min. Jeśli e-mail nie dotrze, zajrzyj do spamu.',
  redeem: { signIn: 'Zaloguj się kodem', confirm: 'Potwierdź adres' },
  resend: 'Wyślij nowy kod',
  resent: 'Poszukaj nowego e-maila',
  noMail: {
    title: 'Nie ma e-maila?',
    useLatest:
      'Sprawdź adres. Jeśli dziś przyszedł już jakiś kod, wpisz ostatni. W wiadomości jest napisane, jak długo działa.',
    bringJoinCode:
      'Przy dużym ruchu e-mail dostają tylko osoby, które podadzą kod dołączenia. Jest na plakacie i zna go każdy administrator.',
    hasJoinCode:
      'Kod dołączenia jest już podany. Jeśli mimo to nic nie przychodzi, dzisiejsze kody się wyczerpały. Spróbuj jutro lub daj znać administratorowi.',
    send: 'Wyślij z kodem dołączenia',
  },
  otherAddress: 'Zmień adres',
  confirmed: 'Adres potwierdzony',
  why: 'Dodaj adres, aby wiedzieć o prośbach o miejsce, wzmiankach i ważnych sprawach, gdy aplikacja jest zamknięta.',
  signsIn: 'Możesz się nim logować i przychodzą na niego powiadomienia.',
  getsNews: 'Przychodzą na niego powiadomienia.',
  demo: 'Demo nie wysyła e-maili, więc wystarczy dowolny adres. Kod znajdziesz w e-mailach wersji demo, w Profilu.',
  off: 'Serwer tego osiedla nie wysyła e-maili, więc powiadomienia dostajesz tylko w aplikacji.',
  remove: {
    title: 'Usunąć Twój adres?',
    body: 'Nie dostaniesz więcej e-maili z osiedla.',
    action: 'Usuń adres',
  },
  notNow: 'Nie teraz',
  prompt: {
    approval: {
      title: 'Dostań e-mail po przyjęciu',
      body: 'Zatwierdzenie może potrwać, a nie musisz trzymać aplikacji otwartej.',
    },
    parking: {
      title: 'Dostawaj wieści o parkingu e-mailem',
      body: 'Prośby i odpowiedzi dotrą wtedy także przy zamkniętej aplikacji.',
    },
  },
};
