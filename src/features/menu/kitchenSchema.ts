import { z } from 'zod';

import type { OwnKitchen } from '@api/endpoints/menu';
import type { Schemas } from '@api/types';
import { i18n } from '@app/i18n';
import { moneyField, optionalText, requiredText } from '@components/form';
import { addressDetailsField, pinField } from '@features/addresses/addressFields';
import type { Coordinates } from '@platform/types';
import { formatMoneyInput, MAX_PRICE_MXN } from '@utils/money';

export const MAX_NAME_LENGTH = 60;
export const MAX_BIO_LENGTH = 300;
export const DELIVERY_RADIUS_KM = { min: 0.5, max: 3, step: 0.5 };

export interface KitchenFormValues {
  name: string;
  bio: string;
  pin: Coordinates;
  isPinConfirmed: boolean;
  addressDetails: string;
  offersDelivery: boolean;
  defaultDeliveryMxn: string;
  deliveryRadiusKm: number;
  hasServingHours: boolean;
  opensAt: string;
  closesAt: string;
}

const profileSchema = z.object({
  name: requiredText(MAX_NAME_LENGTH),
  bio: optionalText(MAX_BIO_LENGTH),
  pin: pinField,
  isPinConfirmed: z
    .boolean()
    .refine(Boolean, { error: () => i18n.t('menu:kitchen.pinUnconfirmed') }),
  addressDetails: addressDetailsField,
  deliveryRadiusKm: z.number(),
});

// The cost is hidden without delivery, so it must not block the form then.
const deliverySchema = z.discriminatedUnion('offersDelivery', [
  z.object({
    offersDelivery: z.literal(true),
    defaultDeliveryMxn: moneyField({ max: MAX_PRICE_MXN }),
  }),
  z.object({
    offersDelivery: z.literal(false),
    defaultDeliveryMxn: z.string().transform(() => undefined),
  }),
]);

const hoursSchema = z
  .object({ hasServingHours: z.boolean(), opensAt: z.string(), closesAt: z.string() })
  .refine(({ hasServingHours, opensAt, closesAt }) => !hasServingHours || opensAt < closesAt, {
    path: ['closesAt'],
    error: () => i18n.t('menu:kitchen.hoursInvalid'),
  });

export const kitchenSchema: z.ZodType<Schemas['KitchenInput'], KitchenFormValues> = profileSchema
  .and(deliverySchema)
  .and(hoursSchema)
  .transform(values => ({
    name: values.name,
    bio: values.bio ?? '',
    ...values.pin,
    addressDetails: values.addressDetails,
    offersDelivery: values.offersDelivery,
    defaultDeliveryMxn: values.defaultDeliveryMxn,
    deliveryRadiusKm: values.deliveryRadiusKm,
    opensAt: values.hasServingHours ? values.opensAt : null,
    closesAt: values.hasServingHours ? values.closesAt : null,
  }));

export function buildKitchenValues(
  kitchen: OwnKitchen | undefined,
  suggestedPin: Coordinates,
): KitchenFormValues {
  const { lat, lng } = kitchen ?? suggestedPin;
  return {
    name: kitchen?.name ?? '',
    bio: kitchen?.bio ?? '',
    pin: { lat, lng },
    isPinConfirmed: kitchen !== undefined,
    addressDetails: kitchen?.addressDetails ?? '',
    offersDelivery: kitchen?.offersDelivery ?? false,
    defaultDeliveryMxn: formatMoneyInput(kitchen?.defaultDeliveryMxn),
    deliveryRadiusKm: kitchen?.deliveryRadiusKm ?? 1,
    hasServingHours: Boolean(kitchen?.opensAt),
    opensAt: kitchen?.opensAt ?? '13:00',
    closesAt: kitchen?.closesAt ?? '17:00',
  };
}
