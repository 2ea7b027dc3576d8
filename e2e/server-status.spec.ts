import { startMailServer } from '../server/test/support/mail-server';
import { foundEstate } from '../server/test/support/residents';
import { choose, expect, field, serve, settled, tap, test, text } from './support/app';

test("the admin console shows the last backup's age, where the demo's mails are, and what is broken", async ({
  open,
}) => {
  const server = await serve(['--demo'], { BACKUPS_KEPT: '3' });
  try {
    const { admin } = await foundEstate(server.url);
    await expect.poll(async () => (await admin.get('/admin/server')).backups.state).toBe('fine');
    const page = await open(admin, '/admin');
    await expect(text(page, /^Last nightly backup: (Just now|\d+ min ago)$/)).toBeVisible();
    await expect(text(page, /^The demo sends none/)).toBeVisible();
    await expect(text(page, /No mail is set up|Mails in the last/)).toBeHidden();
    await expect(text(page, /estate check/)).toBeHidden();

    // The API tests bring each of these faults about.
    const json = {
      backups: { state: 'failing', lastAt: null, reason: 'no_room' },
      disk: 'nearly_full',
      mail: 'failing',
      mailAllowance: { perDay: 2000, used: 1900, waiting: 310, givenUp: 40, refused: 2, isTooSmall: true },
    };
    const troubled = await open(admin, '/profile');
    await troubled.route('**/admin/server', (route) => route.fulfill({ json }));
    await troubled.getByRole('button', { name: /^Admin console/ }).click();
    await expect(
      text(
        troubled,
        /cannot add photos.+backup failed.+too little room.+could not be sent.+larger mail allowance/s,
      ),
    ).toBeVisible();
    await expect(text(troubled, /estate check/)).toBeVisible();
    await expect(text(troubled, 'Mails in the last 24 hours: 1,900 of 2,000')).toBeVisible();
    await expect(text(troubled, /^Waiting to be sent: 310\s+Given up.+: 40\s+Refused.+: 2$/)).toBeVisible();
  } finally {
    await server.close();
  }
});

test('before an important announcement, the admin sees how many will get it by mail', async ({ open }) => {
  const box = await startMailServer();
  const server = await serve(['--demo'], { ...box.env, MAIL_PER_DAY: '10' });
  try {
    // At noon in the estate, so that midnight cannot cut today short.
    const offset = 12 - new Date().getUTCHours();
    const timeZone = `Etc/GMT${offset > 0 ? '-' : '+'}${Math.abs(offset)}`;
    const { admin, add } = await foundEstate(server.url, { timeZone });
    async function addWithAddress(name, building) {
      const [person, email] = [await add(name, { building }), `${name}@example.org`];
      await person.post('/me/email/code', { email });
      await expect.poll(() => box.to(email)).toHaveLength(1);
      await person.put('/me/email', { email, code: /\d{6}/.exec(box.to(email)[0].subject)[0] });
    }
    for (const name of ['ada', 'ben', 'cem', 'dua']) await addWithAddress(name, 0);
    await addWithAddress('eva', 1);
    await add('Finn');
    await expect.poll(async () => (await admin.get('/admin/announcement-mail')).forecast.today).toBe(3);

    const page = await open(admin, '/admin');
    await expect(text(page, 'Mails in the last 24 hours: 5 of 10')).toBeVisible();
    await expect(text(page, 'Nothing is waiting, and nothing was given up.')).toBeVisible();
    await tap(page, 'New announcement');
    await expect(
      text(page, /^By mail today: at least 3 of 6,.+has room: 2\. Those who rarely.+off: 1 of 6\.$/s),
    ).toBeVisible();
    await choose(page, 'Birch House', 'checkbox');
    await expect(text(page, /^By mail today: at least 1 of 1, [^.]+\.$/)).toBeVisible();

    // An answer that cannot be renewed is not shown again, and the announcement goes without it.
    const important = page.getByRole('switch', { name: /^Mark as important/ });
    await important.click();
    await expect(text(page, /By mail today/)).toBeHidden();
    await page.route('**/admin/announcement-mail*', (route) => route.abort());
    await Promise.all([page.waitForEvent('requestfailed'), important.click()]);
    await field(page, 'Post text').fill('No water tomorrow');
    await expect(text(page, /By mail today/)).toBeHidden();
    await tap(page, 'Post');
    await expect.poll(async () => (await admin.get('/posts')).items).toMatchObject([{ important: true }]);

    const [{ id }] = (await admin.get('/posts')).items;
    const editing = await open(admin, `/post/edit?id=${id}`);
    await expect(field(editing, 'Post text')).toBeVisible();
    await settled(editing);
    await expect(text(editing, /By mail today/)).toBeHidden();
  } finally {
    await server.close();
    await box.close();
  }
});
