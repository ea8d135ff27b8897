import { useMutation } from '@tanstack/react-query';
import { z } from 'zod';

import { hasErrorStatus } from '@api/ApiError';
import { fetchPostalCode } from '@api/endpoints/postalCodes';
import { i18n } from '@app/i18n';
import type { Area } from '@app/store/locationStore';
import { useForm } from '@components/form';

const postalCodeSchema = z.object({
  postalCode: z
    .string()
    // People paste "C.P. 03100" and type "03 100".
    .transform(text => text.replace(/^\s*c\.?\s*p\.?:?|[\s,-]/gi, ''))
    .refine(digits => /^\d{5}$/.test(digits), {
      error: () => i18n.t('location:postalCode.invalid'),
    }),
});

export function usePostalCodeForm(onResolved: (area: Area) => void) {
  const lookup = useMutation({ mutationFn: (postalCode: string) => fetchPostalCode(postalCode) });
  const form = useForm({
    schema: postalCodeSchema,
    initialValues: { postalCode: '' },
    onSubmit: async ({ postalCode }) => {
      const { lat, lng, areaName } = await lookup.mutateAsync(postalCode);
      onResolved({ lat, lng, name: areaName, source: 'postalCode' });
    },
  });

  return { form, isUnknownCode: hasErrorStatus(lookup.error, 404) };
}

export type PostalCodeForm = ReturnType<typeof usePostalCodeForm>['form'];
