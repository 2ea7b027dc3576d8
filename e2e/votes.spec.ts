import { dateIn } from '../server/test/support/residents';
import { agree, button, cards, choose, expect, field, tap, test, text } from './support/app';

const VOTING_TIME = 30_000;

async function castBallot(page) {
  await tap(page, 'Cast ballot');
  await agree(page, 'Cast ballot');
}

test('9. One ballot per member', async ({ estate, open }) => {
  const ola = await estate.add('Ola');
  const [page, otherPhone] = [await open(ola, '/votes'), await open(ola, '/votes')];
  // Her other phone hears no live news, so it still offers the ballot after she has voted.
  await otherPhone.routeWebSocket(/socket\.io/, () => {});
  await expect(text(page, 'No votes yet')).toBeVisible();
  const vote = await estate.admin.post('/admin/votes', {
    title: 'Chair of the board',
    kind: 'election',
    options: ['Ada Kern', 'Bo Lund'],
    maxChoices: 1,
    closesAt: new Date(Date.now() + VOTING_TIME).toISOString(),
  });
  await otherPhone.goto(`/votes/${vote.id}`);
  await choose(otherPhone, 'Ada Kern');
  const tooSlow = await open(estate.admin, `/votes/${vote.id}`);
  await choose(tooSlow, 'Ada Kern');

  await cards(page, 'vote').click();
  await choose(page, 'Ada Kern');
  await choose(page, 'Bo Lund');
  await castBallot(page);
  await expect(text(page, /^You have voted/)).toBeVisible();
  await expect(button(page, 'Cast ballot')).toHaveCount(0);

  await castBallot(otherPhone);
  await expect(text(otherPhone, 'You have already voted')).toBeVisible();
  await expect(text(page, /^Results$|^Turnout|^Your choice$/)).toHaveCount(0);

  await expect(cards(page, 'standing')).toHaveText([/Bo Lund1 voteMost votes$/, /Ada Kern0 votes$/], {
    timeout: 2 * VOTING_TIME,
  });
  await expect(text(page, 'Turnout 50% · 1 of 2 voted')).toBeVisible();
  await expect(text(tooSlow, /^The vote closed before you cast your ballot/)).toBeVisible();
});

test("the phone stores no trace of an election's choice", async ({ estate, open }) => {
  const { id, options } = await estate.admin.post('/admin/votes', {
    title: 'The board',
    kind: 'election',
    options: ['Ada', 'Bo'],
    closesAt: `${dateIn(3)}T20:00`,
  });
  const page = await open(estate.admin, `/votes/${id}`);
  await choose(page, 'Bo');
  await castBallot(page);

  const stored = () => page.evaluate('Object.values(localStorage).join()');
  await expect.poll(stored).toContain('"hasVoted":true');
  const everything = String(await stored());
  const [passedOver, chosen] = options.map((option) => everything.split(option.id).length);
  expect(chosen).toBe(passedOver);
});

test('an admin schedules, edits, opens and deletes a poll', async ({ estate, open }) => {
  const resident = await open(await estate.add('Ola'), '/votes');
  const page = await open(estate.admin, '/admin/votes');
  await tap(page, 'New vote');
  await field(page, 'Question or title').fill('What shall we plant?');
  await field(page, 'Options').fill('Roses, Herbs');
  await tap(page, 'Open the vote');
  await expect(text(page, 'Type at least two options, one to a line')).toBeVisible();
  await field(page, 'Options').fill('Roses\nroses');
  await choose(page, 'Open right away', 'switch');
  await field(page, 'Opens').fill(`${dateIn(2)}T08:00`);
  await tap(page, 'Schedule the vote');
  await expect(text(page, 'Each one may appear only once')).toBeVisible();
  await field(page, 'Options').fill('Roses\n\n Herbs \n');
  await tap(page, 'Schedule the vote');
  await expect(cards(page, 'vote')).toContainText('Not open yet');
  await expect(text(resident, 'No votes yet')).toBeVisible();

  await cards(page, 'vote').click();
  await tap(page, 'More actions');
  await tap(page, 'Edit vote');
  await field(page, 'Options').fill('Roses\nHerbs\nApples');
  await field(page, 'Choices per member').fill('2');
  await choose(page, 'Open right away', 'switch');
  await tap(page, 'Open the vote');
  await agree(page, 'Open the vote');

  await cards(resident, 'vote').click();
  for (const option of ['Roses', 'Apples']) await choose(resident, option, 'checkbox');
  await expect(resident.getByRole('checkbox', { name: 'Herbs' })).toBeDisabled();
  await castBallot(resident);
  await expect(text(resident, 'Your choice')).toHaveCount(2);

  await tap(page, 'More actions');
  await expect(button(page, 'Edit vote')).toHaveCount(0);
  await tap(page, 'Delete vote');
  await agree(page, 'Delete');
  await expect(text(page, 'No votes yet')).toBeVisible();
  await expect(text(resident, 'This is no longer here')).toBeVisible();
});

test('an opening time that has passed asks first, and says when the vote closes', async ({
  estate,
  open,
}) => {
  const page = await open(estate.admin, '/admin/vote');
  await field(page, 'Question or title').fill('Plant a hedge?');
  await field(page, 'Options').fill('Yes\nNo');
  await choose(page, 'Open right away', 'switch');
  await field(page, 'Opens').fill(`${dateIn(-2)}T08:00`);
  await field(page, 'Closes').fill(`${dateIn(4)}T19:30`);
  await tap(page, 'Schedule the vote');
  await expect(page.getByRole('dialog')).toContainText(/Closes: .*, 19:30/);
  expect((await estate.admin.get('/admin/votes')).items).toEqual([]);
  await agree(page, 'Open the vote');
  await expect(cards(page, 'vote')).toContainText(/^OpenPoll/);
});

test('a closing time in the past is refused at its field, with no question', async ({ estate, open }) => {
  const page = await open(estate.admin, '/admin/vote');
  await field(page, 'Question or title').fill('Plant a hedge?');
  await field(page, 'Options').fill('Yes\nNo');
  await field(page, 'Closes').fill(`${dateIn(-1)}T19:30`);
  await tap(page, 'Open the vote');
  await expect(text(page, 'This time has already passed')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
