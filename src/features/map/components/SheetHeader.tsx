import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { KitchenPin } from '@api/endpoints/kitchens';
import { spacing } from '@app/theme';
import { IconButton, Text, TextField } from '@components/ui';

import { MAX_QUERY_LENGTH } from '../filters';

/** The header does not scroll, so larger text would leave no room for the list. */
const MAX_FONT_SCALE = 1.5;

interface SheetHeaderProps {
  pins: KitchenPin[] | undefined;
  /** Null shows the title instead of the search field. */
  searchText: string | null;
  isExpanded: boolean;
  onSearchTextChange: (text: string | null) => void;
  onExpandedChange: (isExpanded: boolean) => void;
}

export function SheetHeader({
  pins,
  searchText,
  isExpanded,
  onSearchTextChange,
  onExpandedChange,
}: SheetHeaderProps) {
  const { t } = useTranslation('map');

  if (searchText !== null) {
    return (
      <View style={styles.row}>
        <TextField
          label={t('search.label')}
          hideLabel
          placeholder={t('search.placeholder')}
          icon={Search}
          value={searchText}
          onChangeText={onSearchTextChange}
          onFocus={() => onExpandedChange(true)}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          style={styles.fill}
        />
        <IconButton
          icon={X}
          label={t('search.close')}
          variant="tinted"
          onPress={() => onSearchTextChange(null)}
        />
      </View>
    );
  }

  const dishCount = pins?.reduce((sum, pin) => sum + pin.dishCount, 0);
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <Text variant="heading2" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('sheet.title')}
        </Text>
        {pins && dishCount ? (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {`${t('sheet.dishCount', { count: dishCount })} · ${t('sheet.kitchenCount', { count: pins.length })}`}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon={Search}
        label={t('search.label')}
        variant="surface"
        onPress={() => onSearchTextChange('')}
      />
      <IconButton
        icon={isExpanded ? ChevronDown : ChevronUp}
        label={t(isExpanded ? 'sheet.collapse' : 'sheet.expand')}
        variant="surface"
        onPress={() => onExpandedChange(!isExpanded)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  fill: { flex: 1 },
});
