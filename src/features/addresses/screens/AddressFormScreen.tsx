import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { SavedAddress } from '@api/endpoints/addresses';
import { useIsOffline } from '@api/useIsOffline';
import { i18n } from '@app/i18n';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useArea } from '@app/store/locationStore';
import { DiscardChangesDialog, useForm } from '@components/form';
import { MapPinIllustration } from '@components/illustrations';
import { PinPicker } from '@components/PinPicker';
import { QueryState } from '@components/QueryState';
import { AppBar, Button, EmptyState, FormScreen, FormSkeleton, Screen } from '@components/ui';
import type { Coordinates } from '@platform/types';

import { addressDetailsField, addressLabelField, pinField } from '../addressFields';
import { AddressDetailsField } from '../components/AddressDetailsField';
import { AddressLabelField } from '../components/AddressLabelField';
import { useSaveAddress, useSavedAddresses } from '../hooks/useSavedAddresses';

const schema = z.object({
  label: addressLabelField,
  addressDetails: addressDetailsField,
  pin: pinField,
  isPinConfirmed: z.boolean().refine(Boolean, { error: () => i18n.t('addresses:pinUnconfirmed') }),
});

export function AddressFormScreen({ route }: ScreenProps<'AddressForm'>) {
  const addressId = route.params?.addressId;
  return addressId ? <SavedAddressForm addressId={addressId} /> : <AddressForm />;
}

function SavedAddressForm({ addressId }: { addressId: string }) {
  const { t } = useTranslation('addresses');
  const query = useSavedAddresses();
  const renderFallback = (fallback: ReactNode) => (
    <Screen scroll header={<AppBar title={t('edit')} />}>
      {fallback}
    </Screen>
  );

  return (
    <QueryState
      query={query}
      skeleton={<FormSkeleton fieldHeights={[280, 56, 56]} />}
      renderFallback={renderFallback}
    >
      {addresses => {
        const address = addresses.find(({ id }) => id === addressId);
        return address ? (
          <AddressForm address={address} />
        ) : (
          renderFallback(<EmptyState illustration={<MapPinIllustration />} title={t('deleted')} />)
        );
      }}
    </QueryState>
  );
}

function AddressForm({ address }: { address?: SavedAddress }) {
  const { t } = useTranslation(['addresses', 'common']);
  const navigation = useAppNavigation();
  const area = useArea();
  const isOffline = useIsOffline();
  const { mutateAsync: saveAddress } = useSaveAddress(address?.id);
  const form = useForm({
    schema,
    initialValues: {
      label: address?.label ?? '',
      addressDetails: address?.addressDetails ?? '',
      pin: address ?? area,
      // The centre of a postal code can be kilometres from the user's door.
      isPinConfirmed: address !== undefined || area.source !== 'postalCode',
    },
    onSubmit: async ({ pin, label, addressDetails }) => {
      await saveAddress({ ...pin, label, addressDetails });
      navigation.goBack();
    },
  });

  function placePin(pin: Coordinates): void {
    form.setValue('pin', pin);
    form.setValue('isPinConfirmed', true);
  }

  return (
    <FormScreen
      header={<AppBar title={t(address ? 'edit' : 'new')} />}
      error={form.submitError}
      footer={
        <Button
          label={t('common:actions.save')}
          loading={form.isSubmitting}
          disabled={isOffline}
          onPress={form.submit}
        />
      }
    >
      <PinPicker
        value={form.values.pin}
        onChange={placePin}
        error={form.getError('isPinConfirmed')}
        hint={t('pinHint')}
      />
      <AddressLabelField
        {...form.getFieldProps('label')}
        returnKeyType="next"
        onSubmitEditing={() => form.focusField('addressDetails')}
      />
      <AddressDetailsField {...form.getFieldProps('addressDetails')} />
      <DiscardChangesDialog when={form.hasUnsavedChanges} />
    </FormScreen>
  );
}
