import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
// eslint-disable-next-line no-restricted-syntax -- This is the wrapper that the rule refers to.
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { create } from 'zustand';

import { ToastOutlet } from './Toast';
import { useIsScreenCovered } from './useIsScreenCovered';

/** `presenting` lasts until the system reports the modal on screen, `dismissing` until it is gone. */
type Phase = 'hidden' | 'presenting' | 'presented' | 'dismissing' | 'dismissed';

/** Longer than the dismissal animation of iOS. */
const DISMISSAL_TIMEOUT_MS = 500;

const useDismissalStore = create(() => ({ count: 0 }));

function addToDismissalCount(delta: number): void {
  useDismissalStore.setState(({ count }) => ({ count: count + delta }));
}

/** Counts a dismissal in layout effects, so that a modal opening in the same commit sees it. */
function useDismissalTracking(phase: Phase): void {
  const isOnScreenRef = useRef(false);

  useLayoutEffect(() => {
    isOnScreenRef.current = phase === 'presented' || phase === 'dismissing';
    if (phase === 'dismissing') {
      addToDismissalCount(1);
      return () => addToDismissalCount(-1);
    }
  }, [phase]);

  // A modal that unmounts is dismissed with the same animation, but gets no `onDismiss`.
  useLayoutEffect(
    () => () => {
      if (isOnScreenRef.current && Platform.OS === 'ios') {
        addToDismissalCount(1);
        setTimeout(() => addToDismissalCount(-1), DISMISSAL_TIMEOUT_MS);
      }
    },
    [],
  );
}

interface QueuedModalProps {
  visible: boolean;
  animationType: 'fade' | 'none';
  /** Called by Android's back button. */
  onRequestClose: () => void;
  /** Called once the modal has left the screen, when a system picker can be presented. */
  onHidden?: () => void;
  children: ReactNode;
}

/**
 * An edge-to-edge modal that waits for other modals to finish closing. iOS silently drops a
 * presentation that starts during a dismissal, and React Native does not retry it.
 */
export function QueuedModal({ visible, onHidden, children, ...modalProps }: QueuedModalProps) {
  const [phase, setPhase] = useState<Phase>('hidden');
  // A modal is above every screen, including one that a link or a notification opens.
  const isCovered = useIsScreenCovered(visible);
  const shouldOpen = visible && !isCovered;
  const isBlocked = useDismissalStore(({ count }) => shouldOpen && count > 0);
  const isOpen = phase === 'presenting' || phase === 'presented';
  const notifyHidden = useEffectEvent(() => onHidden?.());

  if (isOpen && !shouldOpen) {
    // Only iOS animates the dismissal asynchronously and then calls `onDismiss`.
    setPhase(phase === 'presented' && Platform.OS === 'ios' ? 'dismissing' : 'dismissed');
  }

  useDismissalTracking(phase);

  useEffect(() => {
    if (phase === 'dismissed') {
      setPhase('hidden');
      notifyHidden();
    } else if (phase === 'hidden' && shouldOpen && useDismissalStore.getState().count === 0) {
      // On iOS the keyboard of the screen underneath would stay in front of the modal.
      Keyboard.dismiss();
      setPhase('presenting');
    }
  }, [isBlocked, phase, shouldOpen]);

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setPhase(current => (current === 'presenting' ? 'presented' : current))}
      onDismiss={() => setPhase(current => (current === 'dismissing' ? 'dismissed' : current))}
      {...modalProps}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        {children}
        {isOpen && <ToastOutlet />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
