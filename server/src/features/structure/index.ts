import { structureApi } from '@estate/contract';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { addBuildings, editBuilding, removeBuilding } from './buildings';
import { editEstate, setContacts } from './details';
import { describeStructure } from './overview';
import { addPhase, editPhase, removePhase } from './phases';

export const structure: Feature = {
  routes: [
    route(structureApi.overview, describeStructure),
    route(structureApi.editEstate, editEstate),
    route(structureApi.addPhase, addPhase),
    route(structureApi.editPhase, editPhase),
    route(structureApi.patchPhase, editPhase),
    route(structureApi.removePhase, (ctx, { id }) => removePhase(ctx, id)),
    route(structureApi.addBuildings, addBuildings),
    route(structureApi.editBuilding, editBuilding),
    route(structureApi.patchBuilding, editBuilding),
    route(structureApi.removeBuilding, (ctx, { id }) => removeBuilding(ctx, id)),
    route(structureApi.setContacts, setContacts),
  ],
};
