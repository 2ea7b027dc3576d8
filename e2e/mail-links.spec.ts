// Someone who reads only mail opens the app by its links, days after the last visit.
import { dateIn } from '../server/test/support/residents';
import { button, expect, field, test, text } from './support/app';

/** Closes the app once the device has stored a reply that holds these words. */
async function closeWhenStored(page, words) {
  await page.waitForFunction((part) => Object.values(localStorage).join().includes(part), words);
  await page.goto('about:blank');
}

test('a link opens for someone who was still waiting at her last visit', async ({ open, estate }) => {
  const ola = await estate.apply('Ola');
  const page = await open(ola);
  await closeWhenStored(page, '"status":"pending"');
  await estate.admin.post('/admin/memberships/approve', { ids: [ola.membershipId] });
  const { id } = await estate.admin.post('/posts', { text: 'Welcome' });
  await page.goto(`/post/${id}`);
  await expect(field(page, 'Write a comment')).toBeVisible();
});

test('a link opens for someone who has been made an admin since', async ({ open, estate }) => {
  const ola = await estate.add('Ola');
  const page = await open(ola);
  await closeWhenStored(page, '"role":"resident"');
  await estate.admin.put(`/admin/memberships/${ola.membershipId}/role`, { role: 'admin' });
  await estate.apply('Jan');
  await page.goto('/admin/joins');
  await expect(button(page, 'Approve Jan')).toBeVisible();
});

test('opening a link reads its news, but a screen that is left open reads nothing', async ({
  open,
  estate,
}) => {
  const { admin } = estate;
  const jan = await estate.add('Jan');
  const unread = async () => (await jan.get('/notifications/unread')).count;
  const time = { from: `${dateIn(3)}T10:00`, to: `${dateIn(3)}T14:00` };
  const request = await jan.post('/parking/requests', time);
  await admin.post('/parking/offers', { spotLabel: 'B-12', ...time });
  const page = await open(jan, (await jan.get('/notifications')).items[0].link);
  await expect.poll(unread).toBe(0);

  const loan = await admin.post(`/parking/requests/${request.id}/lend`, { spotLabel: 'B-12' });
  await page.goto(`/parking/loan/${loan.id}`);
  await expect.poll(unread).toBe(0);
  await admin.post(`/parking/loans/${loan.id}/cancel`);
  await expect(text(page, 'Cancelled')).toBeVisible();
  expect(await unread()).toBeGreaterThan(0);
});
