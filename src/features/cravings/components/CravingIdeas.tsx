import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '@components/ui';

const IDEA_NAMES = ['chilaquiles', 'soup', 'pozole', 'setMeal'] as const;

interface CravingIdeasProps {
  text: string;
  onSelect: (text: string) => void;
}

/** Hidden once the user writes their own text, so that a tap cannot overwrite it. */
export function CravingIdeas({ text, onSelect }: CravingIdeasProps) {
  const { t } = useTranslation('cravings');
  const ideas = IDEA_NAMES.map(name => ({
    label: t(`form.ideas.${name}.label`),
    text: t(`form.ideas.${name}.text`),
  }));

  if (text !== '' && !ideas.some(idea => idea.text === text)) {
    return null;
  }
  return (
    <ChipScroller>
      {ideas.map(idea => (
        <Chip
          key={idea.label}
          label={idea.label}
          selected={idea.text === text}
          onPress={() => onSelect(idea.text)}
        />
      ))}
    </ChipScroller>
  );
}
