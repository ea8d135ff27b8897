import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import type { MenuDish } from '@api/endpoints/menu';
import { useIsOffline } from '@api/useIsOffline';
import { useForm } from '@components/form';
import { Button, Chip, ChipGroup, Sheet, TextField, useToast } from '@components/ui';

import { getSuggestedPortions, portionsField } from '../dishSchema';
import { useDishAvailability } from '../hooks/useOwnDishes';

const COMMON_COUNTS = ['5', '10', '20', '30'];

const schema = z.object({ portionsLeft: portionsField });

interface PublishDishSheetProps {
  dish: MenuDish;
  onClose: () => void;
}

export function PublishDishSheet({ dish, onClose }: PublishDishSheetProps) {
  const { t } = useTranslation('menu');
  const isOffline = useIsOffline();
  const showToast = useToast();
  const { setPortionsLeft } = useDishAvailability(dish);
  const form = useForm({
    schema,
    initialValues: { portionsLeft: getSuggestedPortions(dish) },
    onSubmit: async ({ portionsLeft }) => {
      await setPortionsLeft(portionsLeft);
      onClose();
      showToast({ message: t('dish.published'), tone: 'success' });
    },
  });

  return (
    <Sheet
      visible
      onClose={onClose}
      overline={dish.title}
      title={t('portions.question')}
      error={form.submitError}
      footer={
        <Button
          label={t('publish')}
          loading={form.isSubmitting}
          disabled={isOffline}
          onPress={form.submit}
        />
      }
    >
      <TextField
        label={t('portions.label')}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        {...form.getFieldProps('portionsLeft')}
      />
      <ChipGroup>
        {COMMON_COUNTS.map(count => (
          <Chip
            key={count}
            label={count}
            selected={count === form.values.portionsLeft}
            onPress={() => form.setValue('portionsLeft', count)}
            style={styles.chip}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1, flexBasis: 0, justifyContent: 'center' } });
