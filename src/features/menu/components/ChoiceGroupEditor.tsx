import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@app/theme';
import {
  Button,
  Card,
  FieldError,
  Icon,
  IconButton,
  PressableScale,
  Text,
  TextField,
} from '@components/ui';

import {
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
  removeOption,
  type ChoiceGroupValues,
} from '../choiceGroups';

interface GroupProps {
  group: ChoiceGroupValues;
  groupNumber: number;
  onChange: (group: ChoiceGroupValues) => void;
}

interface ChoiceGroupEditorProps extends GroupProps {
  error: string | undefined;
  onRemove: () => void;
}

export function ChoiceGroupEditor({ error, onRemove, ...groupProps }: ChoiceGroupEditorProps) {
  const { t } = useTranslation('menu');
  const { group, groupNumber, onChange } = groupProps;

  return (
    <Card style={styles.card}>
      <TextField
        label={t('choices.name', { number: groupNumber })}
        placeholder={t('choices.namePlaceholder')}
        value={group.name}
        onChangeText={name => onChange({ ...group, name })}
        returnKeyType="done"
        trailing={
          <IconButton
            icon={Trash}
            label={t('choices.removeGroup', { number: groupNumber })}
            onPress={onRemove}
            style={styles.trailingButton}
          />
        }
      />
      <Text variant="caption" color="textSecondary">
        {t('choices.defaultHint')}
      </Text>
      {group.options.map((option, index) => (
        <OptionRow key={index} option={option} index={index} {...groupProps} />
      ))}
      <FieldError message={error} />
      {group.options.length < MAX_OPTION_COUNT && (
        <Button
          label={t('choices.addOption')}
          icon={Plus}
          variant="text"
          size="small"
          onPress={() => onChange({ ...group, options: [...group.options, ''] })}
          style={styles.addButton}
        />
      )}
    </Card>
  );
}

interface OptionRowProps extends GroupProps {
  option: string;
  index: number;
}

function OptionRow({ option, index, group, groupNumber, onChange }: OptionRowProps) {
  const { t } = useTranslation('menu');
  const isDefault = index === group.defaultIndex;
  const placeholder = t('choices.option', { number: index + 1 });
  const optionName = option.trim() || placeholder;

  function changeText(text: string): void {
    const options = [...group.options];
    options[index] = text;
    onChange({ ...group, options });
  }

  return (
    <View style={styles.option}>
      <PressableScale
        accessibilityRole="radio"
        accessibilityLabel={t('choices.defaultOption', { option: optionName })}
        aria-checked={isDefault}
        onPress={() => onChange({ ...group, defaultIndex: index })}
        style={styles.radio}
      >
        <Icon
          icon={isDefault ? CircleCheck : Circle}
          size={24}
          color={isDefault ? 'textAccent' : 'textSecondary'}
        />
      </PressableScale>
      <TextField
        hideLabel
        label={t('choices.optionLabel', { number: index + 1, groupNumber })}
        placeholder={placeholder}
        value={option}
        onChangeText={changeText}
        returnKeyType="done"
        style={styles.optionField}
        trailing={
          group.options.length > MIN_OPTION_COUNT && (
            <IconButton
              icon={X}
              label={t('choices.removeOption', { option: optionName })}
              onPress={() => onChange(removeOption(group, index))}
              style={styles.trailingButton}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  trailingButton: { marginRight: -spacing.md },
  option: { flexDirection: 'row', alignItems: 'center' },
  radio: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingLeft: spacing.xs,
  },
  optionField: { flex: 1 },
  addButton: { alignSelf: 'flex-start', marginLeft: -spacing.xs },
});
