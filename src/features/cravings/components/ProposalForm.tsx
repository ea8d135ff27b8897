import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Craving, ProposalInput } from '@api/endpoints/cravings';
import { useIsOffline } from '@api/useIsOffline';
import { useFormatters } from '@app/i18n';
import { getServerTime } from '@app/store/clockStore';
import { createStyles } from '@app/theme';
import { DiscardChangesDialog, useForm } from '@components/form';
import { TimeField } from '@components/TimeField';
import { Button, FormScreen, Notice, Text, TextField } from '@components/ui';
import { formatMoney } from '@utils/money';

import { OUTCOME_APPEARANCES } from '../cravingAppearance';
import { getCookOutcome } from '../cravingRules';
import {
  buildProposalValues,
  calculateProposalTotal,
  MAX_MESSAGE_LENGTH,
  proposalSchema,
  READY_AT_OFFSET_MINUTES,
  splitBudget,
} from '../proposalForm';
import { BudgetNotice } from './BudgetNotice';
import { CravingSummary } from './CravingSummary';
import { IconNote } from './IconNote';
import { ProposalHeader } from './ProposalHeader';

interface ProposalFormProps {
  craving: Craving;
  defaultDeliveryMxn: number;
  onSubmit: (proposal: ProposalInput) => Promise<unknown>;
}

export function ProposalForm({ craving, defaultDeliveryMxn, onSubmit }: ProposalFormProps) {
  const { t } = useTranslation('cravings');
  const format = useFormatters();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const form = useForm({
    schema: proposalSchema,
    initialValues: buildProposalValues(craving, defaultDeliveryMxn),
    onSubmit,
  });
  const { budgetMxn } = craving;
  const isDelivery = craving.fulfilment === 'delivery';
  const totalMxn = calculateProposalTotal(form.values);
  const isAtBudget = budgetMxn !== null && totalMxn === budgetMxn;

  function matchBudget(amountMxn: number): void {
    const amounts = splitBudget(amountMxn, form.values.deliveryMxn);
    form.setValue('priceMxn', amounts.priceMxn);
    form.setValue('deliveryMxn', amounts.deliveryMxn);
  }

  return (
    <FormScreen
      header={<ProposalHeader craving={craving} />}
      error={form.submitError}
      footer={
        <View style={styles.footer}>
          <View accessible>
            <Text variant="caption" color="textSecondary">
              {t('proposal.total')}
            </Text>
            <Text variant="heading1" accessibilityRole="text">
              {totalMxn === null ? '—' : formatMoney(totalMxn)}
            </Text>
          </View>
          <Button
            label={t(isAtBudget ? 'offer.submitAtBudget' : 'offer.submit')}
            loading={form.isSubmitting}
            disabled={isOffline}
            onPress={form.submit}
            style={styles.fill}
          />
        </View>
      }
    >
      {getCookOutcome(craving) === 'withdrawn' && (
        <Notice
          {...OUTCOME_APPEARANCES.withdrawn}
          title={t('outcome.withdrawn.title')}
          message={t('offer.resend')}
        />
      )}
      <CravingSummary craving={craving} />
      <View style={styles.group}>
        <View style={styles.amounts}>
          <TextField
            label={t('offer.price')}
            prefix="$"
            inputMode="decimal"
            returnKeyType={isDelivery ? 'next' : 'done'}
            onSubmitEditing={() => form.focusField('deliveryMxn')}
            style={styles.fill}
            {...form.getFieldProps('priceMxn')}
          />
          {isDelivery && (
            <TextField
              label={t('offer.delivery')}
              prefix="$"
              inputMode="decimal"
              returnKeyType="done"
              style={styles.fill}
              {...form.getFieldProps('deliveryMxn')}
            />
          )}
        </View>
        {budgetMxn !== null && (
          <BudgetNotice
            budgetMxn={budgetMxn}
            totalMxn={totalMxn}
            onMatchBudget={() => matchBudget(budgetMxn)}
          />
        )}
      </View>
      <View style={styles.group}>
        <TimeField
          label={t('offer.readyAt')}
          value={form.values.readyAt}
          offsetMinutes={READY_AT_OFFSET_MINUTES}
          minimumDate={new Date(getServerTime())}
          error={form.getError('readyAt')}
          onChange={time => form.setValue('readyAt', time)}
        />
        {form.values.readyAt > new Date(craving.wantedBy) && (
          <Notice
            tone="warning"
            icon={ClockAlert}
            message={t('offer.late', { time: format.time(craving.wantedBy) })}
          />
        )}
      </View>
      <TextField
        label={t('offer.message')}
        placeholder={t('offer.messagePlaceholder')}
        maxCharacters={MAX_MESSAGE_LENGTH}
        multiline
        {...form.getFieldProps('message')}
      />
      <IconNote icon={MapPin} text={t('offer.privacy')} />
      <DiscardChangesDialog when={form.hasUnsavedChanges} />
    </FormScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  group: { gap: spacing.sm },
  amounts: { flexDirection: 'row', gap: spacing.md },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  fill: { flex: 1 },
}));
