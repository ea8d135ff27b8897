import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { setArea } from '@app/store/locationStore';
import { usePlatform } from '@platform/PlatformContext';

/** Asks for the device's position and makes it the area. */
export function useLocateDevice() {
  const { t } = useTranslation('location');
  const { location } = usePlatform();
  const mutation = useMutation({
    mutationFn: () => location.getCurrentPosition(),
    onSuccess: result => {
      if (result.status === 'success') {
        setArea({ ...result.coordinates, source: 'device', name: null });
      }
    },
  });
  const failure = mutation.data?.status === 'success' ? undefined : mutation.data?.status;

  return { ...mutation, failure, failureMessage: failure && t(`failures.${failure}`) };
}
