import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { createStyles } from '@app/theme';
import { Chip } from '@components/ui';

const IDEA_NAMES = ['chilaquiles', 'soup', 'pozole', 'setMeal'] as const;

interface CravingIdeasProps {
  text: string;
  onSelect: (text: string) => void;
}

/** Hidden once the user writes their own text, so that a tap cannot overwrite it. */
export function CravingIdeas({ text, onSelect }: CravingIdeasProps) {
  const { t } = useTranslation('cravings');
  const styles = useStyles();
  const ideas = IDEA_NAMES.map(name => ({
    label: t(`form.ideas.${name}.label`),
    text: t(`form.ideas.${name}.text`),
  }));

  if (text !== '' && !ideas.some(idea => idea.text === text)) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {ideas.map(idea => (
        <Chip
          key={idea.label}
          label={idea.label}
          selected={idea.text === text}
          onPress={() => onSelect(idea.text)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  scroll: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
