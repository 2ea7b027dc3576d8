import {
  buildingNames,
  buildingFields,
  estateDetails,
  line,
  membershipApi,
  readNames,
  splitNames,
} from '@estate/contract';
import { t } from 'i18next';
import { z } from 'zod';
import { typedPosition } from '@/lib/utils/form-schemas';
import { typedList } from '@/lib/utils/typed-list';

const typedBuildings = typedList(readNames, buildingNames);
const chosenBuilding = z.string().min(1, { error: () => t('join.chooseBuilding') });

export const newBuildingsSchema = buildingFields.pick({ phaseId: true }).extend({ names: typedBuildings });

export const contactsSchema = estateDetails.pick({ contacts: true });

export const detailsSchema = estateDetails
  .pick({ name: true, address: true })
  .extend({ position: typedPosition })
  .transform(({ position, ...fields }) => ({ ...fields, ...position }));

export const joinSchema = membershipApi.join.input.extend({ buildingId: chosenBuilding });

const estateFields = membershipApi.createEstate.input.omit({ lat: true, lng: true }).extend({
  // The server checks it, since an old phone may not know every zone in the server's list.
  timeZone: line(1, 60),
  position: typedPosition,
  buildings: typedBuildings,
  ownBuilding: chosenBuilding,
});

export type EstateValues = z.input<typeof estateFields>;

/** An only building needs no choosing, and a choice lapses when its name leaves the list. */
function ownBuildingIn({ buildings, ownBuilding }: EstateValues): string {
  const names = splitNames(buildings);
  return names.find((name) => names.length === 1 || name === ownBuilding) ?? '';
}

export const newEstateSchema = z
  .custom<EstateValues>()
  .transform((values) => ({ ...values, ownBuilding: ownBuildingIn(values) }))
  .pipe(estateFields)
  .transform(({ position, ...fields }) => ({ ...fields, ...position }));
