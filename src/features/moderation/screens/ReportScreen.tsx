import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ReportReason } from '@api/endpoints/moderation';
import { useIsOffline } from '@api/useIsOffline';
import { i18n } from '@app/i18n';
import type { ScreenProps } from '@app/navigation/routes';
import { DiscardChangesDialog, optionalText, useForm } from '@components/form';
import {
  AppBar,
  Button,
  EmptyState,
  FormScreen,
  Notice,
  Screen,
  SectionHeader,
  StickyBar,
  TextField,
} from '@components/ui';

import { ReportReasonList } from '../components/ReportReasonList';
import { useCreateReport } from '../hooks/useCreateReport';

const MAX_DETAILS_LENGTH = 500;

const reportSchema = z
  .object({
    reason: z.custom<ReportReason | null>().pipe(
      z.custom<ReportReason>(Boolean, {
        error: () => i18n.t('moderation:report.reasonRequired'),
      }),
    ),
    details: optionalText(MAX_DETAILS_LENGTH),
  })
  .refine(({ reason, details }) => reason !== 'other' || details !== null, {
    path: ['details'],
    error: () => i18n.t('moderation:report.detailsRequired'),
  });

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>) {
  const { targetType, targetId } = route.params;
  const { t } = useTranslation(['moderation', 'common']);
  const isOffline = useIsOffline();
  const report = useCreateReport();
  const form = useForm({
    schema: reportSchema,
    initialValues: { reason: null, details: '' },
    onSubmit: values => report.mutateAsync({ targetType, targetId, ...values }),
  });
  const header = <AppBar title={t(`report.titles.${targetType}`)} />;

  if (report.isSuccess) {
    return (
      <Screen
        scroll
        header={header}
        footer={
          <StickyBar>
            <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
          </StickyBar>
        }
      >
        <EmptyState
          icon={ShieldCheck}
          title={t('report.sentTitle')}
          message={t('report.sentMessage')}
        />
      </Screen>
    );
  }

  return (
    <FormScreen
      header={header}
      error={form.submitError}
      footer={
        <Button
          label={t('report.submit')}
          loading={form.isSubmitting}
          disabled={isOffline || !form.values.reason}
          onPress={form.submit}
        />
      }
    >
      <SectionHeader title={t('report.question')} subtitle={t('report.privacy')} />
      <ReportReasonList
        targetType={targetType}
        value={form.values.reason}
        onChange={reason => form.setValue('reason', reason)}
      />
      <TextField
        label={t('report.details')}
        placeholder={t('report.detailsPlaceholder')}
        multiline
        maxCharacters={MAX_DETAILS_LENGTH}
        {...form.getFieldProps('details')}
      />
      <Notice tone="warning" icon={Phone} message={t('report.emergency')} />
      <DiscardChangesDialog when={form.hasUnsavedChanges && form.values.details !== ''} />
    </FormScreen>
  );
}
