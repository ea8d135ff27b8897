import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useRole } from '@app/store/roleStore';
import { spacing } from '@app/theme';
import { Card, SectionHeader } from '@components/ui';

import { ScorePicker } from './ScorePicker';

interface ReviewPromptProps {
  orderId: string;
  counterpartName: string | null;
}

export function ReviewPrompt({ orderId, counterpartName }: ReviewPromptProps) {
  const { t } = useTranslation('reviews');
  const navigation = useAppNavigation();
  const role = useRole();
  const title = counterpartName
    ? t('prompt.title', { name: counterpartName })
    : t('prompt.titleWithoutName');

  return (
    <Card style={styles.card}>
      <SectionHeader title={title} subtitle={t('prompt.message')} />
      <ScorePicker
        label={title}
        targetType={role === 'cook' ? 'customer' : 'kitchen'}
        value={null}
        faceSize={32}
        onChange={score => navigation.navigate('ReviewForm', { orderId, score })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
