import { membershipApi, parsePosition, splitNames } from '@estate/contract';
import { z } from 'zod';
import { failField } from './form-schemas';

type CreateEstate = typeof membershipApi.createEstate.input;

export type EstateValues = Record<
  | 'name'
  | 'timeZone'
  | 'currency'
  | 'position'
  | 'setupCode'
  | 'buildings'
  | 'ownBuilding'
  | 'displayName'
  | 'unit',
  string
>;

const { name, timeZone, currency } = membershipApi.createEstate.input.shape;

/** Checked apart from the rest, so that the first step can be judged before the second is filled in. */
const aboutEstate = z.looseObject({
  name,
  timeZone,
  currency,
  position: z
    .string()
    .transform((typed, ctx) => parsePosition(typed) ?? failField(ctx, [], { problem: 'bad_position' })),
});

export const estateFormSchema = z
  .custom<EstateValues>()
  .transform((values): z.input<typeof aboutEstate> => values)
  .pipe(aboutEstate)
  .transform(({ position, ...values }): z.input<CreateEstate> => {
    const { ownBuilding, ...typed } = values as Omit<EstateValues, 'position'>;
    // The server puts the founder in the first building.
    const names = splitNames(typed.buildings);
    return {
      ...typed,
      ...position,
      buildings: names.includes(ownBuilding) ? [ownBuilding, ...names] : names,
    };
  })
  .pipe(membershipApi.createEstate.input);
