import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@app/theme';

import { QueuedModal } from './QueuedModal';

interface ModalOverlayProps {
  visible: boolean;
  /** Called by a tap on the scrim and by Android's back button. */
  onDismiss: () => void;
  onHidden?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ModalOverlay({ visible, onDismiss, onHidden, style, children }: ModalOverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <QueuedModal
      visible={visible}
      animationType="fade"
      onRequestClose={onDismiss}
      onHidden={onHidden}
    >
      <Pressable
        accessible={false}
        focusable={false}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      {/* The open keyboard covers the home indicator, so the content gives that inset back. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, style]}
      >
        {children}
      </KeyboardAvoidingView>
    </QueuedModal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim, outlineStyle: 'solid', outlineWidth: 0 },
  container: { flex: 1 },
}));
