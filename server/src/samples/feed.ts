import { commentApi, postApi, reportApi, structureApi, type ReactionKind } from '@estate/contract';
import type { Cast } from './residents';
import { rich, type Actor, type Stage } from './stage';

const CAT = `<rect width="120" height="80" fill="#f4dfc8"/><rect y="62" width="120" height="18" fill="#c99f78"/>
  <rect x="12" y="8" width="30" height="36" rx="2" fill="#cfe6f5" stroke="#fff" stroke-width="2"/><path d="M27 8v36M12 26h30" stroke="#fff" stroke-width="1.5"/>
  <path d="M82 66q20 2 16-18" fill="none" stroke="#5b6070" stroke-width="5" stroke-linecap="round"/><ellipse cx="70" cy="54" rx="16" ry="16" fill="#6b7183"/>
  <ellipse cx="68" cy="57" rx="7" ry="12" fill="#f3f1ee"/><path d="M55 28l1-15 10 8h5l10-8 1 15z" fill="#6b7183"/><ellipse cx="68.5" cy="31" rx="14" ry="11.5" fill="#6b7183"/>
  <g fill="#d6e66b"><circle cx="63" cy="30" r="2.4"/><circle cx="74" cy="30" r="2.4"/></g><path d="M63 28.500v3M74 28.500v3" stroke="#222" stroke-width="1.2"/><path d="M66.5 34h4l-2 2.400z" fill="#f0a3a3"/>`;

function courtyard(sky: string, bloom: string): string {
  const windows = (left: number, top: number): string =>
    Array.from(
      { length: 12 },
      (_, at) =>
        `<rect x="${left + 4 + (at % 3) * 9}" y="${top + 5 + Math.floor(at / 3) * 9}" width="5" height="5" fill="#fff" opacity=".8"/>`,
    ).join('');
  const flowers = Array.from(
    { length: 14 },
    (_, at) => `<circle cx="${8 + at * 8}" cy="${69 + (at % 3) * 3}" r="1.8" fill="${bloom}"/>`,
  ).join('');
  return `<rect width="120" height="80" fill="${sky}"/><circle cx="60" cy="15" r="7" fill="#ffe9a8"/>
    <rect x="6" y="14" width="31" height="50" fill="#d98e73"/>${windows(6, 14)}<rect x="83" y="18" width="31" height="46" fill="#9f93d6"/>${windows(83, 18)}
    <rect y="62" width="120" height="18" fill="#7dba7a"/><rect x="58.5" y="46" width="3" height="19" fill="#7a5a40"/><circle cx="60" cy="40" r="13" fill="#4f9a62"/>${flowers}`;
}

async function react(id: string, kind: ReactionKind, ...people: Actor[]): Promise<void> {
  for (const person of people) await person.call(postApi.react, { id, kind });
}

export async function sampleFeed(stage: Stage, cast: Cast): Promise<void> {
  const { marta, anna, jiri, ola, soren, lucja, tomas, annaNowak, priya } = cast;

  stage.rewind({ days: 9 });
  const ladder = await tomas.call(postApi.create, {
    category: 'help',
    text: 'Could anyone lend me a tall ladder for an hour? The smoke alarm has started beeping. #tools',
  });
  await soren.call(commentApi.create, {
    id: ladder.id,
    text: 'Mine is in the Cedar House cellar. Knock any time after six.',
  });
  await tomas.call(postApi.resolve, { id: ladder.id });

  stage.rewind({ days: 8 });
  const tap = await jiri.call(postApi.create, {
    category: 'help',
    text: 'Our kitchen tap drips all night. Whom do you call for this?',
  });
  await ola.call(commentApi.create, {
    id: tap.id,
    text: 'Our plumber is Mr Zieliński on Mill Street. He came the same day.',
  });
  for (const person of [jiri, anna]) await person.call(postApi.save, { id: tap.id, saved: true });

  stage.rewind({ days: 6, hours: 3 });
  const advert = await annaNowak.call(postApi.create, {
    text: "My cousin's firm fits blinds, and has a discount this month: https://blinds.example/offer",
  });
  await soren.call(reportApi.create, {
    kind: 'post',
    itemId: advert.id,
    reason: 'This looks like an advert.',
  });

  stage.rewind({ days: 3, hours: 5 });
  const garden = await lucja.call(postApi.create, {
    category: 'event',
    startsAt: stage.time(3, '10:00'),
    endsAt: stage.time(3, '13:00'),
    place: 'The courtyard',
    ...rich`We are planting the courtyard beds. Bring gloves; ${soren} is bringing cinnamon buns. Children very welcome! #garden`,
    photoUrls: [
      await lucja.upload(courtyard('#cfe8f7', '#f6d04d')),
      await lucja.upload(courtyard('#fbd9c0', '#e8638c')),
    ],
  });
  await react(garden.id, 'love', anna, ola, marta, tomas);
  await react(garden.id, 'like', soren, priya);
  for (const person of [lucja, soren, priya, ola])
    await person.call(postApi.go, { id: garden.id, going: true });
  await anna.call(commentApi.create, { id: garden.id, text: 'I can bring two spades and a watering can.' });
  await priya.call(commentApi.create, { id: garden.id, text: 'I only moved in yesterday, but count me in.' });
  await tomas.call(commentApi.create, {
    id: garden.id,
    text: 'This is how they looked last June.',
    photoUrl: await tomas.upload(courtyard('#e3f1d8', '#b57be0')),
  });

  stage.rewind({ days: 2 });
  const { buildings } = await marta.call(structureApi.overview, {});
  const birchId = buildings.find(({ name }) => name === 'Birch House')?.id ?? '';
  const lift = await marta.call(postApi.create, {
    category: 'announcement',
    buildingIds: [birchId],
    text: '@Birch House the lift is working again. Thank you for your patience.',
    groupMentions: [{ group: birchId, start: 0, end: '@Birch House'.length }],
  });
  await marta.call(postApi.close, { id: lift.id, closed: true });

  stage.rewind({ days: 1, hours: 2 });
  const water = await marta.call(postApi.create, {
    category: 'announcement',
    important: true,
    endsAt: stage.time(4, '13:00'),
    text: 'No water on the estate on Thursday from 9:00 to 13:00, while the main valve is replaced. Please fill a kettle the night before. #maintenance',
  });
  await react(water.id, 'like', jiri, lucja, ola);

  stage.rewind({ hours: 6 });
  const cat = await ola.call(postApi.create, {
    category: 'lost_found',
    text: 'Our cat Pixel slipped out this morning. Grey with a white bib, shy but fond of ham. Please check your cellars and balconies. #pets',
    photoUrls: [await ola.upload(CAT)],
  });
  await react(cat.id, 'love', anna, lucja);
  await react(cat.id, 'wow', tomas);
  stage.rewind({ hours: 5 });
  const sighting = await tomas.call(commentApi.create, {
    id: cat.id,
    ...rich`I saw a grey cat by the bike shed. ${anna}, that is under your window, I think?`,
  });
  stage.rewind({ hours: 4.5 });
  await anna.call(commentApi.create, { id: cat.id, parentId: sighting.id, text: 'Going down to look now.' });

  stage.rewind({ hours: 0.7 });
  const thanks = await soren.call(
    postApi.create,
    rich`Thank you ${anna} for lending your spot to my sister! ${jiri}, this is the one I meant for your parents. #parking`,
  );
  await react(thanks.id, 'like', marta, ola, lucja);
}
