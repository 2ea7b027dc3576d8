import { membershipApi } from '@estate/contract';
import { sampleResidents } from '../features/accounts/sample-residents';
import { SAMPLE_ZONE, type Actor, type Stage } from './stage';

const sample = (displayName: string): { idToken: string; displayName: string } => ({
  idToken: `sample ${displayName}`,
  displayName,
});

const NEIGHBOURS = {
  anna: { ...sampleResidents.lender, building: 0, unit: '14', daysAgo: 70 },
  jiri: { ...sampleResidents.borrower, building: 1, unit: '3', daysAgo: 66 },
  ola: { ...sample('Ola Berg'), building: 0, unit: '21', daysAgo: 60 },
  soren: { ...sample('Søren Holm'), building: 2, unit: '8', daysAgo: 55 },
  lucja: { ...sample('Łucja Bąk'), building: 1, unit: '17', daysAgo: 48 },
  tomas: { ...sample('Tomás Reyes'), building: 2, unit: '11', daysAgo: 40 },
  annaNowak: { ...sample('Anna Nowak'), building: 2, unit: '2', daysAgo: 33 },
  priya: { ...sample('Priya Nair'), building: 0, unit: '6', daysAgo: 4 },
  felix: { ...sample('Felix Wagner'), building: 1, unit: '9', daysAgo: 1 },
};

export type Cast = Record<keyof typeof NEIGHBOURS | 'marta', Actor>;

export async function foundSampleEstate(stage: Stage): Promise<{ estateId: string; cast: Cast }> {
  stage.rewind({ days: 75 });
  const marta = await stage.signIn(sampleResidents.admin);
  const { id: estateId, joinCode: code } = await marta.call(membershipApi.createEstate, {
    name: 'Linden Court (sample)',
    timeZone: SAMPLE_ZONE,
    currency: 'EUR',
    lat: 52.1934,
    lng: 21.0346,
    buildings: ['Alder House', 'Birch House', 'Cedar House'],
    displayName: marta.displayName,
    unit: '1',
  });
  const { buildings } = await marta.call(membershipApi.lookUpCode, { code });

  async function askToJoin(
    person: (typeof NEIGHBOURS)['ola'],
  ): Promise<{ actor: Actor; membershipId: string }> {
    const { displayName, unit, building, daysAgo } = person;
    stage.rewind({ days: daysAgo });
    const actor = await stage.signIn(person);
    const { id } = await actor.call(membershipApi.join, {
      code,
      displayName,
      unit,
      buildingId: buildings[building]?.id ?? '',
    });
    return { actor, membershipId: id };
  }

  const cast: Record<string, Actor> = { marta };
  for (const [name, person] of Object.entries(NEIGHBOURS)) {
    const { actor, membershipId } = await askToJoin(person);
    await marta.call(membershipApi.approve, { ids: [membershipId] });
    cast[name] = actor;
  }
  await askToJoin({ ...sample('Erik Berg'), building: 0, unit: '21', daysAgo: 0.2 });
  return { estateId, cast: cast as Cast };
}
