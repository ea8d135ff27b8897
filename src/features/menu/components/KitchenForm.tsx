import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OwnKitchen } from '@api/endpoints/menu';
import { useIsOffline } from '@api/useIsOffline';
import { useArea } from '@app/store/locationStore';
import { spacing } from '@app/theme';
import { DiscardChangesDialog, useForm } from '@components/form';
import { ComalIllustration } from '@components/illustrations';
import { AppBar, Button, Card, FormScreen, SectionHeader, Text, TextField } from '@components/ui';
import { AddressDetailsField } from '@features/addresses/components/AddressDetailsField';

import { useSaveKitchen } from '../hooks/useOwnKitchen';
import {
  buildKitchenValues,
  kitchenSchema,
  MAX_BIO_LENGTH,
  MAX_NAME_LENGTH,
} from '../kitchenSchema';
import { DeliveryFields } from './DeliveryFields';
import { KitchenPinField } from './KitchenPinField';
import { ServingHoursFields } from './ServingHoursFields';

interface KitchenFormProps {
  kitchen?: OwnKitchen;
  onSaved: () => void;
}

export function KitchenForm({ kitchen, onSaved }: KitchenFormProps) {
  const { t } = useTranslation(['menu', 'common']);
  const area = useArea();
  const isOffline = useIsOffline();
  const { mutateAsync: saveKitchen } = useSaveKitchen();
  const form = useForm({
    schema: kitchenSchema,
    initialValues: buildKitchenValues(kitchen, area),
    onSubmit: async body => {
      await saveKitchen(body);
      onSaved();
    },
  });

  return (
    <FormScreen
      header={<AppBar title={t(kitchen ? 'kitchen.editTitle' : 'kitchen.newTitle')} />}
      // The map can be out of view, so its error is repeated beside the button.
      error={form.submitError && (form.getError('isPinConfirmed') ?? form.submitError)}
      footer={
        <Button
          label={t(kitchen ? 'common:actions.save' : 'kitchen.create')}
          loading={form.isSubmitting}
          disabled={isOffline}
          onPress={form.submit}
        />
      }
    >
      {!kitchen && <SetupIntroduction />}
      <TextField
        label={t('kitchen.name')}
        placeholder={t('kitchen.namePlaceholder')}
        maxCharacters={MAX_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.focusField('bio')}
        {...form.getFieldProps('name')}
      />
      <TextField
        label={t('kitchen.bio')}
        placeholder={t('kitchen.bioPlaceholder')}
        maxCharacters={MAX_BIO_LENGTH}
        multiline
        {...form.getFieldProps('bio')}
      />
      <SectionHeader
        title={t('kitchen.location')}
        subtitle={t('kitchen.publicPin')}
        style={styles.section}
      />
      <KitchenPinField form={form} kitchen={kitchen} />
      <AddressDetailsField
        hint={t('kitchen.addressHint')}
        {...form.getFieldProps('addressDetails')}
      />
      <SectionHeader title={t('kitchen.service')} style={styles.section} />
      <DeliveryFields form={form} />
      <ServingHoursFields form={form} />
      <DiscardChangesDialog when={form.hasUnsavedChanges} />
    </FormScreen>
  );
}

function SetupIntroduction() {
  const { t } = useTranslation('menu');

  return (
    <Card tone="primary" padding="small" style={styles.introduction}>
      <ComalIllustration size={84} />
      <View style={styles.introductionTexts}>
        <Text variant="heading4">{t('kitchen.introTitle')}</Text>
        <Text color="textSecondary">{t('kitchen.introMessage')}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  introductionTexts: { flex: 1, gap: spacing.xxs },
});
