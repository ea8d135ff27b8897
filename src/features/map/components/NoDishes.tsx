import { useTranslation } from 'react-i18next';

import { CazuelaIllustration, ComalIllustration } from '@components/illustrations';
import { Button, COMPACT_ILLUSTRATION_SIZE, EmptyState } from '@components/ui';

import { hasActiveFilter, type DishFilters } from '../filters';
import { CravingButton } from './CravingButton';

interface NoDishesProps {
  filters: DishFilters;
  /** Drops the illustration of a search, whose field and chips leave no room for it. */
  isCompact: boolean;
  onClearFilters: () => void;
}

export function NoDishes({ filters, isCompact, onClearFilters }: NoDishesProps) {
  const { t } = useTranslation('map');
  const { query } = filters;

  if (!hasActiveFilter(filters)) {
    return (
      <EmptyState
        illustration={<CazuelaIllustration size={COMPACT_ILLUSTRATION_SIZE} />}
        title={t('empty.title')}
        message={t('empty.message')}
        isCompact
      >
        <CravingButton />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration={!isCompact && <ComalIllustration size={COMPACT_ILLUSTRATION_SIZE} />}
      title={query ? t('noResults.title', { query }) : t('noResults.filteredTitle')}
      message={t('empty.message')}
      isCompact
    >
      <CravingButton query={query} />
      <Button label={t('filters.clear')} variant="text" size="small" onPress={onClearFilters} />
    </EmptyState>
  );
}
