import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../services/ServicesContext';
import { createStylesHook } from '../theme';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 5000;

const ToastContext = createContext(null);

export function ToastHost({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { accessibility } = useServices();
  const [toast, setToast] = useState(null);
  const showToast = useCallback(
    message => {
      setToast({ message });
      accessibility.announceMessage(message);
    },
    [accessibility],
  );

  useEffect(() => {
    if (toast) {
      const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast ? (
        <Animated.View entering={FadeInDown} style={[styles.toast, { bottom: insets.bottom }]}>
          <AppText variant="smallLabel" color="background" align="center">
            {toast.message}
          </AppText>
        </Animated.View>
      ) : null}
    </ToastContext>
  );
}

/** @returns {(message: string) => void} Shows and announces a short result. */
export function useToast() {
  return useContext(ToastContext);
}

const useStyles = createStylesHook(({ colors, radii, shadows, sizes, spacing }) => ({
  toast: {
    position: 'absolute',
    left: sizes.screenPadding,
    right: sizes.screenPadding,
    // Clears the tab bar, or a screen's footer.
    marginBottom: sizes.buttonHeight * 2,
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
