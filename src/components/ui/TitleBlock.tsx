import { View } from 'react-native';

import { createStyles, type ColorToken, type TextVariant } from '@app/theme';

import { MAX_FONT_SCALE, Text } from './Text';

interface TitleBlockProps {
  title: string;
  subtitle?: string;
  variant: TextVariant;
  subtitleVariant?: TextVariant;
  color?: ColorToken;
  numberOfLines?: number;
  maxTitleScale?: number;
}

/** A title over its subtitle, filling the free width of a row. */
export function TitleBlock({
  title,
  subtitle,
  variant,
  subtitleVariant = 'bodySmall',
  color,
  numberOfLines,
  maxTitleScale = MAX_FONT_SCALE,
}: TitleBlockProps) {
  const styles = useStyles();

  return (
    <View style={styles.block}>
      <Text
        variant={variant}
        color={color}
        numberOfLines={numberOfLines}
        maxFontSizeMultiplier={maxTitleScale}
        accessibilityRole={variant === 'title' ? undefined : 'header'}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant={subtitleVariant} color="textSecondary" numberOfLines={numberOfLines}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(() => ({
  block: { flex: 1 },
}));
