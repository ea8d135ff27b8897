import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@app/theme';
import { Chip, ChipGroup, FieldError, Text } from '@components/ui';

import {
  getGroupError,
  hasGroupNamed,
  MAX_GROUP_COUNT,
  type ChoiceGroupValues,
} from '../choiceGroups';
import { ChoiceGroupEditor } from './ChoiceGroupEditor';

const SUGGESTION_KEYS = ['soup', 'side', 'stew', 'drink'] as const;
const BLANK_GROUP: ChoiceGroupValues = { name: '', options: ['', ''], defaultIndex: 0 };

interface ChoiceGroupsFieldProps {
  groups: ChoiceGroupValues[];
  onChange: (groups: ChoiceGroupValues[]) => void;
  /** Displayed only when no group has an error of its own. */
  error: string | undefined;
}

export function ChoiceGroupsField({ groups, onChange, error }: ChoiceGroupsFieldProps) {
  const { t } = useTranslation('menu');
  const groupErrors = groups.map(
    (group, index) => error && getGroupError(group, groups.slice(0, index)),
  );
  const suggestions = SUGGESTION_KEYS.map(key => ({
    name: t(`choices.suggestions.${key}.name`),
    options: [t(`choices.suggestions.${key}.first`), t(`choices.suggestions.${key}.second`)],
    defaultIndex: 0,
  })).filter(({ name }) => !hasGroupNamed(groups, name));

  function replaceGroup(groupIndex: number, changedGroup: ChoiceGroupValues): void {
    onChange(groups.map((group, index) => (index === groupIndex ? changedGroup : group)));
  }

  function removeGroup(groupIndex: number): void {
    onChange(groups.filter((_group, index) => index !== groupIndex));
  }

  return (
    <View style={styles.field}>
      <View style={styles.titles}>
        <Text variant="label">{t('choices.title')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('choices.hint')}
        </Text>
      </View>
      {groups.map((group, index) => (
        <ChoiceGroupEditor
          key={index}
          group={group}
          groupNumber={index + 1}
          error={groupErrors[index]}
          onChange={changedGroup => replaceGroup(index, changedGroup)}
          onRemove={() => removeGroup(index)}
        />
      ))}
      {!groupErrors.some(Boolean) && <FieldError message={error} />}
      {groups.length < MAX_GROUP_COUNT && (
        <ChipGroup>
          {[...suggestions, BLANK_GROUP].map(group => (
            <Chip
              key={group.name}
              label={group.name || t('choices.custom')}
              icon={Plus}
              onPress={() => onChange([...groups, group])}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  titles: { gap: spacing.xxs },
});
