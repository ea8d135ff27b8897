import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@api/ApiError';
import type { SavedAddress } from '@api/endpoints/addresses';
import { useIsOffline } from '@api/useIsOffline';
import { ConfirmDialog, IconButton } from '@components/ui';

import { useDeleteAddress } from '../hooks/useSavedAddresses';

export function DeleteAddressButton({ address }: { address: SavedAddress }) {
  const { t } = useTranslation(['addresses', 'common']);
  const isOffline = useIsOffline();
  const deletion = useDeleteAddress();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog(): void {
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('delete.action', { label: address.label })}
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('delete.title', { label: address.label })}
        message={t('delete.message')}
        confirmLabel={t('common:actions.delete')}
        destructive
        loading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(address.id, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      />
    </>
  );
}
