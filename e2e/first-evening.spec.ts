// What the README promises a board: an empty folder and a mail server are all that it takes.
import { createRequire } from 'node:module';
import { readFile } from 'node:fs/promises';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { startMailServer } from '../server/test/support/mail-server';
import { foundEstate } from '../server/test/support/residents';
import { agree, button, cards, choose, expect, field, openTab, serve, tap, test, text } from './support/app';

async function readQrCode(picture) {
  const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  prepareZXingModule({ overrides: { wasmBinary: await readFile(wasm) } });
  return (await readBarcodes(picture))[0].text;
}

async function codeMailedTo(box, email) {
  await expect.poll(() => box.to(email).length).toBeGreaterThan(0);
  return /^\d{6}/.exec(box.to(email).at(-1).subject)[0];
}

async function askForCode(page, email) {
  await field(page, 'E-mail address').fill(email);
  await tap(page, 'Send me a code');
  await expect(field(page, 'Code')).toBeVisible();
}

async function typeCode(page, code, action = 'Sign in with the code') {
  await field(page, 'Code').fill(code);
  await tap(page, action);
}

test('from an empty folder to an estate, a neighbour who came by the poster, and a lent spot', async ({
  open,
}) => {
  test.setTimeout(240_000);
  const box = await startMailServer();
  const server = await serve([], box.env);
  try {
    const marta = await open(undefined, server.url);
    await test.step('the chair signs in by mail, and creates the estate', async () => {
      await askForCode(marta, ' Marta@Example.org');
      const code = await codeMailedTo(box, 'marta@example.org');
      await typeCode(marta, code === '000000' ? '111111' : '000000');
      await expect(text(marta, /^That code is wrong/)).toBeVisible();
      await typeCode(marta, `${code.slice(0, 3)} ${code.slice(3)}`);

      await tap(marta, /Create an estate/);
      await field(marta, 'Estate name').fill('Linden <b>Court</b>');
      await field(marta, 'Position').fill('52.2297, 21.0122');
      await tap(marta, 'Continue');
      await field(marta, 'Buildings').fill('Alder House\nBirch House');
      await choose(marta, 'Birch House');
      await field(marta, 'Your name').fill('Marta Lis');
      await field(marta, 'Unit').fill('1');
      await field(marta, 'Setup code').fill(/setup code (\S+)/.exec(server.output())[1]);
      await tap(marta, 'Create estate');
    });

    const link = await test.step('she prints the poster, on one A4 page', async () => {
      await tap(marta, /^Invite your neighbours/);
      const joinCode = await marta.getByTestId('join-code').textContent();
      // The real dialog would wait for someone to close it.
      await marta.evaluate(() => (window.print = () => (window.isPrinting = true)));
      await tap(marta, 'Print a poster');
      await marta.waitForFunction(() => window.isPrinting);
      await marta.emulateMedia({ media: 'print' });
      const poster = marta.locator('.poster');
      await expect(poster.getByRole('heading')).toHaveText('Linden <b>Court</b>');
      await expect(poster).toContainText(joinCode);
      await expect(poster.getByRole('listitem')).toHaveCount(3);
      const pdf = (await marta.pdf({ preferCSSPageSize: true })).toString('latin1');
      expect(pdf.match(/\/MediaBox \[0 0 59[45]\S* 84[12]/g)).toHaveLength(1);
      const picture = await poster.locator('svg').screenshot();
      await marta.emulateMedia({ media: 'screen' });
      await tap(marta, 'Back');
      return readQrCode(picture);
    });

    const jan = await open(undefined, link);
    await test.step('a neighbour joins, although his phone reloads the page while he reads the mail', async () => {
      await expect(text(jan, 'Join Linden <b>Court</b>')).toBeVisible();
      await askForCode(jan, 'jan@example.org');
      await jan.reload();
      await typeCode(jan, await codeMailedTo(box, 'jan@example.org'));
      await field(jan, 'Your name').fill('Jan Novák');
      await choose(jan, 'Alder House');
      await field(jan, 'Unit').fill('3');
      await tap(jan, 'Ask to join');
      await expect(text(jan, 'Waiting for approval')).toBeVisible();

      await expect(text(marta, 'A neighbour has asked to join')).toBeVisible();
      await marta.goto(`${server.url}/admin/joins`);
      await tap(marta, 'Approve Jan Novák');
      await expect(button(jan, 'New post')).toBeVisible();
      await expect(text(jan, 'Get your estate going')).toBeHidden();
    });

    await test.step('she offers her spot, and he borrows it', async () => {
      await marta.goto(server.url);
      await tap(marta, /^Offer a spot/);
      await field(marta, 'Spot label').fill('B-12');
      await tap(marta, 'Publish offer');
      await openTab(jan, 'Services');
      await tap(jan, /^Parking/);
      await cards(jan, 'offer').click();
      await tap(jan, 'Ask for this spot');
      await tap(jan, 'Send request');
      await tap(marta, 'Accept');
      await expect(button(jan, 'Open the loan')).toBeVisible();
    });

    await test.step('her list of first steps can be put away', async () => {
      await marta.goto(server.url);
      await expect(text(marta, 'A spot has been offered')).toBeVisible();
      await tap(marta, 'Hide these steps');
      await expect(text(marta, 'Get your estate going')).toBeHidden();
    });
  } finally {
    await server.close();
    await box.close();
  }
});

test('an applicant is offered mail, and changes and removes the address once she is in', async ({ open }) => {
  const box = await startMailServer();
  const server = await serve(['--demo'], { ...box.env, EMAIL_SIGN_IN: 'off' });
  try {
    const estate = await foundEstate(server.url);
    const ola = await estate.apply('Ola');
    const page = await open(ola);
    await askForCode(page, 'ola@example.org');
    await typeCode(page, await codeMailedTo(box, 'ola@example.org'), 'Confirm address');
    await expect(text(page, 'Get a mail when you are let in')).toBeHidden();

    await estate.admin.post('/admin/memberships/approve', { ids: [ola.membershipId] });
    await openTab(page, 'Profile');
    await tap(page, 'E-mail address');
    await field(page, 'New address').fill('berg@example.org');
    await tap(page, 'Send me a code');
    await typeCode(page, await codeMailedTo(box, 'berg@example.org'), 'Confirm address');
    await expect(text(page, 'berg@example.org')).toBeVisible();
    await expect(field(page, 'New address')).toHaveValue('');
    await tap(page, 'Remove address');
    await agree(page, 'Remove address');
    await expect(field(page, 'E-mail address')).toBeVisible();
    expect((await ola.get('/me/email')).email).toBeNull();
  } finally {
    await server.close();
    await box.close();
  }
});
