import { everything } from '../server/test/support/residents';
import { agree, button, cards, choose, expect, field, tap, test, text } from './support/app';

const SEARCH = 'Name, building or unit';

const namesOf = async (admin, status) =>
  (await everything(admin, '/admin/memberships', { status })).map(({ displayName }) => displayName);

async function manage(page, name, action, answer = action) {
  await tap(page, `Manage ${name}`);
  await tap(page, action);
  await agree(page, answer);
}

test('an admin approves more than a page of requests at once, leaving one out', async ({ estate, open }) => {
  await estate.apply('Doubtful Dan');
  await Promise.all(Array.from({ length: 120 }, (_, at) => estate.apply(`Neighbour ${at}`)));
  const page = await open(estate.admin, '/profile');
  await tap(page, /^Admin console/);
  await tap(page, /^Join requests/);

  await tap(page, 'Select all');
  await expect(button(page, 'Approve 121')).toBeVisible();
  await choose(page, 'Select Doubtful Dan', 'checkbox');
  await Promise.all([
    estate.apply('Late Lena'),
    page.waitForResponse(
      async (reply) =>
        reply.url().endsWith('/reads/check') && (await reply.text().catch(() => '')).includes('Late Lena'),
    ),
  ]);
  await tap(page, 'Approve 120');
  await agree(page, 'Approve');

  await expect(cards(page, 'applicant')).toHaveCount(2);
  expect(await namesOf(estate.admin, 'pending')).toEqual(['Doubtful Dan', 'Late Lena']);
  expect(await namesOf(estate.admin, 'active')).toHaveLength(121);
});

test('a search narrows what is approved, and shows who else claims a unit', async ({ estate, open }) => {
  await estate.add('Ola Berg', { building: 1, unit: '21 A' });
  await estate.apply('Érik Berg', { building: 1, unit: '21a' });
  await estate.apply('Jan Roe', { building: 1 });
  await estate.apply('Ada Wren');
  const page = await open(estate.admin, '/admin/joins');
  await expect(cards(page, 'applicant').filter({ hasText: 'Érik' })).toContainText(
    'Also in this unit: Ola Berg',
  );

  await tap(page, 'Select all');
  await field(page, SEARCH).fill('nobody');
  await expect(text(page, 'No one matches')).toBeVisible();
  await field(page, SEARCH).fill('birch');
  await tap(page, 'Approve 2');
  await agree(page, 'Approve');
  await expect(text(page, '2 requests approved')).toBeVisible();
  expect(await namesOf(estate.admin, 'pending')).toEqual(['Ada Wren']);
});

test('a rejection is undone, and the person is then let in', async ({ estate, open }) => {
  const ola = await open(await estate.apply('Ola Berg'));
  const page = await open(estate.admin, '/admin/joins');
  await tap(page, 'Reject Ola Berg');
  await expect(text(page, 'No one is waiting')).toBeVisible();
  await expect(text(ola, 'Waiting for approval')).toBeHidden();

  await choose(page, 'Rejected', 'tab');
  await tap(page, 'Undo the rejection of Ola Berg');
  await expect(text(page, 'No one is rejected')).toBeVisible();
  await expect(text(ola, 'Waiting for approval')).toBeVisible();

  await choose(page, /^Waiting/, 'tab');
  await tap(page, 'Approve Ola Berg');
  await expect(ola.getByRole('tab', { name: 'Feed' })).toBeVisible();
});

test('a member is found, made an admin, unmade and removed', async ({ estate, open }) => {
  await estate.add('Jan Roe');
  const ola = await open(await estate.add('Ola Berg', { unit: '21 A' }), '/profile');
  const page = await open(estate.admin, '/admin');
  await tap(page, 'Members');
  await field(page, SEARCH).fill('21a');
  await expect(cards(page, 'member')).toHaveText([/Ola Berg.*Unit\s21 A/]);

  await manage(page, 'Ola Berg', 'Make admin');
  await expect(cards(page, 'member')).toContainText('Admin');
  await expect(button(ola, 'Admin console')).toBeVisible();

  await manage(page, 'Ola Berg', 'Take away admin rights');
  await expect(cards(page, 'member')).not.toContainText('Admin');
  await expect(button(ola, 'Admin console')).toBeHidden();

  await manage(page, 'Ola Berg', 'Remove from the estate', 'Remove');
  await expect(text(page, 'No one matches')).toBeVisible();
  await expect(text(ola, /^An admin removed you from Test Court/)).toBeVisible();
});

const askAgain = (estate, person, unit) =>
  person.post('/join', {
    code: estate.joinCode,
    displayName: person.name,
    buildingId: estate.buildings[0].id,
    unit,
  });

test('a request from someone who was removed says so', async ({ estate, open }) => {
  const ola = await estate.add('Ola Berg');
  await estate.admin.delete(`/admin/memberships/${ola.membershipId}`);
  await askAgain(estate, ola, '4');
  const page = await open(estate.admin, '/admin/joins');
  await expect(cards(page, 'applicant')).toContainText('Removed from the estate by an admin: Today');
});

test('a changed request loses its tick, and the toast counts only who was let in', async ({
  estate,
  open,
}) => {
  const [, ben, cy] = [await estate.apply('Ada'), await estate.apply('Ben'), await estate.apply('Cy')];
  const page = await open(estate.admin, '/admin/joins');
  await tap(page, 'Select all');
  await expect(button(page, 'Approve 3')).toBeVisible();
  await cy.delete('/me/membership');
  await askAgain(estate, cy, 'Penthouse');
  await expect(text(page, /Penthouse/)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Select Cy' })).not.toBeChecked();

  await tap(page, 'Approve 2');
  await ben.delete('/me/membership');
  await agree(page, 'Approve');
  await expect(text(page, /^1 of 2 requests approved/)).toBeVisible();
  expect(await namesOf(estate.admin, 'pending')).toEqual(['Cy']);
});

test('when the last member leaves while someone waits, both are told', async ({ estate, open }) => {
  const ola = await open(await estate.apply('Ola Berg'));
  const page = await open(estate.admin, '/profile');
  await tap(page, 'Leave the estate');
  await agree(page, 'Leave the estate');
  await expect(page.getByRole('dialog')).toContainText('1 person is waiting to join');
  await agree(page, 'Close the estate');
  await expect(text(page, 'Find your estate')).toBeVisible();
  await expect(text(ola, /^Test Court closed when its last member left/)).toBeVisible();
});

test('the only admin cannot step down', async ({ estate, open }) => {
  const page = await open(estate.admin, '/admin/members');
  await manage(page, 'Marta Lis', 'Step down as admin');
  await expect(text(page, 'An estate needs an admin. Make someone else an admin first')).toBeVisible();
});
