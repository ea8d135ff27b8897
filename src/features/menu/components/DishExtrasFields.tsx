import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Flame from 'lucide-react-native/icons/flame';
import Leaf from 'lucide-react-native/icons/leaf';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@api/types';
import { spacing } from '@app/theme';
import type { Form } from '@components/form';
import { Chip, ChipGroup, Icon, ListGroup, ListRow, SectionHeader } from '@components/ui';

import { ALLERGENS, type DishFormValues } from '../dishSchema';
import { ChoiceGroupsField } from './ChoiceGroupsField';
import { SwitchCard } from './SwitchCard';

const SPICE_LEVELS = [0, 1, 2, 3] as const;

function hasExtras({ choiceGroups, allergens, isVegetarian, spiceLevel }: DishFormValues): boolean {
  return choiceGroups.length > 0 || allergens.length > 0 || isVegetarian || spiceLevel > 0;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function DishExtrasFields({ form }: { form: Form<DishFormValues> }) {
  const { t } = useTranslation(['menu', 'dishes']);
  const { values } = form;
  // It never collapses again, so that no invalid field can be hidden.
  const [isExpanded, setIsExpanded] = useState(hasExtras(values));

  function toggleAllergen(toggledAllergen: Schemas['Allergen']): void {
    const allergens = values.allergens.includes(toggledAllergen)
      ? values.allergens.filter(allergen => allergen !== toggledAllergen)
      : [...values.allergens, toggledAllergen];
    form.setValue('allergens', allergens);
  }

  if (!isExpanded) {
    return (
      <ListGroup>
        <ListRow
          icon={SlidersHorizontal}
          title={t('extras.title')}
          subtitle={t('extras.hint')}
          trailing={<Icon icon={ChevronDown} color="textSecondary" />}
          onPress={() => setIsExpanded(true)}
        />
      </ListGroup>
    );
  }
  return (
    <>
      <SectionHeader title={t('extras.title')} style={styles.section} />
      <ChoiceGroupsField
        groups={values.choiceGroups}
        onChange={groups => form.setValue('choiceGroups', groups)}
        error={form.getError('choiceGroups')}
      />
      <ChipGroup label={t('extras.spiceLevel')} style={styles.section}>
        {SPICE_LEVELS.map(level => (
          <Chip
            key={level}
            label={level === 0 ? t('extras.notSpicy') : t(`dishes:spiceLevels.${level}`)}
            icon={level === 0 ? undefined : Flame}
            selected={level === values.spiceLevel}
            onPress={() => form.setValue('spiceLevel', level)}
          />
        ))}
      </ChipGroup>
      <ChipGroup label={t('extras.allergens')} style={styles.allergens}>
        {ALLERGENS.map(allergen => (
          <Chip
            key={allergen}
            label={capitalizeText(t(`dishes:allergens.${allergen}`))}
            selected={values.allergens.includes(allergen)}
            onPress={() => toggleAllergen(allergen)}
          />
        ))}
      </ChipGroup>
      <SwitchCard
        icon={Leaf}
        label={t('extras.vegetarian')}
        value={values.isVegetarian}
        onValueChange={value => form.setValue('isVegetarian', value)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  allergens: { marginVertical: spacing.sm },
});
