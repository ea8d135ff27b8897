import type { Coordinates } from '@platform/types';

import { apiClient } from '../client';
import type { Schemas } from '../types';

export async function fetchPostalCode(postalCode: string): Promise<Schemas['PostalCodeArea']> {
  return (
    await apiClient.get<Schemas['PostalCodeArea']>(
      `/postal-codes/${encodeURIComponent(postalCode)}`,
    )
  ).data;
}

export async function fetchNearestPostalCode({
  lat,
  lng,
}: Coordinates): Promise<Schemas['PostalCodeArea']> {
  const params = { lat, lng };
  return (await apiClient.get<Schemas['PostalCodeArea']>('/postal-codes/nearest', { params })).data;
}
