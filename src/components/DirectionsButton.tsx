import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@platform/types';
import { buildDirectionsUrl } from '@utils/urls';

import { Button, type ButtonProps } from './ui';
import { useOpenUrl } from './useOpenUrl';

type DirectionsButtonProps = Pick<ButtonProps, 'variant' | 'size' | 'style'> & {
  destination: Coordinates;
};

export function DirectionsButton({ destination, ...buttonProps }: DirectionsButtonProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <Button
      label={t('actions.directions')}
      icon={Navigation}
      variant="secondary"
      size="medium"
      onPress={() => openUrl(buildDirectionsUrl(destination))}
      {...buttonProps}
    />
  );
}
