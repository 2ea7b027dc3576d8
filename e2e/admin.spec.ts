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
        reply.url().includes('cursor=') && (await reply.text().catch(() => '')).includes('Late Lena'),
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
  await expect(text(ola, 'Join estate')).toBeVisible();
});

test('the only admin cannot step down', async ({ estate, open }) => {
  const page = await open(estate.admin, '/admin/members');
  await manage(page, 'Marta Lis', 'Step down as admin');
  await expect(text(page, 'An estate needs an admin. Make someone else an admin first')).toBeVisible();
});
