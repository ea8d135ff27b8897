import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@app/theme';

import { IconButton } from './IconButton';
import { TitleBlock } from './TitleBlock';

/** A header does not scroll, so a larger title would take its space from the content. */
export const MAX_TITLE_SCALE = 1.4;
/** At the default text size. `AppBar` and the bars over the map and a dish's photo are shorter. */
const TAB_HEADER_HEIGHT = 68;

/** The distance from the top of the window that clears any screen's header. */
export function useHeaderClearance(): number {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  return insets.top + TAB_HEADER_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_TITLE_SCALE);
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

interface AppBarProps extends HeaderProps {
  leading?: ReactNode;
}

export function AppBar({ title, subtitle, leading, actions }: AppBarProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useTranslation();

  return (
    <View style={[styles.row, styles.appBar]}>
      <IconButton
        icon={ChevronLeft}
        iconSize={26}
        label={t('actions.back')}
        onPress={() => navigation.goBack()}
        style={styles.back}
      />
      {leading}
      <TitleBlock
        title={title}
        subtitle={subtitle}
        variant="heading3"
        numberOfLines={1}
        maxTitleScale={MAX_TITLE_SCALE}
      />
      {actions}
    </View>
  );
}

export function TabHeader({ title, subtitle, actions }: HeaderProps) {
  const styles = useStyles();

  return (
    <View style={[styles.row, styles.tabHeader]}>
      <TitleBlock
        title={title}
        subtitle={subtitle}
        variant="display3"
        subtitleVariant="body"
        numberOfLines={2}
        maxTitleScale={MAX_TITLE_SCALE}
      />
      {actions}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.gutter,
  },
  appBar: { paddingLeft: spacing.xs, paddingVertical: spacing.sm },
  back: { marginRight: -spacing.xs },
  tabHeader: {
    minHeight: TAB_HEADER_HEIGHT,
    paddingLeft: spacing.gutter,
    paddingVertical: spacing.md,
  },
}));
