import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@api/useIsOffline';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { CazuelaIllustration } from '@components/illustrations';
import { QueryFallback } from '@components/QueryState';
import { AppBar, Button, EmptyState, FormSkeleton, Screen } from '@components/ui';

import { DeleteDishDialog } from '../components/DeleteDishDialog';
import { DishForm } from '../components/DishForm';
import { useOwnDishes } from '../hooks/useOwnDishes';

export function DishFormScreen({ route }: ScreenProps<'DishForm'>) {
  const dishId = route.params?.dishId;
  return dishId ? <SavedDishForm dishId={dishId} /> : <DishForm />;
}

function SavedDishForm({ dishId }: { dishId: string }) {
  const { t } = useTranslation('menu');
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const { query, dishes } = useOwnDishes();
  const [deletionStep, setDeletionStep] = useState<'idle' | 'confirming' | 'done'>('idle');
  const dish = dishes.find(({ id }) => id === dishId);
  const isDeleted = deletionStep === 'done';

  // Runs after the form has unmounted, so that unsaved edits do not block the navigation.
  useEffect(() => {
    if (isDeleted) navigation.popToTop();
  }, [isDeleted, navigation]);

  const renderFallback = (fallback: ReactNode) => (
    <Screen scroll header={<AppBar title={t('dish.editTitle')} />}>
      {fallback}
    </Screen>
  );

  if (isDeleted || (!dish && query.isSuccess && query.fetchStatus === 'idle')) {
    return renderFallback(
      <EmptyState illustration={<CazuelaIllustration />} title={t('delete.done')} />,
    );
  }
  if (!dish) {
    return renderFallback(
      <QueryFallback query={query} skeleton={<FormSkeleton fieldHeights={[88, 56, 110, 56]} />} />,
    );
  }
  return (
    <DishForm dish={dish}>
      <Button
        label={t('delete.action')}
        icon={Trash}
        variant="dangerOutline"
        size="medium"
        disabled={isOffline}
        onPress={() => setDeletionStep('confirming')}
      />
      {deletionStep === 'confirming' && (
        <DeleteDishDialog
          dish={dish}
          onDeleted={() => setDeletionStep('done')}
          onCancel={() => setDeletionStep('idle')}
        />
      )}
    </DishForm>
  );
}
