import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@app/theme';

import { IconButton } from './IconButton';
import { TitleBlock } from './TitleBlock';

/** A header does not scroll, so a larger title would take its space from the content. */
const MAX_TITLE_SCALE = 1.4;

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
  tabHeader: { minHeight: 68, paddingLeft: spacing.gutter, paddingVertical: spacing.md },
}));
