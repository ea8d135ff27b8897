import { addMinutes } from 'date-fns/addMinutes';
import { z } from 'zod';

import type { SavedAddress } from '@api/endpoints/addresses';
import type { Craving } from '@api/endpoints/cravings';
import { i18n } from '@app/i18n';
import { getServerTime } from '@app/store/clockStore';
import type { Area } from '@app/store/locationStore';
import { optionalMoneyField, requiredText } from '@components/form';
import { addressDetailsField, pinField } from '@features/addresses/addressFields';
import { formatMoneyInput } from '@utils/money';
import { countCharacters } from '@utils/text';

import { futureTimeField, PRICE_RANGE } from './fields';

const MIN_TEXT_LENGTH = 10;
export const MAX_TEXT_LENGTH = 280;
const DEFAULT_OFFSET_MINUTES = 120;
export const WANTED_BY_OFFSET_MINUTES = [60, DEFAULT_OFFSET_MINUTES, 240];

export const cravingSchema = z
  .object({
    text: requiredText(MAX_TEXT_LENGTH).refine(text => countCharacters(text) >= MIN_TEXT_LENGTH, {
      error: () => i18n.t('cravings:errors.textTooShort', { min: MIN_TEXT_LENGTH }),
    }),
    photoUrl: z.string().nullable(),
    budgetMxn: optionalMoneyField(PRICE_RANGE),
    wantedBy: futureTimeField,
    fulfilment: z.enum(['delivery', 'pickup']),
    pin: pinField
      .nullable()
      .refine(pin => pin !== null, { error: () => i18n.t('cravings:errors.pinRequired') }),
    addressDetails: addressDetailsField,
  })
  .transform(({ pin, addressDetails, ...fields }) => ({
    ...fields,
    ...pin,
    addressDetails: fields.fulfilment === 'delivery' ? addressDetails : null,
  }));

export type CravingFormValues = z.input<typeof cravingSchema>;

interface CravingPrefill {
  area: Area;
  address?: SavedAddress;
  repostedCraving?: Craving;
  text?: string;
}

export function buildCravingValues({
  area,
  address,
  repostedCraving,
  text = '',
}: CravingPrefill): CravingFormValues {
  // A postal code can be kilometres off, so the user must place the pin.
  const location = repostedCraving ?? address ?? (area.source === 'postalCode' ? undefined : area);
  const { lat = null, lng = null } = location ?? {};

  return {
    text: repostedCraving?.text ?? text,
    photoUrl: repostedCraving?.photoUrl ?? null,
    budgetMxn: formatMoneyInput(repostedCraving?.budgetMxn),
    wantedBy: addMinutes(getServerTime(), DEFAULT_OFFSET_MINUTES),
    fulfilment: repostedCraving?.fulfilment ?? 'delivery',
    pin: lat === null || lng === null ? null : { lat, lng },
    addressDetails: (repostedCraving ?? address)?.addressDetails ?? '',
  };
}
