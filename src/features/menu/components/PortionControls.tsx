import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MenuDish } from '@api/endpoints/menu';
import { spacing } from '@app/theme';
import { Button, Notice, Stepper } from '@components/ui';

import { MAX_PORTION_COUNT } from '../dishSchema';
import { usePortionCounter } from '../hooks/usePortionCounter';

interface PortionControlsProps {
  dish: MenuDish;
  disabled: boolean;
  /** Displayed opposite the stepper. */
  children: ReactNode;
}

export function PortionControls({ dish, disabled, children }: PortionControlsProps) {
  const { t } = useTranslation(['menu', 'common']);
  const { count, unconfirmedDelta, adjustCount, retryChange, discardChange } =
    usePortionCounter(dish);

  return (
    <>
      <View style={styles.row}>
        {children}
        <Stepper
          label={t('row.portions', { title: dish.title })}
          value={count}
          max={MAX_PORTION_COUNT}
          disabled={disabled || unconfirmedDelta !== null}
          onChange={nextCount => adjustCount(nextCount - count)}
        />
      </View>
      {unconfirmedDelta !== null && (
        <>
          <Notice
            tone="error"
            message={t('portions.unconfirmed', {
              delta: `${unconfirmedDelta > 0 ? '+' : ''}${unconfirmedDelta}`,
            })}
          />
          <View style={styles.row}>
            <Button
              label={t('portions.discard')}
              variant="text"
              size="small"
              onPress={discardChange}
            />
            <Button
              label={t('common:actions.retry')}
              variant="secondary"
              size="small"
              disabled={disabled}
              onPress={retryChange}
            />
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
