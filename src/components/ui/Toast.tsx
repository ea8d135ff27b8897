import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useSessionCleanup } from '@app/store/sessionStore';
import { createStyles, spacing } from '@app/theme';

import { useHeaderClearance } from './AppBar';
import { FadeInView } from './FadeInView';
import { triggerHaptic } from './haptics';
import { IconTile, type IconComponent } from './Icon';
import { TONE_ICONS } from './Notice';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const TOAST_DURATION_MS = 4500;

interface ToastOptions {
  message: string;
  title?: string;
  tone?: 'success' | 'error' | 'info';
  icon?: IconComponent;
  /** Names what `onPress` does, when the message does not make it obvious. */
  actionLabel?: string;
  onPress?: () => void;
}

type ShowToast = (options: ToastOptions) => void;

type ActiveToast = ToastOptions & { id: number };

interface OutletState {
  toastView?: ReactNode;
  topOutletId?: string;
  registerOutlet?: (outletId: string) => () => void;
}

const ToastContext = createContext<ShowToast | null>(null);
const OutletContext = createContext<OutletState>({});

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ActiveToast | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const showToast = useCallback<ShowToast>(options => {
    setToast(previous => ({ ...options, id: (previous?.id ?? 0) + 1 }));
  }, []);
  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds(current => [...current, outletId]);
    return () => setOutletIds(current => current.filter(id => id !== outletId));
  }, []);

  // A toast can hold a private message of the account that signs out.
  useSessionCleanup(() => setToast(null));

  useEffect(() => {
    if (!toast) return;
    const { message, title, tone = 'success' } = toast;
    AccessibilityInfo.announceForAccessibility(title ? `${title}. ${message}` : message);
    if (tone !== 'info') triggerHaptic(tone);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  const toastView = toast && <Toast key={toast.id} options={toast} onHide={() => setToast(null)} />;
  const topOutletId = outletIds.at(-1);

  return (
    <ToastContext value={showToast}>
      <OutletContext value={{ toastView, topOutletId, registerOutlet }}>{children}</OutletContext>
      {topOutletId === undefined && toastView}
    </ToastContext>
  );
}

/** A modal covers the provider's own toast, so the outlet that mounted last displays it instead. */
export function ToastOutlet() {
  const outletId = useId();
  const { toastView, topOutletId, registerOutlet } = useContext(OutletContext);

  useEffect(() => registerOutlet?.(outletId), [outletId, registerOutlet]);

  return outletId === topOutletId ? toastView : null;
}

function Toast({ options, onHide }: { options: ToastOptions; onHide: () => void }) {
  const styles = useStyles();
  const top = useHeaderClearance();
  const { message, title, tone = 'success', icon, actionLabel, onPress } = options;
  const tileTone = tone === 'success' ? 'primary' : tone;

  return (
    <FadeInView style={[styles.container, { top }]}>
      <PressableScale
        accessibilityRole={onPress ? 'button' : 'alert'}
        onPress={() => {
          onHide();
          onPress?.();
        }}
        style={styles.toast}
      >
        <IconTile icon={icon ?? TONE_ICONS[tileTone]} tone={tileTone} shape="circle" />
        <View style={styles.texts}>
          <Text variant="buttonSmall">{title ?? message}</Text>
          {title ? (
            <Text color="textSecondary" numberOfLines={6}>
              {message}
            </Text>
          ) : null}
          {actionLabel ? (
            <Text variant="buttonSmall" color="textAccent" style={styles.action}>
              {actionLabel}
            </Text>
          ) : null}
        </View>
      </PressableScale>
    </FadeInView>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  container: { position: 'absolute', right: spacing.lg, left: spacing.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    ...shadows.elevation4,
  },
  texts: { flex: 1 },
  action: { marginTop: spacing.xs },
}));
