import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@app/navigation/routes';
import { useRole } from '@app/store/roleStore';
import { ComalIllustration } from '@components/illustrations';
import { PagedList } from '@components/PagedList';
import { AppBar, EmptyState, Screen } from '@components/ui';

import { FollowedKitchenCard } from '../components/FollowedKitchenCard';
import { useFollowedKitchens } from '../hooks/useFollows';

export function FollowedKitchensScreen({ navigation }: ScreenProps<'FollowedKitchens'>) {
  const { t } = useTranslation('kitchens');
  const query = useFollowedKitchens();
  const hasMapTab = useRole() === 'customer';
  const exploreAction = {
    label: t('followed.explore'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
  };

  return (
    <Screen header={<AppBar title={t('followed.title')} />}>
      <PagedList
        query={query}
        renderItem={({ item }) => <FollowedKitchenCard kitchen={item} />}
        empty={
          <EmptyState
            illustration={<ComalIllustration />}
            title={t('followed.emptyTitle')}
            message={t('followed.emptyMessage')}
            action={hasMapTab ? exploreAction : undefined}
          />
        }
      />
    </Screen>
  );
}
