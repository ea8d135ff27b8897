import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order } from '@api/endpoints/orders';
import { spacing } from '@app/theme';
import { DirectionsButton } from '@components/DirectionsButton';
import { PinMap } from '@components/PinMap';
import { Card, Text } from '@components/ui';

function getHandoverLocation({
  fulfilment,
  pickupLocation,
  lat,
  lng,
  addressDetails,
}: Order): Order['pickupLocation'] {
  if (fulfilment === 'pickup') return pickupLocation;
  return lat === null || lng === null ? null : { lat, lng, addressDetails };
}

export function OrderLocationCard({ order }: { order: Order }) {
  const { t } = useTranslation('orders');
  const location = getHandoverLocation(order);
  if (!location) return null;

  const coordinates = { lat: location.lat, lng: location.lng };
  const title = t(`detail.location.${order.fulfilment}`);
  const isViewerTravelling = order.role === (order.fulfilment === 'delivery' ? 'cook' : 'customer');
  const isAddressPending = order.role === 'cook' && order.status === 'requested';
  const address = isAddressPending ? t('detail.addressPending') : location.addressDetails;

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text variant="heading3">{title}</Text>
        {address ? (
          <Text selectable color={isAddressPending ? 'textSecondary' : 'textPrimary'}>
            {address}
          </Text>
        ) : null}
      </View>
      <PinMap coordinates={coordinates} accessibilityLabel={title} />
      {isViewerTravelling && <DirectionsButton destination={coordinates} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md }, texts: { gap: spacing.xxs } });
