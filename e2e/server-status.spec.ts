import { foundEstate } from '../server/test/support/residents';
import { expect, serve, test, text } from './support/app';

test("the admin console shows the last backup's age, what no mail costs, and what is broken", async ({
  open,
}) => {
  const server = await serve(['--demo'], { BACKUPS_KEPT: '3' });
  try {
    const { admin } = await foundEstate(server.url);
    await expect.poll(async () => (await admin.get('/admin/server')).backups.state).toBe('fine');
    const page = await open(admin, '/admin');
    await expect(text(page, /^Last nightly backup: (Just now|\d+ min ago)$/)).toBeVisible();
    await expect(text(page, /^No mail is set up, so residents learn/)).toBeVisible();
    await expect(text(page, /estate check/)).toBeHidden();

    // The API tests bring each of these faults about.
    const json = {
      backups: { state: 'failing', lastAt: null, reason: 'no_room' },
      disk: 'nearly_full',
      mail: 'failing',
    };
    const troubled = await open(admin, '/profile');
    await troubled.route('**/admin/server', (route) => route.fulfill({ json }));
    await troubled.getByRole('button', { name: /^Admin console/ }).click();
    await expect(
      text(troubled, /cannot add photos.+backup failed.+too little room.+could not be sent/s),
    ).toBeVisible();
    await expect(text(troubled, /estate check/)).toBeVisible();
  } finally {
    await server.close();
  }
});
