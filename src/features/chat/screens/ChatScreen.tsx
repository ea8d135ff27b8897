import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Order } from '@api/endpoints/orders';
import { isSameRoute } from '@app/navigation/isSameRoute';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { QueryState } from '@components/QueryState';
import { AppBar, Avatar, Divider, IconButton, Screen } from '@components/ui';
import { useOrder } from '@features/orders/hooks/useOrder';
import { useOrderTexts } from '@features/orders/hooks/useOrderTexts';

import { ChatScreenSkeleton } from '../components/ChatSkeleton';
import { Conversation } from '../components/Conversation';

function ChatHeader({ order }: { order: Order }) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const { counterpartName, title } = useOrderTexts(order);

  // `popTo` would also match another order's screen, and discard everything above it.
  function openOrder(): void {
    const params = { orderId: order.id };
    if (isSameRoute(navigation.getState().routes.at(-2), { name: 'OrderDetail', params })) {
      navigation.goBack();
    } else {
      navigation.push('OrderDetail', params);
    }
  }

  return (
    <AppBar
      leading={<Avatar name={order.counterpart.name} uri={order.counterpart.avatarUrl} size={40} />}
      title={counterpartName}
      subtitle={t('subtitle', { reference: order.reference, title })}
      actions={
        <IconButton
          icon={ReceiptText}
          label={t('viewOrder')}
          variant="surface"
          onPress={openOrder}
        />
      }
    />
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { t } = useTranslation('chat');
  const insets = useSafeAreaInsets();
  const orderQuery = useOrder(route.params.orderId);

  return (
    // The open keyboard covers the home indicator, so the composer gives that inset back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <QueryState
        query={orderQuery}
        skeleton={<ChatScreenSkeleton />}
        renderFallback={fallback => (
          <Screen header={<AppBar title={t('title')} />}>{fallback}</Screen>
        )}
      >
        {order => (
          <Screen
            header={
              <>
                <ChatHeader order={order} />
                <Divider />
              </>
            }
          >
            <Conversation key={order.id} order={order} />
          </Screen>
        )}
      </QueryState>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
