import { agree, button, cards, choose, expect, field, tap, test, text } from './support/app';

test('an admin describes the estate, and a resident sees it live', async ({ estate, open }) => {
  const resident = await open(await estate.add('Ola'), '/estate');
  await expect(text(resident, 'The admins have not added any contacts yet.')).toBeVisible();
  const page = await open(estate.admin, '/admin/structure');

  await tap(page, 'Add a phase');
  await field(page, 'Name').fill('Riverside');
  await field(page, 'Description (optional)').fill('Built in 2019');
  await tap(page, 'Save');

  await tap(page, 'Add buildings');
  await field(page, 'Building names').fill(`Elm House\n${'x'.repeat(61)}`);
  await tap(page, 'Save');
  await expect(text(page, /^Line 2, “x+…”: Use at most 60 characters$/)).toBeVisible();
  await field(page, 'Building names').fill(' Elm  House \r\n\r\nalder house\tFir House\n');
  await choose(page, 'Riverside');
  await tap(page, 'Save');

  await tap(page, 'Edit name, address and position');
  await field(page, 'Street address (optional)').fill('Linden Street 12');
  await tap(page, 'Save');
  await expect(text(resident, 'Linden Street 12')).toBeVisible();

  await tap(page, 'Add contacts');
  await field(page, 'Contacts').fill('Office: 555 0100');
  await tap(page, 'Save');
  await expect(button(page, 'Edit contacts')).toBeVisible();

  await expect(text(resident, /Built in|House|Office/)).toHaveText([
    'Built in 2019',
    'Alder House',
    'Birch House',
    'Elm House',
    'Fir House',
    'Office: 555 0100',
  ]);
  await tap(resident, /^Votes/);
  await expect(text(resident, 'No votes yet')).toBeVisible();
});

test('removing what is in use says what stands in the way', async ({ estate, open }) => {
  const phase = await estate.admin.post('/admin/phases', { name: 'Riverside' });
  await estate.admin.post('/admin/buildings', { names: ['Elm House'], phaseId: phase.id });
  const page = await open(estate.admin, '/admin/structure');
  const remove = async (row, kind) => {
    await tap(page, row);
    await tap(page, `Remove this ${kind}`);
    await agree(page, 'Remove');
  };

  await remove('Alder House', 'building');
  await expect(text(page, /^Members live in this building/)).toBeVisible();
  await tap(page, 'Back');
  await remove('Riverside', 'phase');
  await expect(text(page, /^This phase still has buildings/)).toBeVisible();
  await tap(page, 'Back');

  await tap(page, /^Elm House/);
  await choose(page, 'No phase');
  await tap(page, 'Save');
  await remove('Riverside', 'phase');
  await remove('Elm House', 'building');
  await expect(button(page, /House|Riverside/)).toHaveText(['Alder House', 'Birch House']);
});

test('buildings pasted in one line are previewed, and split on request', async ({ estate, open }) => {
  const page = await open(estate.admin, '/admin/building');
  await field(page, 'Building names').fill('Block C, Block D; "Block E, rear"');
  await expect(cards(page, 'buildings-preview')).toContainText('1 building');
  await tap(page, 'Split into 3 buildings');
  await expect(cards(page, 'buildings-preview')).toHaveText(
    /^3 buildings•.Block C\s•.Block D\s•.Block E, rear$/,
  );
  await tap(page, 'Save');
  await expect(button(page, /^Block/)).toHaveText(['Block C', 'Block D', 'Block E, rear']);
});

test('a phase that is removed leaves a draft of buildings, and is pointed out in an open form', async ({
  estate,
  open,
}) => {
  const [north, south] = [
    await estate.admin.post('/admin/phases', { name: 'North' }),
    await estate.admin.post('/admin/phases', { name: 'South' }),
  ];
  const page = await open(estate.admin, '/admin/structure');
  await tap(page, 'Add buildings');
  await field(page, 'Building names').fill('Elm House');
  await choose(page, 'North');
  await estate.admin.delete(`/admin/phases/${north.id}`);
  await expect(text(page, 'That phase has been removed. Choose again')).toBeVisible();

  await choose(page, 'South');
  await tap(page, 'Back');
  await estate.admin.delete(`/admin/phases/${south.id}`);
  await tap(page, 'Add buildings');
  await expect(field(page, 'Building names')).toHaveValue('Elm House');
  await tap(page, 'Save');
  await expect(button(page, 'Elm House')).toBeVisible();
});
