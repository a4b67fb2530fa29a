import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useServices } from '../../services/ServicesContext';
import { createStylesHook } from '../../theme';
import { AppText } from '../AppText';

const ENTER_DURATION_MS = 280;

/** One open sheet. Focus moves to its title, and on closing back to the control that opened it. */
export function SheetPanel({ title, message, isCovered, lastPressedRef, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { accessibility } = useServices();
  const titleRef = useRef(null);
  useBackHandler(onClose);

  useEffect(() => {
    const openerRef = lastPressedRef.current;
    // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
    Keyboard.dismiss();
    accessibility.focusView(titleRef.current);
    return () => {
      Keyboard.dismiss();
      if (openerRef?.current) {
        accessibility.focusView(openerRef.current);
      }
    };
  }, [accessibility, lastPressedRef]);

  // A flattened view would never receive VoiceOver's escape gesture.
  return (
    <View
      collapsable={false}
      role="dialog"
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <Animated.View entering={FadeIn.duration(ENTER_DURATION_MS)} style={StyleSheet.absoluteFill}>
        <Pressable
          role="button"
          aria-label={t('actions.dismiss')}
          onPress={onClose}
          style={styles.scrim}
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View entering={SlideInDown.duration(ENTER_DURATION_MS)} style={styles.panel}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText ref={titleRef} role="heading" variant="title">
              {title}
            </AppText>
            {message ? (
              <AppText color="textSecondary" style={styles.message}>
                {message}
              </AppText>
            ) : null}
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    marginHorizontal: spacing.sm,
    marginVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: 10, padding: spacing.lg, paddingTop: spacing.xl },
  message: { marginBottom: spacing.xxs },
}));
