import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { createStyles } from '@app/theme';

// An inline `handleComponent` would remount on each render and take the focus from its text field.
const HeaderContext = createContext<ReactNode>(null);

interface SheetFrameProps extends Pick<
  BottomSheetProps,
  'index' | 'snapPoints' | 'animatedPosition' | 'onChange' | 'onAnimate'
> {
  ref: Ref<BottomSheet>;
  /** Part of the handle: dragging it moves the sheet. */
  header: ReactNode;
  children: ReactNode;
}

export function SheetFrame({ header, ...sheetProps }: SheetFrameProps) {
  return (
    <HeaderContext value={header}>
      <BottomSheet
        // The defaults merge the whole sheet into one element for screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enableDynamicSizing={false}
        // With this gesture, the sheet locks its list at offset 0 below the highest snap point,
        // which would undo the scroll to a selected kitchen.
        enableContentPanningGesture={false}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        {...sheetProps}
      />
    </HeaderContext>
  );
}

function SheetHandle() {
  const styles = useStyles();

  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
      {use(HeaderContext)}
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  handle: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  indicator: {
    alignSelf: 'center',
    width: 48,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  background: {
    borderTopWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    pointerEvents: 'none',
    ...shadows.elevation4,
  },
}));
