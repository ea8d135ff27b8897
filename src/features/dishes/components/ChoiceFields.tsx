import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@api/types';
import { spacing } from '@app/theme';
import { Chip, ChipGroup, FieldError, SectionHeader } from '@components/ui';

import { getSelectedOption, type OrderChoice } from '../orderDraft';

interface ChoiceFieldsProps {
  groups: Schemas['ChoiceGroup'][];
  value: OrderChoice[];
  onChange: (value: OrderChoice[]) => void;
}

export function ChoiceFields({ groups, value, onChange }: ChoiceFieldsProps) {
  const { t } = useTranslation('dishes');

  if (groups.length === 0) {
    return null;
  }

  function selectOption(name: string, option: string): void {
    onChange([...value.filter(choice => choice.name !== name), { name, option }]);
  }

  return (
    <View style={styles.section}>
      <SectionHeader title={t('choices.title')} />
      {groups.map(group => {
        const selectedOption = getSelectedOption(group, value);
        const isOffered = group.options.includes(selectedOption);
        return (
          <View key={group.name} style={styles.group}>
            <ChipGroup label={group.name}>
              {group.options.map(option => (
                <Chip
                  key={option}
                  label={option}
                  selected={option === selectedOption}
                  onPress={() => selectOption(group.name, option)}
                />
              ))}
            </ChipGroup>
            {!isOffered && (
              <FieldError message={t('choices.removed', { option: selectedOption })} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md }, group: { gap: spacing.sm } });
