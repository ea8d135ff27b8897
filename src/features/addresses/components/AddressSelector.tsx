import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import type { SavedAddress } from '@api/endpoints/addresses';
import { Chip, ChipGroup } from '@components/ui';
import type { Coordinates } from '@platform/types';

import { isSamePin } from '../addressFields';
import { useSavedAddresses } from '../hooks/useSavedAddresses';

interface AddressSelectorProps {
  pin: Coordinates;
  onSelect: (address: SavedAddress) => void;
}

export function AddressSelector({ pin, onSelect }: AddressSelectorProps) {
  const { t } = useTranslation('addresses');
  const { data: addresses = [] } = useSavedAddresses();

  if (addresses.length === 0) {
    return null;
  }
  return (
    <ChipGroup label={t('selectorLabel')}>
      {addresses.map(address => (
        <Chip
          key={address.id}
          icon={MapPin}
          label={address.label}
          selected={isSamePin(address, pin)}
          onPress={() => onSelect(address)}
        />
      ))}
    </ChipGroup>
  );
}
