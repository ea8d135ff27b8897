import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { SavedAddress } from '@api/endpoints/addresses';
import type { PublicKitchen } from '@api/endpoints/kitchens';
import { useIsOffline } from '@api/useIsOffline';
import { useArea } from '@app/store/locationStore';
import { useForm } from '@components/form';
import { PinPicker } from '@components/PinPicker';
import { Button, Notice, Sheet, SwitchRow } from '@components/ui';
import {
  addressDetailsField,
  addressLabelField,
  isSamePin,
} from '@features/addresses/addressFields';
import { AddressDetailsField } from '@features/addresses/components/AddressDetailsField';
import { AddressLabelField } from '@features/addresses/components/AddressLabelField';
import { AddressSelector } from '@features/addresses/components/AddressSelector';
import { useSaveAddress, useSavedAddresses } from '@features/addresses/hooks/useSavedAddresses';
import { canDeliverTo, getDeliveryRadiusMeters } from '@features/kitchens/delivery';
import type { Coordinates } from '@platform/types';
import { formatDistance } from '@utils/distance';

import type { Destination } from '../orderDraft';

interface DestinationSheetProps {
  visible: boolean;
  kitchen: PublicKitchen;
  destination: Destination | null;
  onConfirm: (destination: Destination) => void;
  onClose: () => void;
}

export function DestinationSheet({
  visible,
  kitchen,
  destination,
  onConfirm,
  onClose,
}: DestinationSheetProps) {
  const { t } = useTranslation(['dishes', 'addresses']);
  const area = useArea();
  const isOffline = useIsOffline();
  const { data: addresses = [] } = useSavedAddresses();
  const { mutateAsync: saveAddress } = useSaveAddress();
  const [isSaveRequested, setIsSaveRequested] = useState(false);
  const [pin, setPin] = useState<Coordinates>(destination ?? area);
  const savedAddress = addresses.find(address => isSamePin(address, pin));
  const shouldSave = isSaveRequested && !savedAddress;
  const isInRange = canDeliverTo(kitchen, pin);
  const radiusMeters = getDeliveryRadiusMeters(kitchen);

  const form = useForm({
    schema: z.object({
      addressDetails: addressDetailsField,
      label: shouldSave ? addressLabelField : z.string(),
    }),
    initialValues: {
      addressDetails: (destination ?? savedAddress)?.addressDetails ?? '',
      label: addresses.length === 0 ? t('addresses:label.suggestion') : '',
    },
    onSubmit: async ({ addressDetails, label }) => {
      const location = { lat: pin.lat, lng: pin.lng, addressDetails };
      onConfirm(
        shouldSave
          ? await saveAddress({ ...location, label })
          : { ...location, label: savedAddress?.label ?? null },
      );
    },
  });

  function selectAddress(address: SavedAddress): void {
    setPin(address);
    form.setValue('addressDetails', address.addressDetails ?? '');
  }

  return (
    <Sheet
      visible={visible}
      title={t('destination.title')}
      onClose={onClose}
      error={form.submitError}
      footer={
        <>
          {!isInRange && (
            <Notice
              tone="warning"
              message={t('destination.outOfRange', { radius: formatDistance(radiusMeters) })}
            />
          )}
          <Button
            label={t('destination.confirm')}
            loading={form.isSubmitting}
            disabled={!isInRange || (shouldSave && isOffline)}
            onPress={form.submit}
          />
        </>
      }
    >
      <AddressSelector pin={pin} onSelect={selectAddress} />
      <PinPicker
        value={pin}
        onChange={setPin}
        height={240}
        hint={t('addresses:pinHint')}
        // The circle zooms the map out too far to find a door, so it shows only when it matters.
        radiusMeters={isInRange ? undefined : radiusMeters}
        radiusCenter={kitchen}
      />
      <AddressDetailsField {...form.getFieldProps('addressDetails')} />
      {!savedAddress && (
        <SwitchRow
          label={t('destination.save')}
          value={isSaveRequested}
          onValueChange={setIsSaveRequested}
        />
      )}
      {shouldSave && <AddressLabelField {...form.getFieldProps('label')} />}
    </Sheet>
  );
}
