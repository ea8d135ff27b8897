import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@api/ApiError';
import type { LastMenu } from '@api/endpoints/menu';
import { useIsOffline } from '@api/useIsOffline';
import { useFormatters } from '@app/i18n';
import { Button, ListRow, Photo, Sheet, Text } from '@components/ui';
import { formatMoney } from '@utils/money';

import { useRepeatLastMenu } from '../hooks/useLastMenu';

interface RepeatMenuSheetProps {
  lastMenu: LastMenu;
  onClose: () => void;
}

export function RepeatMenuSheet({ lastMenu, onClose }: RepeatMenuSheetProps) {
  const { t } = useTranslation('menu');
  const format = useFormatters();
  const isOffline = useIsOffline();
  const repetition = useRepeatLastMenu();

  return (
    <Sheet
      visible
      onClose={onClose}
      overline={format.day(parseISO(lastMenu.menuDate))}
      title={t('repeat.title')}
      error={repetition.error && getErrorMessage(repetition.error)}
      footer={
        <Button
          label={t('repeat.confirm', { count: lastMenu.dishes.length })}
          loading={repetition.isPending}
          disabled={isOffline}
          onPress={() => repetition.mutate(undefined, { onSuccess: onClose })}
        />
      }
    >
      <Text color="textSecondary">{t('repeat.hint')}</Text>
      <View>
        {lastMenu.dishes.map(dish => (
          <ListRow
            key={dish.id}
            title={dish.title}
            subtitle={`${t('portionCount', { count: dish.initialPortionCount })} · ${formatMoney(dish.priceMxn)}`}
            leading={<Photo uri={dish.thumbnailUrl} size={52} />}
          />
        ))}
      </View>
    </Sheet>
  );
}
