import { z } from 'zod';

import type { MenuDish } from '@api/endpoints/menu';
import type { Schemas } from '@api/types';
import { integerField, moneyField, optionalText, requiredText } from '@components/form';
import { formatMoneyInput, MAX_PRICE_MXN } from '@utils/money';

import { buildGroupValues, choiceGroupsField, type ChoiceGroupValues } from './choiceGroups';

export const MAX_PHOTO_COUNT = 5;
export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_PORTION_COUNT = 500;
const DEFAULT_PORTION_COUNT = 10;

export const ALLERGENS = [
  'gluten',
  'dairy',
  'egg',
  'peanuts',
  'nuts',
  'soy',
  'sesame',
  'fish',
  'shellfish',
] as const satisfies Schemas['Allergen'][];

export interface DishFormValues {
  photoUrls: string[];
  title: string;
  description: string;
  priceMxn: string;
  /** An intent rather than a state, so that saving a stale form cannot undo a sale. */
  availabilityChange: 'none' | 'publish' | 'withdraw';
  portionsLeft: string;
  choiceGroups: ChoiceGroupValues[];
  allergens: Schemas['Allergen'][];
  isVegetarian: boolean;
  spiceLevel: number;
}

export const portionsField = integerField({ min: 1, max: MAX_PORTION_COUNT });

const contentSchema = z.object({
  photoUrls: z.array(z.string()),
  title: requiredText(MAX_TITLE_LENGTH),
  description: optionalText(MAX_DESCRIPTION_LENGTH).transform(text => text ?? ''),
  priceMxn: moneyField({ min: 0.01, max: MAX_PRICE_MXN }),
  choiceGroups: choiceGroupsField,
  allergens: z.array(z.enum(ALLERGENS)),
  isVegetarian: z.boolean(),
  spiceLevel: z.number(),
});

const availabilitySchema = z
  .discriminatedUnion('availabilityChange', [
    z.object({ availabilityChange: z.literal('publish'), portionsLeft: portionsField }),
    z.object({ availabilityChange: z.enum(['none', 'withdraw']), portionsLeft: z.string() }),
  ])
  .transform(values => {
    if (values.availabilityChange === 'publish') return { portionsLeft: values.portionsLeft };
    return { portionsLeft: values.availabilityChange === 'withdraw' ? 0 : null };
  });

export const dishSchema: z.ZodType<Schemas['DishCreate'], DishFormValues> =
  contentSchema.and(availabilitySchema);

/** `initialPortionCount` is 0 for a dish that was never published. */
export function getSuggestedPortions(dish: MenuDish | undefined): string {
  return String(dish?.initialPortionCount || DEFAULT_PORTION_COUNT);
}

export function buildDishValues(dish: MenuDish | undefined): DishFormValues {
  return {
    photoUrls: dish?.photoUrls ?? [],
    title: dish?.title ?? '',
    description: dish?.description ?? '',
    priceMxn: formatMoneyInput(dish?.priceMxn),
    availabilityChange: dish ? 'none' : 'publish',
    portionsLeft: getSuggestedPortions(dish),
    choiceGroups: dish?.choiceGroups.map(buildGroupValues) ?? [],
    allergens: dish?.allergens ?? [],
    isVegetarian: dish?.isVegetarian ?? false,
    spiceLevel: dish?.spiceLevel ?? 0,
  };
}
