import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@api/useCurrentUser';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { selectRole } from '@app/store/roleStore';
import { QueryState } from '@components/QueryState';
import { AppBar, FormSkeleton, Screen, useToast } from '@components/ui';

import { KitchenForm } from '../components/KitchenForm';
import { useOwnKitchen } from '../hooks/useOwnKitchen';

export function KitchenFormScreen() {
  // Read once: the first save changes `isCook` while the form is still on screen.
  const [hasKitchen] = useState(useCurrentUser().isCook);
  return hasKitchen ? <SavedKitchenForm /> : <NewKitchenForm />;
}

function NewKitchenForm() {
  const { t } = useTranslation('menu');
  const navigation = useAppNavigation();
  const showToast = useToast();

  function openFirstDishForm(): void {
    selectRole('cook');
    navigation.reset({
      index: 1,
      routes: [{ name: 'Tabs', params: { screen: 'Dishes' } }, { name: 'DishForm' }],
    });
    showToast({ message: t('kitchen.created'), tone: 'success' });
  }

  return <KitchenForm onSaved={openFirstDishForm} />;
}

function SavedKitchenForm() {
  const { t } = useTranslation('menu');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const query = useOwnKitchen();

  function closeForm(): void {
    navigation.goBack();
    showToast({ message: t('kitchen.saved'), tone: 'success' });
  }

  return (
    <QueryState
      query={query}
      skeleton={<FormSkeleton fieldHeights={[56, 110, 280, 56]} />}
      renderFallback={fallback => (
        <Screen scroll header={<AppBar title={t('kitchen.editTitle')} />}>
          {fallback}
        </Screen>
      )}
    >
      {kitchen => <KitchenForm kitchen={kitchen} onSaved={closeForm} />}
    </QueryState>
  );
}
