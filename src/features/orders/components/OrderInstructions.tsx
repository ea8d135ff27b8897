import type { TFunction } from 'i18next';
import Banknote from 'lucide-react-native/icons/banknote';
import Bike from 'lucide-react-native/icons/bike';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Order } from '@api/endpoints/orders';
import { useFormatters } from '@app/i18n';
import { createStyles, useTheme } from '@app/theme';
import { Icon, Text, type IconComponent } from '@components/ui';
import { calculateTotal, formatMoney } from '@utils/money';

function describePayment(
  { paymentMethod, cashAmountMxn, totalMxn, role }: Order,
  t: TFunction<'orders'>,
): string {
  if (paymentMethod === 'transfer') return t('payment.transfer');
  if (cashAmountMxn === null) return t('payment.cash');
  const changeMxn = calculateTotal(cashAmountMxn, 1, -totalMxn);
  if (changeMxn <= 0) return t('payment.exactCash');
  return t(`payment.cashWithChange.${role}`, {
    amount: formatMoney(cashAmountMxn),
    change: formatMoney(changeMxn),
  });
}

function InstructionRow({
  icon,
  text,
  isHighlighted = false,
}: {
  icon: IconComponent;
  text: string;
  isHighlighted?: boolean;
}) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const firstLineHeight = useTheme().typography.body.lineHeight * fontScale;

  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      <View style={[styles.icon, { height: firstLineHeight }]}>
        <Icon icon={icon} size={16} color={isHighlighted ? 'warning' : 'textAccent'} />
      </View>
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

interface OrderInstructionsProps {
  order: Order;
  /** For a card that has no map with the address. */
  showsAddress?: boolean;
}

/** Fulfilment, time, payment and the customer's note. */
export function OrderInstructions({ order, showsAddress = false }: OrderInstructionsProps) {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const format = useFormatters();
  const { fulfilment, scheduledAt, paymentMethod, customerNote } = order;
  const schedule = scheduledAt ? format.dateTime(scheduledAt) : t('schedule.asSoonAsPossible');

  return (
    <View style={styles.list}>
      <InstructionRow
        icon={fulfilment === 'delivery' ? Bike : ShoppingBag}
        text={`${t(`fulfilment.${fulfilment}`)} · ${schedule}`}
      />
      {showsAddress && order.addressDetails ? (
        <InstructionRow icon={MapPin} text={order.addressDetails} />
      ) : null}
      {paymentMethod && (
        <InstructionRow
          icon={paymentMethod === 'cash' ? Banknote : Landmark}
          text={describePayment(order, t)}
        />
      )}
      {customerNote ? (
        <InstructionRow icon={MessageSquareText} text={customerNote} isHighlighted />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  list: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  highlighted: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.warningMuted,
  },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
}));
