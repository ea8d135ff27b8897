import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@app/theme';
import { ErrorIllustration } from '@components/illustrations';

import { Button, type ButtonProps } from './Button';
import { FadeInView } from './FadeInView';
import { IconTile, type IconComponent } from './Icon';
import { Text } from './Text';

export const COMPACT_ILLUSTRATION_SIZE = 130;

export interface EmptyStateProps {
  title: string;
  message?: string;
  illustration?: ReactNode;
  icon?: IconComponent;
  action?: ButtonProps;
  /** Drops the outer padding, for a short container such as a bottom sheet. */
  isCompact?: boolean;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  title,
  message,
  illustration,
  icon,
  action,
  isCompact = false,
  children,
  style,
}: EmptyStateProps) {
  const styles = useStyles();

  return (
    <FadeInView style={[styles.container, isCompact && styles.compact, style]}>
      {icon ? <IconTile icon={icon} size={96} shape="circle" /> : illustration}
      <View style={styles.texts}>
        <Text variant="heading2" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button size="medium" {...action} />}
      {children}
    </FadeInView>
  );
}

interface ErrorStateProps {
  message?: string;
  onRetry: () => void;
  isCompact?: boolean;
}

export function ErrorState({ message, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      illustration={<ErrorIllustration size={isCompact ? COMPACT_ILLUSTRATION_SIZE : undefined} />}
      isCompact={isCompact}
      title={t('errors.loadTitle')}
      message={message ?? t('errors.loadMessage')}
      action={{ label: t('actions.retry'), icon: RotateCw, variant: 'secondary', onPress: onRetry }}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xl,
  },
  compact: { gap: spacing.md, paddingHorizontal: 0, paddingVertical: 0 },
  texts: { maxWidth: 300, gap: spacing.sm - 2 },
}));
