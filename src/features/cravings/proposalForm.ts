import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { z } from 'zod';

import type { Craving } from '@api/endpoints/cravings';
import { getServerTime } from '@app/store/clockStore';
import { moneyField, optionalMoneyField, optionalText } from '@components/form';
import { calculateTotal, formatMoneyInput } from '@utils/money';

import { futureTimeField, PRICE_RANGE } from './fields';

export const MAX_MESSAGE_LENGTH = 200;
export const READY_AT_OFFSET_MINUTES = [30, 60];
/** For a craving wanted later than this, food that is ready in an hour would go cold. */
const MAX_IMMEDIATE_LEAD_MINUTES = 180;

const amountsSchema = z.object({
  priceMxn: moneyField(PRICE_RANGE),
  deliveryMxn: optionalMoneyField({ max: PRICE_RANGE.max }).transform(amount => amount ?? 0),
});

export const proposalSchema = amountsSchema.extend({
  readyAt: futureTimeField,
  message: optionalText(MAX_MESSAGE_LENGTH).transform(message => message ?? ''),
});

export type ProposalFormValues = z.input<typeof proposalSchema>;
type AmountValues = z.input<typeof amountsSchema>;

/** Null while either amount is invalid. */
export function calculateProposalTotal(values: AmountValues): number | null {
  const { data } = amountsSchema.safeParse(values);
  return data ? calculateTotal(data.priceMxn, 1, data.deliveryMxn) : null;
}

/** Amounts that total `budgetMxn`. Delivery becomes free when it would leave no valid price. */
export function splitBudget(budgetMxn: number, deliveryText: string): AmountValues {
  const deliveryMxn = amountsSchema.shape.deliveryMxn.safeParse(deliveryText).data ?? 0;
  const priceMxn = calculateTotal(budgetMxn, 1, -deliveryMxn);
  return priceMxn < PRICE_RANGE.min
    ? { priceMxn: formatMoneyInput(budgetMxn), deliveryMxn: '0' }
    : { priceMxn: formatMoneyInput(priceMxn), deliveryMxn: formatMoneyInput(deliveryMxn) };
}

function suggestReadyTime(wantedBy: Date): Date {
  const now = getServerTime();
  const leadMinutes = differenceInMinutes(wantedBy, now);
  const offsetMinutes = READY_AT_OFFSET_MINUTES.filter(offset => offset <= leadMinutes).at(-1);
  return offsetMinutes === undefined || leadMinutes > MAX_IMMEDIATE_LEAD_MINUTES
    ? wantedBy
    : addMinutes(now, offsetMinutes);
}

/**
 * Starts on time and at the customer's budget, so that one tap sends a proposal. After a withdrawal
 * it starts from the withdrawn terms, which the cook usually wants to correct.
 */
export function buildProposalValues(
  craving: Craving,
  defaultDeliveryMxn: number,
): ProposalFormValues {
  const readyAt = suggestReadyTime(new Date(craving.wantedBy));
  const [withdrawnProposal] = craving.proposals;
  if (withdrawnProposal) {
    return {
      priceMxn: formatMoneyInput(withdrawnProposal.priceMxn),
      deliveryMxn: formatMoneyInput(withdrawnProposal.deliveryMxn),
      readyAt,
      message: withdrawnProposal.message,
    };
  }
  const deliveryMxn = formatMoneyInput(craving.fulfilment === 'delivery' ? defaultDeliveryMxn : 0);
  const amounts =
    craving.budgetMxn === null
      ? { priceMxn: '', deliveryMxn }
      : splitBudget(craving.budgetMxn, deliveryMxn);
  return { ...amounts, readyAt, message: '' };
}
