import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@app/navigation/routes';
import { QueryState } from '@components/QueryState';
import { AppBar, DetailSkeleton, Screen } from '@components/ui';
import { SafetyMenuButton } from '@features/moderation/components/SafetyMenuButton';

import { KitchenContent } from '../components/KitchenContent';
import { useKitchen } from '../hooks/useKitchen';

export function KitchenDetailScreen({ route, navigation }: ScreenProps<'KitchenDetail'>) {
  const { t } = useTranslation('kitchens');
  const query = useKitchen(route.params.kitchenId);

  return (
    <QueryState
      query={query}
      skeleton={<DetailSkeleton />}
      renderFallback={fallback => (
        <Screen scroll header={<AppBar title={t('title')} />}>
          {fallback}
        </Screen>
      )}
    >
      {kitchen => (
        <Screen
          header={
            <AppBar
              title={t('title')}
              actions={
                !kitchen.isOwn && (
                  <SafetyMenuButton
                    targetType="user"
                    targetId={kitchen.ownerId}
                    userId={kitchen.ownerId}
                    userName={kitchen.name}
                    onBlocked={() => navigation.popToTop()}
                  />
                )
              }
            />
          }
        >
          <KitchenContent kitchen={kitchen} refetchKitchen={query.refetch} />
        </Screen>
      )}
    </QueryState>
  );
}
