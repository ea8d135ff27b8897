import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '@api/useIsOffline';
import type { ScreenProps } from '@app/navigation/routes';
import { spacing } from '@app/theme';
import { MapPinIllustration } from '@components/illustrations';
import { QueryRefreshControl } from '@components/QueryRefreshControl';
import { QueryState } from '@components/QueryState';
import { AppBar, Button, Card, EmptyState, ListRow, Screen, StickyBar } from '@components/ui';

import { DeleteAddressButton } from '../components/DeleteAddressButton';
import { useSavedAddresses } from '../hooks/useSavedAddresses';

export function SavedAddressesScreen({ navigation }: ScreenProps<'SavedAddresses'>) {
  const { t } = useTranslation('addresses');
  const query = useSavedAddresses();
  const isOffline = useIsOffline();
  const addAction = {
    label: t('add'),
    icon: Plus,
    disabled: isOffline,
    onPress: () => navigation.navigate('AddressForm'),
  };

  return (
    <Screen
      scroll
      header={<AppBar title={t('title')} />}
      footer={
        query.data?.length ? (
          <StickyBar>
            <Button {...addAction} />
          </StickyBar>
        ) : null
      }
      refreshControl={<QueryRefreshControl refetch={query.refetch} />}
      contentStyle={styles.list}
    >
      <QueryState query={query}>
        {addresses =>
          addresses.length === 0 ? (
            <EmptyState
              illustration={<MapPinIllustration />}
              title={t('empty.title')}
              message={t('empty.message')}
              action={addAction}
            />
          ) : (
            addresses.map(address => (
              <Card key={address.id} padding="small" style={styles.card}>
                <ListRow
                  icon={MapPin}
                  title={address.label}
                  subtitle={address.addressDetails ?? t('pinOnly')}
                  numberOfLines={2}
                  trailing={false}
                  onPress={() => navigation.navigate('AddressForm', { addressId: address.id })}
                  style={styles.row}
                />
                <DeleteAddressButton address={address} />
              </Card>
            ))
          )
        }
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  row: { flex: 1, paddingVertical: 0, paddingLeft: spacing.xs },
});
