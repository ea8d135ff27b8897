import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import type { Proposal } from '@api/endpoints/cravings';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { Avatar, ListGroup, ListRow } from '@components/ui';
import { formatMoney } from '@utils/money';

import { IconNote } from './IconNote';

/** Every kitchen that applied has seen the pin, whatever became of its proposal. */
export function PinViewers({ proposals }: { proposals: Proposal[] }) {
  const { t } = useTranslation('cravings');
  const navigation = useAppNavigation();

  if (proposals.length === 0) {
    return null;
  }
  // A list would only repeat the proposal cards above it.
  if (proposals.every(({ status }) => status === 'pending')) {
    return (
      <IconNote
        icon={ShieldCheck}
        text={t('detail.pendingPinViewers', { count: proposals.length })}
      />
    );
  }
  return (
    <ListGroup title={t('detail.pinViewers', { count: proposals.length })}>
      {proposals.map(({ kitchen, status, totalMxn }) => (
        <ListRow
          key={kitchen.id}
          title={kitchen.name || t('deletedKitchen')}
          subtitle={`${t(`proposal.status.${status}`)} · ${formatMoney(totalMxn)}`}
          leading={<Avatar name={kitchen.name} uri={kitchen.avatarUrl} size={40} />}
          onPress={
            kitchen.name
              ? () => navigation.navigate('KitchenDetail', { kitchenId: kitchen.id })
              : undefined
          }
        />
      ))}
    </ListGroup>
  );
}
