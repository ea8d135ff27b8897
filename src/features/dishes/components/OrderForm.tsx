import { useState } from 'react';

import { ApiError } from '@api/ApiError';
import type { DishDetail } from '@api/endpoints/dishes';
import { DiscardChangesDialog, useForm } from '@components/form';
import { KitchenReviewsSection } from '@features/reviews/components/KitchenReviewsSection';

import type { OrderDefaults } from '../hooks/useOrderDefaults';
import { usePlaceOrder } from '../hooks/usePlaceOrder';
import {
  buildOrderRequest,
  calculateOrderTotal,
  createOrderDraft,
  orderDraftSchema,
} from '../orderDraft';
import { createReorderDraft } from '../reorder';
import { ChoiceFields } from './ChoiceFields';
import { DishLayout } from './DishLayout';
import { DishSummary } from './DishSummary';
import { FulfilmentFields } from './FulfilmentFields';
import { OrderBar, UnavailableBar } from './OrderBar';
import { OrderPreferences } from './OrderPreferences';
import { OrderSuccess } from './OrderSuccess';
import { QuantityField } from './QuantityField';
import { ReorderNotice } from './ReorderNotice';

interface OrderFormProps {
  dish: DishDetail;
  defaults: OrderDefaults;
}

export function OrderForm({
  dish,
  defaults: { addresses, isReorder, previousOrder },
}: OrderFormProps) {
  const { mutateAsync: placeOrder, data: placedOrder, error } = usePlaceOrder();
  const [initialDraft] = useState(() =>
    previousOrder
      ? createReorderDraft(dish, previousOrder, addresses)
      : createOrderDraft(dish, addresses[0] ?? null),
  );
  const form = useForm({
    schema: orderDraftSchema,
    initialValues: initialDraft,
    onSubmit: draft => placeOrder(buildOrderRequest(dish, draft)),
  });

  if (placedOrder) {
    return <OrderSuccess order={placedOrder} kitchenName={dish.kitchen.name} />;
  }

  // The user's own order can sell the dish out while its response is pending or lost. Order then
  // stays available, because only a retry reveals whether the order exists.
  const isOutcomeUnknown = form.isSubmitting || (error instanceof ApiError && error.isRetryable);
  const canOrder = dish.canOrder || isOutcomeUnknown;
  const hasTypedNote = form.values.customerNote.trim() !== initialDraft.customerNote;

  return (
    <DishLayout
      dish={dish}
      error={canOrder ? form.submitError : undefined}
      footer={canOrder ? <OrderBar dish={dish} form={form} /> : <UnavailableBar dish={dish} />}
    >
      {canOrder && isReorder && (
        <ReorderNotice dish={dish} previousOrder={previousOrder} initialDraft={initialDraft} />
      )}
      <DishSummary dish={dish} />
      {canOrder && (
        <>
          <ChoiceFields
            groups={dish.choiceGroups}
            value={form.values.choices}
            onChange={choices => form.setValue('choices', choices)}
          />
          <QuantityField
            dish={dish}
            value={form.values.quantity}
            onChange={quantity => form.setValue('quantity', quantity)}
          />
          <FulfilmentFields kitchen={dish.kitchen} form={form} />
          <OrderPreferences
            form={form}
            servingWindow={dish.kitchen.servingWindow}
            totalMxn={calculateOrderTotal(dish, form.values)}
          />
          <DiscardChangesDialog when={form.hasUnsavedChanges && hasTypedNote} />
        </>
      )}
      <KitchenReviewsSection kitchenId={dish.kitchenId} />
    </DishLayout>
  );
}
