import { startMailServer } from '../server/test/support/mail-server';
import { inArabicDigits, signIn } from '../server/test/support/residents';
import { button, choose, expect, field, serve, tap, test, text } from './support/app';

test('a founder is shown each mistake at its field, and lives where they chose', async ({ server, open }) => {
  const marta = await signIn(server.url, 'Marta Lis');
  const page = await open(marta, '/join/create');
  await tap(page, 'Continue');
  await expect(text(page, 'Fill this in')).toBeVisible();
  await field(page, 'Estate name').fill('Linden Court');
  await expect(text(page, 'Fill this in')).toBeHidden();
  await field(page, 'Position').fill('52.2297, 21.0122');
  await field(page, 'Currency').fill('eut');
  await tap(page, 'Continue');

  await field(page, 'Your name').fill('Marta Lis');
  await field(page, 'Unit').fill('1');
  await field(page, 'Buildings').fill('x'.repeat(61));
  await tap(page, 'Create estate');
  await expect(text(page, /^Line 1, .*: Use at most 60 characters$/)).toBeVisible();

  await field(page, 'Buildings').fill('Block 1\nBlock 2\nBlok 3');
  await choose(page, 'Blok 3');
  await field(page, 'Buildings').fill('Block 1\nBlock 2\nBlock 3');
  await tap(page, 'Create estate');
  await expect(text(page, 'Choose your building')).toBeVisible();
  await choose(page, 'Block 3');
  await tap(page, 'Create estate');

  await expect(text(page, 'About the estate')).toBeVisible();
  await expect(text(page, /^Use a three-letter currency code/).first()).toBeVisible();
  await field(page, 'Currency').fill('pln');
  await tap(page, 'Continue');
  await tap(page, 'Create estate');
  await text(page, 'Your estate is ready').click();
  await expect(page.getByTestId('join-code')).toBeVisible();

  expect(await marta.get('/me')).toMatchObject({
    membership: { buildingName: 'Block 3' },
    estate: { currency: 'PLN' },
  });
  expect((await marta.get('/estate')).buildings.map(({ name }) => name)).toEqual([
    'Block 1',
    'Block 2',
    'Block 3',
  ]);
});

test('an only building needs no choosing', async ({ server, open }) => {
  const marta = await signIn(server.url, 'Marta Lis');
  const page = await open(marta, '/join/create');
  await field(page, 'Estate name').fill('The Tower');
  await field(page, 'Position').fill('52.2297, 21.0122');
  await tap(page, 'Continue');
  await field(page, 'Buildings').fill(' Tower\n');
  await field(page, 'Your name').fill('Marta Lis');
  await field(page, 'Unit').fill('1');
  await tap(page, 'Create estate');
  await expect(text(page, /^No posts yet/)).toBeVisible();
  expect((await marta.get('/me')).membership.buildingName).toBe('Tower');
});

test('a newcomer is asked for their building, and can sign out while waiting', async ({ estate, open }) => {
  const page = await open(await signIn(estate.admin.url, 'Ola Berg'), `/invite/${estate.joinCode}`);
  await field(page, 'Your name').fill('Ola Berg');
  await field(page, 'Unit').fill('4');
  await tap(page, 'Ask to join');
  await expect(text(page, 'Choose your building')).toBeVisible();
  await choose(page, 'Birch House');
  await tap(page, 'Ask to join');
  await expect(text(page, /request for Birch House, unit 4/)).toBeVisible();

  await tap(page, 'More actions');
  await tap(page, 'Sign out');
  await expect(page).toHaveURL(/sign-in/);
});

test('a building that is removed while the join form is open leaves the list, which says why', async ({
  estate,
  open,
  server,
}) => {
  const page = await open(await signIn(server.url, 'Ola'), `/invite/${estate.joinCode}`);
  await field(page, 'Your name').fill('Ola Berg');
  await field(page, 'Unit').fill('4');
  await choose(page, 'Birch House');
  await estate.admin.delete(`/admin/buildings/${estate.buildings[1].id}`);
  await tap(page, 'Ask to join');
  await expect(text(page, 'This building has just been removed. Choose another').first()).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText(['Alder House']);
  await choose(page, 'Alder House');
  await tap(page, 'Ask to join');
  await expect(text(page, 'Waiting for approval')).toBeVisible();
});

test("a new estate starts with the device's zone and currency, and another zone is found in a list", async ({
  server,
  open,
}) => {
  const marta = await signIn(server.url, 'Marta Lis');
  const page = await open(marta, '/join/create', { locale: 'en-US', timezoneId: 'Europe/Zurich' });
  await expect(field(page, 'Currency')).toHaveValue('CHF');
  await field(page, 'Estate name').fill('The Tower');
  await tap(page, 'Time zone: Switzerland · Zurich');
  await expect(page.getByRole('radio').first()).toBeChecked();
  await field(page, 'Search by country or city').fill('Atlantis');
  await expect(text(page, 'No time zone found')).toBeVisible();
  await field(page, 'Search by country or city').fill('Warsaw');
  await expect(page.getByRole('radio')).toHaveCount(1);
  await choose(page, /^Poland · Warsaw/);

  await expect(button(page, 'Time zone: Poland · Warsaw')).toBeVisible();
  await field(page, 'Position').fill('٥٢٫٢٢٩٧، ٢١٫٠١٢٢');
  await tap(page, 'Continue');
  await field(page, 'Buildings').fill('Tower');
  await field(page, 'Your name').fill('Marta Lis');
  await field(page, 'Unit').fill('1');
  await tap(page, 'Create estate');
  await expect(text(page, /^No posts yet/)).toBeVisible();
  expect((await marta.get('/me')).estate).toMatchObject({
    name: 'The Tower',
    timeZone: 'Europe/Warsaw',
    currency: 'CHF',
    lat: 52.2297,
  });
});

test('a Polish browser is offered złoty, and the zones in Polish', async ({ server, open }) => {
  const page = await open(await signIn(server.url, 'Marta Lis'), '/join/create', { locale: 'pl-PL' });
  await expect(field(page, 'Waluta')).toHaveValue('PLN');
  await tap(page, 'Strefa czasowa: Polska · Warsaw');
  await field(page, 'Szukaj kraju lub miasta').fill('niemcy');
  await expect(page.getByRole('radio', { name: /^Niemcy · Berlin/ })).toBeVisible();
});

test("an old poster's link says at once to ask for the new code, and again after signing in", async ({
  estate,
  open,
}) => {
  await estate.admin.post('/admin/join-code');
  const page = await open(undefined, `/invite/${estate.joinCode}`);
  await expect(text(page, 'Code not recognised')).toBeVisible();
  await expect(text(page, /out of date. Ask an admin for the new code/)).toBeVisible();
  await tap(page, /Noor Haddad/);
  await expect(text(page, /old poster, ask an admin for the new code/)).toBeVisible();
  await expect(text(page, 'Code not recognised')).toBeVisible();
});

test('someone who signs in with another address is told which, and can change it', async ({ open }) => {
  const box = await startMailServer();
  const server = await serve([], box.env);
  try {
    const page = await open(undefined, server.url);
    await field(page, 'E-mail address').fill('Sean O’Neill <o’neill@example.org>.');
    await tap(page, 'Send me a code');
    await expect.poll(() => box.to("o'neill@example.org").length).toBe(1);
    const [code] = /^\d{6}/.exec(box.to("o'neill@example.org")[0].subject);
    await field(page, 'Code').fill(inArabicDigits(code));
    await tap(page, 'Sign in with the code');

    await expect(text(page, "Signed in as o'neill@example.org")).toBeVisible();
    await tap(page, 'Use another account');
    await expect(field(page, 'E-mail address')).toHaveValue('');
  } finally {
    await server.close();
    await box.close();
  }
});
