import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { setArea, useLocationStore, type Area } from '@app/store/locationStore';
import { PinPicker } from '@components/PinPicker';
import { AppBar, Button, FormScreen } from '@components/ui';
import type { Coordinates } from '@platform/types';

import { PostalCodeField } from '../components/PostalCodeField';
import { usePostalCodeForm } from '../hooks/usePostalCodeForm';

const MEXICO_CITY_CENTER: Area = { lat: 19.4326, lng: -99.1332, source: 'pin', name: null };
const SEARCH_RADIUS_METERS = 3_000;

export function AreaPickerScreen() {
  const { t } = useTranslation('location');
  const { height } = useWindowDimensions();
  const navigation = useAppNavigation();
  const currentArea = useLocationStore(state => state.area);
  const [selectedArea, setSelectedArea] = useState(currentArea ?? MEXICO_CITY_CENTER);
  const { form } = usePostalCodeForm(area => {
    Keyboard.dismiss();
    setSelectedArea(area);
  });

  function movePin({ lat, lng }: Coordinates): void {
    form.reset();
    setSelectedArea({ lat, lng, source: 'pin', name: null });
  }

  function confirmArea(): void {
    // A postal code that was typed but not searched has not moved the pin yet.
    if (form.hasUnsavedChanges && form.values.postalCode.trim() !== '') {
      form.submit();
      return;
    }
    // Opened from the location gate, this screen is removed together with the gate.
    if (currentArea) {
      navigation.goBack();
    }
    setArea(selectedArea);
  }

  return (
    <FormScreen
      header={
        <AppBar
          title={t(currentArea ? 'pickerTitle' : 'pin.title')}
          subtitle={selectedArea.name ?? undefined}
        />
      }
      footer={<Button label={t('pin.confirm')} onPress={confirmArea} />}
    >
      <PostalCodeField
        form={form}
        trailing={
          <Button
            label={t('postalCode.search')}
            variant="text"
            size="small"
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        }
      />
      <PinPicker
        value={selectedArea}
        onChange={movePin}
        radiusMeters={SEARCH_RADIUS_METERS}
        hint={t('pin.hint')}
        height={Math.max(height - 360, 240)}
      />
    </FormScreen>
  );
}
