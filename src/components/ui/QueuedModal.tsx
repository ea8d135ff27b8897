import {
  useEffect,
  useEffectEvent,
  useId,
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
/** Longer than the presentation animation of iOS. */
const PRESENTATION_TIMEOUT_MS = 1000;

const useModalStore = create(() => ({
  /** The modals that should be open, oldest request first. */
  requestIds: [] as string[],
  /** Counts iOS modals from the start of their presentation to the end of their dismissal. */
  onScreenCount: 0,
}));

function addToOnScreenCount(delta: number): void {
  useModalStore.setState(({ onScreenCount }) => ({ onScreenCount: onScreenCount + delta }));
}

/** True while `isRequested`, unless another modal was requested later and still is. */
function useIsLatestRequest(isRequested: boolean): boolean {
  const requestId = useId();

  useLayoutEffect(() => {
    if (!isRequested) return undefined;
    useModalStore.setState(({ requestIds }) => ({ requestIds: [...requestIds, requestId] }));
    return () =>
      useModalStore.setState(({ requestIds }) => ({
        requestIds: requestIds.filter(id => id !== requestId),
      }));
  }, [isRequested, requestId]);

  return useModalStore(({ requestIds }) => isRequested && requestIds.at(-1) === requestId);
}

/** Counts the modal in layout effects, so that a modal opening in the same commit sees it. */
function useOnScreenTracking(phase: Phase): void {
  const wasPresentedRef = useRef(false);

  useLayoutEffect(() => {
    wasPresentedRef.current = phase === 'presented' || phase === 'dismissing';
    if (Platform.OS === 'ios' && phase !== 'hidden' && phase !== 'dismissed') {
      addToOnScreenCount(1);
      return () => addToOnScreenCount(-1);
    }
  }, [phase]);

  // A modal that unmounts is dismissed with the same animation, but gets no `onDismiss`.
  useLayoutEffect(
    () => () => {
      if (wasPresentedRef.current && Platform.OS === 'ios') {
        addToOnScreenCount(1);
        setTimeout(() => addToOnScreenCount(-1), DISMISSAL_TIMEOUT_MS);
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
 * An edge-to-edge modal. iOS silently drops a presentation while another modal is on screen or
 * closing, and React Native does not retry it. There, the latest modal replaces the open one, which
 * returns afterwards with its `children` remounted. `children` must not contain another modal.
 */
export function QueuedModal({ visible, onHidden, children, ...modalProps }: QueuedModalProps) {
  const [phase, setPhase] = useState<Phase>('hidden');
  // A modal is above every screen, including one that a link or a notification opens.
  const isCovered = useIsScreenCovered(visible);
  const isRequested = visible && !isCovered;
  const isLatestRequest = useIsLatestRequest(isRequested);
  // Android stacks modals, and iOS cannot dismiss one that is still animating in.
  const isSuperseded = !isLatestRequest && Platform.OS === 'ios' && phase !== 'presenting';
  const shouldOpen = isRequested && !isSuperseded;
  const isBlocked = useModalStore(({ onScreenCount }) => shouldOpen && onScreenCount > 0);
  const isOpen = phase === 'presenting' || phase === 'presented';
  const notifyHidden = useEffectEvent(() => onHidden?.());

  if (isOpen && !shouldOpen) {
    // Only iOS animates the dismissal asynchronously and then calls `onDismiss`.
    setPhase(phase === 'presented' && Platform.OS === 'ios' ? 'dismissing' : 'dismissed');
  }

  useOnScreenTracking(phase);

  useEffect(() => {
    if (phase === 'dismissed') {
      setPhase('hidden');
      notifyHidden();
    } else if (phase === 'hidden' && shouldOpen && useModalStore.getState().onScreenCount === 0) {
      // On iOS the keyboard of the screen underneath would stay in front of the modal.
      Keyboard.dismiss();
      setPhase('presenting');
    }
  }, [isBlocked, phase, shouldOpen]);

  // A presentation that iOS dropped, such as under a system sheet, never gets `onShow`.
  useEffect(() => {
    if (phase !== 'presenting' || isLatestRequest || Platform.OS !== 'ios') return undefined;
    const timer = setTimeout(() => setPhase('dismissed'), PRESENTATION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLatestRequest, phase]);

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
