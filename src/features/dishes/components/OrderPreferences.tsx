import { millisecondsInMinute } from 'date-fns/constants';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@api/types';
import { useFormatters } from '@app/i18n';
import { spacing } from '@app/theme';
import type { Form } from '@components/form';
import { TimeField } from '@components/TimeField';
import {
  Chip,
  ChipGroup,
  FieldError,
  Icon,
  ListGroup,
  ListRow,
  TextField,
  useNow,
  type IconComponent,
} from '@components/ui';
import { formatMoney } from '@utils/money';

import { MAX_NOTE_LENGTH, type OrderDraft } from '../orderDraft';

const BANKNOTES_MXN = [50, 100, 200, 500, 1000];
const PAYMENT_METHODS = ['cash', 'transfer'] as const;

interface OrderPreferencesProps {
  form: Form<OrderDraft>;
  servingWindow: Schemas['ServingPeriod'] | null;
  totalMxn: number;
}

/** The optional fields. Each stays collapsed to one row until the user opens it. */
export function OrderPreferences({ form, servingWindow, totalMxn }: OrderPreferencesProps) {
  const { t } = useTranslation(['dishes', 'common']);

  return (
    <ListGroup>
      {servingWindow && <ScheduleRow form={form} servingWindow={servingWindow} />}
      <PaymentRow form={form} totalMxn={totalMxn} />
      <CollapsibleRow
        icon={MessageSquareText}
        title={t('note.title')}
        summary={form.values.customerNote.trim() || t('common:optional')}
        hasError={Boolean(form.getError('customerNote'))}
      >
        <TextField
          label={t('note.label')}
          placeholder={t('note.placeholder')}
          maxCharacters={MAX_NOTE_LENGTH}
          multiline
          {...form.getFieldProps('customerNote')}
        />
      </CollapsibleRow>
    </ListGroup>
  );
}

function ScheduleRow({
  form,
  servingWindow,
}: {
  form: Form<OrderDraft>;
  servingWindow: Schemas['ServingPeriod'];
}) {
  const { t } = useTranslation('dishes');
  const format = useFormatters();
  const { scheduledAt } = form.values;
  const { startsAt, endsAt } = servingWindow;
  const error = form.getError('scheduledAt');
  const hasOpened = useNow(millisecondsInMinute) >= Date.parse(startsAt);
  const asapSummary = hasOpened
    ? t('schedule.asap')
    : t('schedule.asapFrom', { start: format.time(startsAt) });

  return (
    <CollapsibleRow
      icon={Clock}
      title={t('schedule.title')}
      summary={scheduledAt ? format.time(scheduledAt) : asapSummary}
      hasError={Boolean(error)}
    >
      <ChipGroup>
        <Chip
          label={t('schedule.asap')}
          selected={!scheduledAt}
          onPress={() => form.setValue('scheduledAt', null)}
        />
      </ChipGroup>
      <TimeField
        label={t('schedule.time', { start: format.time(startsAt), end: format.time(endsAt) })}
        mode="time"
        value={scheduledAt}
        minimumDate={new Date(startsAt)}
        maximumDate={new Date(endsAt)}
        error={error}
        onChange={time => form.setValue('scheduledAt', time)}
      />
    </CollapsibleRow>
  );
}

function PaymentRow({ form, totalMxn }: Omit<OrderPreferencesProps, 'servingWindow'>) {
  const { t } = useTranslation('dishes');
  const { paymentMethod, cashAmountMxn } = form.values;
  const banknotes = BANKNOTES_MXN.filter(amount => amount >= totalMxn || amount === cashAmountMxn);
  const error = form.getError('cashAmountMxn');
  const summary =
    paymentMethod === 'cash' && cashAmountMxn !== null
      ? t('payment.cashWith', { amount: formatMoney(cashAmountMxn) })
      : t(`payment.${paymentMethod ?? 'unset'}`);

  return (
    <CollapsibleRow
      icon={Wallet}
      title={t('payment.title')}
      summary={summary}
      hasError={Boolean(error)}
    >
      <ChipGroup>
        {PAYMENT_METHODS.map(method => (
          <Chip
            key={method}
            label={t(`payment.${method}`)}
            selected={method === paymentMethod}
            onPress={() => form.setValue('paymentMethod', method === paymentMethod ? null : method)}
          />
        ))}
      </ChipGroup>
      {paymentMethod === 'cash' && banknotes.length > 0 && (
        <>
          <ChipGroup label={t('payment.cashNote')}>
            {banknotes.map(amount => (
              <Chip
                key={amount}
                label={formatMoney(amount)}
                selected={amount === cashAmountMxn}
                onPress={() =>
                  form.setValue('cashAmountMxn', amount === cashAmountMxn ? null : amount)
                }
              />
            ))}
          </ChipGroup>
          <FieldError message={error} />
        </>
      )}
    </CollapsibleRow>
  );
}

interface CollapsibleRowProps {
  icon: IconComponent;
  title: string;
  summary: string;
  hasError: boolean;
  children: ReactNode;
}

function CollapsibleRow({ icon, title, summary, hasError, children }: CollapsibleRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }

  return (
    <View>
      <ListRow
        icon={icon}
        title={title}
        subtitle={isExpanded ? undefined : summary}
        isExpanded={isExpanded}
        trailing={
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <View style={styles.fields}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md, paddingBottom: spacing.lg } });
