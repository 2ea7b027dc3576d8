import { button, cards, expect, openTab, tap, test, text } from './support/app';

test('10. Say hi sent once', async ({ estate, open }) => {
  const [phone, tablet] = [await open(estate.admin), await open(estate.admin)];
  await expect(text(phone, 'No posts yet — write the first one')).toBeVisible();
  await expect(text(phone, 'New neighbours')).toBeHidden();
  const jana = await open(await estate.add('Jana'));
  await expect(button(tablet, 'Say hi to Jana')).toBeEnabled();

  await button(phone, 'Say hi to Jana').dblclick();
  for (const page of [phone, tablet]) await expect(button(page, 'Said hi to Jana')).toBeDisabled();
  await phone.reload();
  await expect(button(phone, 'Said hi to Jana')).toBeDisabled();
  await openTab(phone, 'Messages');
  await tap(phone, /You: 👋/);
  await expect(cards(phone, 'bubble')).toHaveText([/^👋/]);

  await expect(jana.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  await tap(jana, 'Reply to Marta Lis');
  await expect(cards(jana, 'bubble')).toHaveText([/^👋/]);
});

test('a long strip mounts a few cards, and loads the rest on scroll', async ({ estate, open }) => {
  const anna = await estate.add('Anna');
  await estate.add('Last One', { building: 1 });
  await Promise.all(Array.from({ length: 44 }, (_, at) => estate.add(`Neighbour ${at}`)));
  await anna.post('/posts', { text: 'Welcome, all of you' });
  const page = await open(anna);
  await expect(cards(page, 'newcomer').first()).toBeInViewport();
  await expect(text(page, 'Welcome, all of you')).toBeInViewport();

  await expect(async () => {
    await cards(page, 'newcomers').evaluate((strip) => (strip.scrollLeft += 1500));
    await expect(button(page, 'Say hi to Last One')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 30_000 });
  await expect.poll(() => cards(page, 'newcomer').count()).toBeLessThan(20);
});
