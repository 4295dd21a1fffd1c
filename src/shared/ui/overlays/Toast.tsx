import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRequiredContext } from '../../lib/useRequiredContext';
import { Icon } from '../Icon';
import { Text } from '../Text';

const KINDS = {
  success: { icon: CircleCheck, durationMs: 2_500 },
  error: { icon: CircleAlert, durationMs: 6_000 },
};
// Clears the offline banner and a detail header below it, so that the back button stays visible.
const TOP_OFFSET = 102;

type ToastKind = keyof typeof KINDS;
type ShowToast = (message: string, kind?: ToastKind) => void;

const ToastContext = createContext<ShowToast | null>(null);

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 20, right: 20, pointerEvents: 'none' },
});

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

/** Toasts appear at the top, where neither the keyboard nor a pinned action is. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null);
  const showToast = useCallback<ShowToast>((message, kind = 'success') => setToast({ message, kind }), []);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(() => setToast(null), KINDS[toast.kind].durationMs);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.container, { top: insets.top + TOP_OFFSET }]}>
          <Animated.View key={toast.message} entering={FadeInUp.duration(180)}>
            <View
              accessible
              role="alert"
              className="max-w-full flex-row items-center gap-2.5 self-center rounded-2xl bg-inverse px-4 py-3"
            >
              <Icon icon={KINDS[toast.kind].icon} color="on-primary" />
              <Text variant="label" color="on-primary" className="shrink">
                {toast.message}
              </Text>
            </View>
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}
