import { z } from 'zod';
import { endpoint, type Refusals } from '../endpoint';
import { clientId, id, line, pageOf, paragraph } from '../fields';
import { limits } from '../limits';
import { buildingNames, positionFields } from './memberships';
import { version } from './writes';

export const structureRefusals = {
  phase_name_taken: [409, 'Another phase has this name'],
  phase_has_buildings: [409, 'This phase still has buildings. Move or remove them first'],
  too_many_phases: [409, `An estate can have at most ${limits.phases} phases`],
  building_name_taken: [409, 'Another building has this name'],
  building_in_other_phase: [
    409,
    'One of these names belongs to a building of another phase. Give each building its own name',
  ],
  building_has_residents: [409, 'Members live in this building. It can be removed once they have all left'],
  building_has_requests: [409, 'Someone is asking to join in this building. Answer the request first'],
  too_many_buildings: [409, `An estate can have at most ${limits.buildings} buildings`],
} as const satisfies Refusals;

const phaseSchema = z.object({ id, name: z.string(), description: z.string(), version });
export type Phase = z.output<typeof phaseSchema>;

const buildingSchema = z.object({ id, name: z.string(), phaseId: id.nullable(), version });
export type Building = z.output<typeof buildingSchema>;

const overviewSchema = z.object({
  id,
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  phases: z.array(phaseSchema),
  buildings: z.array(buildingSchema),
  contacts: z.string(),
  /** Of the name, address, position and contacts together. */
  version,
});
export type EstateOverview = z.output<typeof overviewSchema>;

export const estateDetails = z.object({
  name: line(1, limits.estateName),
  address: line(0, limits.estateAddress),
  ...positionFields,
  contacts: paragraph(0, limits.contacts),
});

export const phaseFields = z.object({
  name: line(1, limits.phaseName),
  description: paragraph(0, limits.phaseDescription),
});
const phaseInput = phaseFields.extend({ description: phaseFields.shape.description.default('') });

export const buildingFields = z.object({ name: line(1, limits.buildingName), phaseId: id.nullable() });

export const structureApi = {
  overview: endpoint('GET /estate', 'member', {
    summary: "The estate's phases and buildings in the order of adding, and the administration's contacts",
    output: overviewSchema,
  }),
  editEstate: endpoint('PATCH /admin/estate', 'admin', {
    summary: "Correct the estate's name, address, position or contacts",
    input: estateDetails.extend({ version }).partial(),
    output: overviewSchema,
  }),
  addPhase: endpoint('POST /admin/phases', 'admin', {
    summary: 'Add a phase',
    input: phaseInput.extend({ clientId: clientId.optional() }),
    output: phaseSchema,
  }),
  editPhase: endpoint('PUT /admin/phases/:id', 'admin', {
    summary: "Replace a phase's name and description",
    input: phaseInput.extend({ version: version.optional() }),
    output: phaseSchema,
    example: { name: 'Phase I' },
  }),
  patchPhase: endpoint('PATCH /admin/phases/:id', 'admin', {
    summary: "Change a phase's name or description",
    input: phaseFields.extend({ version }).partial(),
    output: phaseSchema,
  }),
  removePhase: endpoint('DELETE /admin/phases/:id', 'admin', {
    summary: 'Remove a phase that has no buildings',
  }),
  addBuildings: endpoint('POST /admin/buildings', 'admin', {
    summary:
      'Add buildings, and get all of those named. One that exists with no phase is put in the given one',
    input: z.object({
      names: buildingNames,
      phaseId: id.nullable().default(null),
      clientId: clientId.optional(),
    }),
    output: pageOf(buildingSchema),
  }),
  editBuilding: endpoint('PUT /admin/buildings/:id', 'admin', {
    summary: "Replace a building's name and phase",
    input: buildingFields.extend({ version: version.optional() }),
    output: buildingSchema,
    example: { name: 'Alder House', phaseId: null },
  }),
  patchBuilding: endpoint('PATCH /admin/buildings/:id', 'admin', {
    summary: "Change a building's name or phase",
    input: buildingFields.extend({ version }).partial(),
    output: buildingSchema,
  }),
  removeBuilding: endpoint('DELETE /admin/buildings/:id', 'admin', {
    summary: 'Remove a building in which no one lives or asks to join',
  }),
  setContacts: endpoint('PUT /admin/contacts', 'admin', {
    summary: "Replace the administration's contacts",
    input: z.object({ contacts: estateDetails.shape.contacts, version: version.optional() }),
  }),
};
