import Bike from 'lucide-react-native/icons/bike';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PublicKitchen } from '@api/endpoints/kitchens';
import { useArea } from '@app/store/locationStore';
import { spacing } from '@app/theme';
import type { Form } from '@components/form';
import { ListGroup, ListRow, SectionHeader } from '@components/ui';
import { useDeliveryLabel } from '@features/kitchens/components/DeliveryBadge';
import { canDeliverTo, getDeliveryRadiusMeters } from '@features/kitchens/delivery';
import { formatDistance } from '@utils/distance';

import type { Destination, OrderDraft } from '../orderDraft';
import { DestinationSheet } from './DestinationSheet';
import { FulfilmentTile } from './FulfilmentTile';

interface FulfilmentFieldsProps {
  kitchen: PublicKitchen;
  form: Form<OrderDraft>;
}

export function FulfilmentFields({ kitchen, form }: FulfilmentFieldsProps) {
  const { t } = useTranslation('dishes');
  const area = useArea();
  const [isChoosingDestination, setIsChoosingDestination] = useState(false);
  const { fulfilment, destination } = form.values;
  const validDestination = destination && canDeliverTo(kitchen, destination) ? destination : null;
  const isInRange = canDeliverTo(kitchen, validDestination ?? area);
  const deliveryLabel = useDeliveryLabel(isInRange ? kitchen.defaultDeliveryMxn : null);
  const deliveryLimit = kitchen.offersDelivery
    ? t('fulfilment.outOfRange', { radius: formatDistance(getDeliveryRadiusMeters(kitchen)) })
    : t('fulfilment.notOffered');

  function selectDelivery(): void {
    if (validDestination) {
      form.setValue('fulfilment', 'delivery');
    } else {
      setIsChoosingDestination(true);
    }
  }

  function confirmDestination(newDestination: Destination): void {
    form.setValue('destination', newDestination);
    form.setValue('fulfilment', 'delivery');
    setIsChoosingDestination(false);
  }

  return (
    <View style={styles.section}>
      <SectionHeader title={t('fulfilment.title')} />
      <View
        accessibilityRole="radiogroup"
        accessibilityLabel={t('fulfilment.title')}
        style={styles.tiles}
      >
        <FulfilmentTile
          icon={ShoppingBag}
          title={t('fulfilment.pickup')}
          detail={t('fulfilment.free')}
          isSelected={fulfilment === 'pickup'}
          onPress={() => form.setValue('fulfilment', 'pickup')}
        />
        <FulfilmentTile
          icon={Bike}
          title={t('fulfilment.delivery')}
          detail={isInRange ? deliveryLabel : `${deliveryLabel}. ${deliveryLimit}`}
          isSelected={fulfilment === 'delivery'}
          isUnavailable={!isInRange}
          disabled={!kitchen.offersDelivery}
          onPress={selectDelivery}
        />
      </View>
      {fulfilment === 'delivery' && destination && (
        <ListGroup>
          <ListRow
            icon={MapPin}
            title={destination.label ?? t('destination.unsaved')}
            subtitle={destination.addressDetails ?? undefined}
            numberOfLines={2}
            onPress={() => setIsChoosingDestination(true)}
          />
        </ListGroup>
      )}
      <DestinationSheet
        // A confirmed destination starts a new form. A dismissed sheet keeps what was typed.
        key={JSON.stringify(destination)}
        visible={isChoosingDestination}
        kitchen={kitchen}
        destination={validDestination}
        onConfirm={confirmDestination}
        onClose={() => setIsChoosingDestination(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  tiles: { flexDirection: 'row', gap: spacing.md },
});
