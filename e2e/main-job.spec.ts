// The whole main job in real mode: a real provider, a setup code, a camera, and a restart.
import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { startProvider } from '../server/test/support/provider';
import {
  agree,
  button,
  cards,
  choose,
  expect,
  field,
  openTab,
  PHONE,
  serve,
  tap,
  test,
  text,
} from './support/app';

/** A one-frame video of a picture, for Chromium's fake camera. */
async function filmOf(picture, file) {
  const [width, height] = [640, 480];
  const luma = await sharp(picture)
    .resize(width, height, { fit: 'contain', background: 'white' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(file, Buffer.concat([Buffer.from(header), luma, Buffer.alloc((width * height) / 2, 128)]));
  return file;
}

async function signInAs(page, name, consent = true) {
  // The provider's sample pages name a font host.
  await page.context().route(/fonts\.googleapis/, (route) => route.abort());
  await tap(page, 'Sign in');
  if (!consent) return page.getByText('Cancel').click();
  await page.locator('[name=login]').fill(name);
  await page.locator('[name=password]').fill('any');
  await tap(page, 'Sign-in');
  await tap(page, 'Continue');
}

async function askToJoin(page, building, unit) {
  await choose(page, building);
  await field(page, 'Unit').fill(unit);
  await tap(page, 'Ask to join');
  await expect(text(page, 'Waiting for approval')).toBeVisible();
}

test('from an empty server to a mention and a lent spot, which outlast a restart', async ({
  open,
}, testInfo) => {
  test.setTimeout(240_000);
  const provider = await startProvider();
  const server = await serve([], provider.env);
  provider.acceptRedirectsTo(`${server.url}/signed-in`);
  let cameraBrowser;

  try {
    const marta = await open(undefined, server.url);
    await test.step('a refused sign-in says so', async () => {
      await signInAs(marta, 'Marta Lis', false);
      await expect(text(marta, 'Sign-in failed, try again')).toBeVisible();
    });

    await test.step('the chair creates the estate', async () => {
      await signInAs(marta, 'Marta Lis');
      await tap(marta, /Create an estate/);
      await tap(marta, 'Continue');
      await expect(text(marta, 'Fill this in')).toBeVisible();
      await field(marta, 'Estate name').fill('Linden Court');
      await field(marta, 'Position').fill('52,2297 21,0122');
      await tap(marta, 'Continue');
      await field(marta, 'Buildings').fill(' Alder House\n\nBirch House \n');
      await choose(marta, 'Birch House');
      await field(marta, 'Unit').fill('1');
      await field(marta, 'Setup code').fill(/setup code (\S+)/.exec(server.output())[1]);
      await tap(marta, 'Create estate');
      await expect(text(marta, 'No posts yet — write the first one')).toBeVisible();
    });

    let ola, jan;
    await test.step('1. Joining by QR code', async () => {
      await openTab(marta, 'Profile');
      await tap(marta, /Admin console/);
      await tap(marta, 'Join QR code');
      const film = await filmOf(
        await marta.getByRole('img', { name: 'Join QR code' }).screenshot(),
        testInfo.outputPath('qr.y4m'),
      );
      cameraBrowser = await chromium.launch({
        executablePath: process.env.CHROMIUM,
        args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`],
      });
      ola = await cameraBrowser.newPage({ ...PHONE, permissions: ['camera'] });
      await ola.goto(server.url);
      await signInAs(ola, 'Ola Berg');
      await tap(ola, /Scan the QR code/);
      await askToJoin(ola, 'Alder House', '21');

      // A phone's own camera opens the link, before its owner has signed in.
      jan = await open(
        undefined,
        `${server.url}/invite/${await marta.getByTestId('join-code').textContent()}`,
      );
      await signInAs(jan, 'Jan Novák');
      await askToJoin(jan, 'Birch House', '3');

      await tap(marta, 'Back');
      await tap(marta, /Join requests/);
      for (const name of ['Ola Berg', 'Jan Novák']) await tap(marta, `Approve ${name}`);
      for (const page of [ola, jan])
        await expect(text(page, 'No posts yet — write the first one')).toBeVisible();
    });

    await test.step('a mention reaches its person, and opens the post', async () => {
      await tap(jan, 'New post');
      await field(jan, 'Post text').pressSequentially('Is your spot free, @ol');
      await choose(jan, /Ola Berg/, 'menuitem');
      await tap(jan, 'Post');
      await tap(ola, 'Notifications, 1 unread');
      await tap(ola, /Jan Novák mentioned you.*Unread/);
      await expect(text(ola, 'Is your spot free, @Ola Berg')).toBeVisible();
      await expect(field(ola, 'Write a comment')).toBeVisible();
    });

    await test.step('a spot is lent', async () => {
      await ola.goto(`${server.url}/services`);
      await tap(ola, /^Parking/);
      await tap(ola, 'Offer my spot');
      await field(ola, 'Spot label').fill('B-12');
      await tap(ola, 'Publish offer');
      await openTab(jan, 'Services');
      await tap(jan, /^Parking/);
      await cards(jan, 'offer').click();
      await tap(jan, 'Ask for this spot');
      await tap(jan, 'Send request');
      await tap(ola, 'Accept');
      await expect(text(ola, 'Taken')).toBeVisible();
      await tap(jan, 'Open the loan');
    });

    await test.step('it is all there after a restart', async () => {
      await server.restart();
      const again = await open(undefined, server.url);
      await signInAs(again, 'Jan Novák');
      await expect(text(again, 'Is your spot free, @Ola Berg')).toBeVisible();
      await again.goto(`${server.url}/parking/mine`);
      await expect(button(again, /B-12 · Borrowed from Ola Berg/)).toBeVisible();
    });
  } finally {
    await cameraBrowser?.close();
    await server.close();
    provider.close();
  }
});

test('a denied camera falls back to typing; waiting can be cancelled; a rejection is told', async ({
  open,
  estate,
}) => {
  const ola = await estate.apply('Ola');
  const page = await open(ola);
  await tap(page, 'Cancel request');
  await agree(page, 'Cancel request');
  await tap(page, /Scan the QR code/);
  await expect(text(page, 'The camera is not available. Type the code instead.')).toBeVisible();

  const enter = async (code) => {
    await field(page, 'Join code').fill(code);
    await tap(page, 'Continue');
  };
  await enter('AAAA-AAAA');
  await expect(text(page, 'Code not recognised')).toBeVisible();
  await enter(` ${estate.joinCode.toLowerCase()} `);
  await askToJoin(page, 'Alder House', '4');
  await estate.admin.post('/admin/memberships/reject', { ids: [ola.membershipId] });
  await expect(text(page, /declined your request/)).toBeVisible();
  await enter(estate.joinCode);
  await expect(text(page, 'Code not recognised')).toBeVisible();
});

test('a revoked token leads to Sign in, and a resident cannot open the admin console', async ({
  open,
  estate,
}) => {
  const ola = await estate.add('Ola');
  const page = await open(ola, '/admin/joins');
  await expect(text(page, 'No posts yet — write the first one')).toBeVisible();
  await ola.delete('/auth/session');
  await expect(text(page, /This is a demo/)).toBeVisible();
});
