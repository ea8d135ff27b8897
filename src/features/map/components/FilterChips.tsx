import Bike from 'lucide-react-native/icons/bike';
import Leaf from 'lucide-react-native/icons/leaf';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '@components/ui';
import { formatMoney } from '@utils/money';

import { PRICE_LIMITS_MXN, type DishFilters } from '../filters';

interface FilterChipsProps {
  filters: DishFilters;
  onChange: (changes: DishFilters) => void;
}

export function FilterChips({
  filters: { deliversToMe, isVegetarian, maxPriceMxn },
  onChange,
}: FilterChipsProps) {
  const { t } = useTranslation('map');

  return (
    <ChipScroller>
      <Chip
        icon={Bike}
        label={t('filters.deliversToMe')}
        selected={deliversToMe}
        onPress={() => onChange({ deliversToMe: deliversToMe ? undefined : true })}
      />
      <Chip
        icon={Leaf}
        label={t('filters.vegetarian')}
        selected={isVegetarian}
        onPress={() => onChange({ isVegetarian: isVegetarian ? undefined : true })}
      />
      {PRICE_LIMITS_MXN.map(limit => (
        <Chip
          key={limit}
          label={t('filters.maxPrice', { price: formatMoney(limit) })}
          selected={limit === maxPriceMxn}
          onPress={() => onChange({ maxPriceMxn: limit === maxPriceMxn ? undefined : limit })}
        />
      ))}
    </ChipScroller>
  );
}
