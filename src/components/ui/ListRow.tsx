import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, motion, type Tone } from '@app/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { Icon, IconTile, type IconComponent } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { TitleBlock } from './TitleBlock';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  /** Truncates the title and the subtitle. */
  numberOfLines?: number;
  /** Replaces the chevron of a pressable row. `false` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** For a row that shows and hides the content under it. */
  isExpanded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'primary',
  leading,
  value,
  numberOfLines,
  trailing,
  onPress,
  isExpanded,
  style,
}: ListRowProps) {
  const styles = useStyles();
  const rowStyle = [styles.row, style];
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <TitleBlock
        title={title}
        subtitle={subtitle}
        variant="title"
        numberOfLines={numberOfLines}
        color={tone === 'error' ? 'error' : 'textPrimary'}
      />
      {value ? (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon icon={ChevronRight} size={18} color="textSecondary" />)}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <PressableScale
      accessibilityLabel={value ? `${title}, ${value}` : title}
      accessibilityHint={subtitle}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      pressedScale={motion.pressedScale.row}
      style={rowStyle}
    >
      {content}
    </PressableScale>
  );
}

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

export function ListGroup({ title, children }: ListGroupProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {title ? (
        <Text accessibilityRole="header" variant="label" color="textSecondary" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Card padding="none" style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    gap: spacing.md,
    paddingVertical: spacing.md - 2,
  },
  value: { maxWidth: '40%' },
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
