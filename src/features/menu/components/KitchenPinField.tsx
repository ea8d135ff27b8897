import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OwnKitchen } from '@api/endpoints/menu';
import { useArea } from '@app/store/locationStore';
import { spacing } from '@app/theme';
import type { Form } from '@components/form';
import { PinMap } from '@components/PinMap';
import { PinPicker } from '@components/PinPicker';
import { Badge, Button, Notice, Text } from '@components/ui';
import type { Coordinates } from '@platform/types';

import type { KitchenFormValues } from '../kitchenSchema';

const MAP_HEIGHT = 280;

interface KitchenPinFieldProps {
  form: Form<KitchenFormValues>;
  kitchen: OwnKitchen | undefined;
}

export function KitchenPinField({ form, kitchen }: KitchenPinFieldProps) {
  const { t } = useTranslation('menu');

  function placePin(pin: Coordinates): void {
    form.setValue('pin', pin);
    form.setValue('isPinConfirmed', true);
  }

  if (kitchen?.remainingPinChangeCount === 0) {
    return (
      <View style={styles.field}>
        <PinMap coordinates={kitchen} accessibilityLabel={t('kitchen.pinMap')} />
        <Notice message={t('kitchen.pinLocked')} />
      </View>
    );
  }
  return (
    <View style={styles.field}>
      <PinPicker
        value={form.values.pin}
        onChange={placePin}
        height={MAP_HEIGHT}
        error={form.getError('isPinConfirmed')}
      />
      {kitchen ? (
        <Text variant="caption" color="textSecondary">
          {t('kitchen.pinQuota', { count: kitchen.remainingPinChangeCount })}
        </Text>
      ) : (
        <PinConfirmation
          isConfirmed={form.values.isPinConfirmed}
          onConfirm={() => form.setValue('isPinConfirmed', true)}
        />
      )}
    </View>
  );
}

interface PinConfirmationProps {
  isConfirmed: boolean;
  onConfirm: () => void;
}

function PinConfirmation({ isConfirmed, onConfirm }: PinConfirmationProps) {
  const { t } = useTranslation('menu');
  const area = useArea();

  if (isConfirmed) {
    return <Badge label={t('kitchen.pinConfirmed')} tone="primary" icon={Check} />;
  }
  // The centre of a postal code can be kilometres from the kitchen.
  if (area.source === 'postalCode') {
    return <Notice message={t('kitchen.manualPin')} />;
  }
  return (
    <Button
      label={t('kitchen.confirmPin')}
      icon={MapPin}
      variant="secondary"
      size="medium"
      onPress={onConfirm}
    />
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
