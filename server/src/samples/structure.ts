import { structureApi } from '@estate/contract';
import type { Cast } from './residents';
import type { Stage } from './stage';

const CONTACTS = `Estate office, Alder House, ground floor
Monday to Thursday, 09:00–15:00
office@linden-court.example

Leaks, lifts and the garage gate, day and night
+48 22 000 00 00`;

export async function sampleStructure(stage: Stage, { marta }: Cast): Promise<void> {
  stage.rewind({ days: 74 });
  const first = await marta.call(structureApi.addPhase, {
    name: 'Phase I',
    description: 'The two houses on Linden Street, with the garage beneath them.',
  });
  const second = await marta.call(structureApi.addPhase, {
    name: 'Phase II',
    description: 'The garden side, with the courtyard and the playground.',
  });
  const { buildings } = await marta.call(structureApi.overview, {});
  for (const [at, building] of buildings.entries())
    await marta.call(structureApi.editBuilding, { ...building, phaseId: (at < 2 ? first : second).id });
  await marta.call(structureApi.editEstate, { address: 'Linden Street 12, Warsaw' });
  await marta.call(structureApi.setContacts, { contacts: CONTACTS });
}
