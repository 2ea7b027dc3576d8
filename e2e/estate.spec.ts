import { agree, button, choose, expect, field, tap, test, text } from './support/app';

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
  await expect(text(page, 'Use at most 60 characters')).toBeVisible();
  await field(page, 'Building names').fill(' Elm  House \r\n\r\nalder house\tFir House\n');
  await choose(page, 'Riverside');
  await tap(page, 'Save');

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
