import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Order } from '@api/endpoints/orders';
import { useIsOffline } from '@api/useIsOffline';
import { i18n } from '@app/i18n';
import { optionalText, useForm } from '@components/form';
import { Button, Chip, ChipGroup, Sheet, TextField } from '@components/ui';

import { useUpdateOrderStatus } from '../hooks/useOrderMutations';
import type { CancellationStatus } from '../orderStatus';

const MAX_REASON_LENGTH = 200;

const reasonField = optionalText(MAX_REASON_LENGTH);
const SCHEMAS = {
  declined: z.object({ cancelReason: reasonField }),
  cancelled: z.object({
    cancelReason: reasonField.refine(Boolean, {
      error: () => i18n.t('orders:cancelSheet.reasonRequired'),
    }),
  }),
};

function listQuickReasons({ role, fulfilment }: Order) {
  if (role === 'customer') return ['mistake', 'plansChanged', 'tooSlow'] as const;
  const reasons = ['soldOut', 'tooBusy', 'closed'] as const;
  return fulfilment === 'delivery' ? ([...reasons, 'cannotDeliver'] as const) : reasons;
}

/** Fixed when the sheet opens, so that a refetch cannot change what the user confirms. */
export interface CancellationRequest {
  order: Order;
  status: CancellationStatus;
}

export function CancelOrderSheet({
  order,
  status,
  onClose,
}: CancellationRequest & { onClose: () => void }) {
  const { t } = useTranslation('orders');
  const isOffline = useIsOffline();
  const { mutateAsync } = useUpdateOrderStatus();
  const form = useForm({
    schema: SCHEMAS[status],
    initialValues: { cancelReason: '' },
    onSubmit: async ({ cancelReason }) => {
      await mutateAsync({ orderId: order.id, status, cancelReason });
      onClose();
    },
  });
  const quickReasons = listQuickReasons(order).map(name => t(`cancelSheet.reasons.${name}`));

  return (
    <Sheet
      visible
      onClose={onClose}
      overline={t('reference', { reference: order.reference })}
      title={t(`cancelSheet.${status}.title`)}
      error={form.submitError}
      footer={
        <Button
          label={t(`cancelSheet.${status}.confirm`)}
          variant="danger"
          loading={form.isSubmitting}
          disabled={isOffline}
          onPress={form.submit}
        />
      }
    >
      <ChipGroup>
        {quickReasons.map(reason => (
          <Chip
            key={reason}
            label={reason}
            selected={form.values.cancelReason === reason}
            onPress={() => form.setValue('cancelReason', reason)}
          />
        ))}
      </ChipGroup>
      <TextField
        label={t(`cancelSheet.${status}.label`)}
        placeholder={t('cancelSheet.placeholder')}
        hint={t(`cancelSheet.hint.${order.role}`)}
        maxCharacters={MAX_REASON_LENGTH}
        returnKeyType="done"
        {...form.getFieldProps('cancelReason')}
      />
    </Sheet>
  );
}
