import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@app/theme';
import { CazuelaIllustration, ComalIllustration } from '@components/illustrations';
import { Button, EmptyState } from '@components/ui';

import { hasActiveFilter, type DishFilters } from '../filters';
import { CravingButton } from './CravingButton';

const ILLUSTRATION_SIZE = 130;

interface NoDishesProps {
  filters: DishFilters;
  onClearFilters: () => void;
}

export function NoDishes({ filters, onClearFilters }: NoDishesProps) {
  const { t } = useTranslation('map');
  const { query } = filters;

  if (!hasActiveFilter(filters)) {
    return (
      <EmptyState
        illustration={<CazuelaIllustration size={ILLUSTRATION_SIZE} />}
        title={t('empty.title')}
        message={t('empty.message')}
        style={styles.compact}
      >
        <CravingButton />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={<ComalIllustration size={ILLUSTRATION_SIZE} />}
      title={query ? t('noResults.title', { query }) : t('noResults.filteredTitle')}
      message={t('empty.message')}
      style={styles.compact}
    >
      <CravingButton query={query} />
      <Button label={t('filters.clear')} variant="text" size="small" onPress={onClearFilters} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  compact: { gap: spacing.md, paddingVertical: 0, paddingHorizontal: 0 },
});
