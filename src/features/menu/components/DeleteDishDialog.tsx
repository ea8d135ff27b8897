import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@api/ApiError';
import type { MenuDish } from '@api/endpoints/menu';
import { ConfirmDialog } from '@components/ui';

import { useDeleteDish } from '../hooks/useOwnDishes';

interface DeleteDishDialogProps {
  dish: MenuDish;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteDishDialog({ dish, onDeleted, onCancel }: DeleteDishDialogProps) {
  const { t } = useTranslation(['menu', 'common']);
  const deletion = useDeleteDish(onDeleted);

  return (
    <ConfirmDialog
      visible
      title={t('delete.title', { title: dish.title })}
      message={t('delete.message')}
      confirmLabel={t('common:actions.delete')}
      destructive
      loading={deletion.isPending}
      error={deletion.error && getErrorMessage(deletion.error)}
      onConfirm={() => deletion.mutate(dish.id)}
      onCancel={onCancel}
    />
  );
}
