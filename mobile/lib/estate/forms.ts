import { buildingNames, splitNames, structureApi } from '@estate/contract';
import { typedList } from '@/lib/utils/typed-list';

export const newBuildingsSchema = structureApi.addBuildings.input.extend({
  names: typedList(splitNames, buildingNames),
});
