import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@api/ApiError';
import { useIsOffline } from '@api/useIsOffline';
import { Button, ConfirmDialog } from '@components/ui';

interface ConfirmedActionProps {
  action: 'cancel' | 'withdraw';
  /** Its success must unmount this component, which closes the dialog. */
  mutation: UseMutationResult<unknown, Error, void>;
}

export function ConfirmedAction({ action, mutation }: ConfirmedActionProps) {
  const { t } = useTranslation('cravings');
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog(): void {
    setIsConfirming(false);
    mutation.reset();
  }

  return (
    <>
      <Button
        label={t(`${action}.action`)}
        variant="dangerText"
        size="medium"
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t(`${action}.title`)}
        message={t(`${action}.message`)}
        confirmLabel={t(`${action}.confirm`)}
        cancelLabel={t(`${action}.dismiss`)}
        destructive
        loading={mutation.isPending}
        error={mutation.error && getErrorMessage(mutation.error)}
        onConfirm={() => mutation.mutate()}
        onCancel={closeDialog}
      />
    </>
  );
}
