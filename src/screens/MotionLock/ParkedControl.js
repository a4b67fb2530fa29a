import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../theme';
import { movingColors } from '../../theme/colors';

const PARKED_HOLD_MS = 2000;
// A shaking thumb drifts further than the default of 10 points.
const MAX_HOLD_DISTANCE = 80;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];
const FILL_TIMING = {
  duration: PARKED_HOLD_MS,
  easing: Easing.linear,
  // The fill is a progress indicator; skipping it would show a finished hold.
  reduceMotion: ReduceMotion.Never,
};
const RELEASE_TIMING = { duration: 200 };

/** "I'm parked". Activation by a screen reader starts a countdown in place of the hold. */
export function ParkedControl({ onConfirm }) {
  const { t } = useTranslation('drive');
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  const [isCountingDown, setIsCountingDown] = useState(false);
  const isFilling = isHeld || isCountingDown;
  const fillScale = useAnimatedStyle(() => ({
    transform: [{ scaleX: isFilling ? withTiming(1, FILL_TIMING) : withTiming(0, RELEASE_TIMING) }],
  }));
  const holdGesture = useLongPressGesture({
    testID: 'parked-hold',
    minDuration: PARKED_HOLD_MS,
    maxDistance: MAX_HOLD_DISTANCE,
    shouldCancelWhenOutside: false,
    runOnJS: true,
    onBegin: () => setIsHeld(true),
    onActivate: () => onConfirm(),
    onFinalize: () => setIsHeld(false),
  });
  useAnnouncement(isCountingDown ? t('moving.countdownAnnouncement') : null);

  const finishCountdown = useEffectEvent(() => {
    setIsCountingDown(false);
    onConfirm();
  });

  useEffect(() => {
    if (isCountingDown) {
      const timeoutId = setTimeout(finishCountdown, PARKED_HOLD_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [isCountingDown]);

  function handleActivation() {
    setIsCountingDown(true);
  }

  return (
    <GestureDetector gesture={holdGesture}>
      <View
        accessible
        role="button"
        aria-label={t('moving.parked')}
        accessibilityHint={t('moving.parkedHint')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleActivation}
        onAccessibilityTap={handleActivation}
        style={styles.control}
      >
        <Animated.View style={[styles.fill, fillScale]} />
        <AppText variant="heading" align="center" style={styles.label}>
          {t('moving.parked')}
        </AppText>
        <AppText variant="caption" align="center" style={styles.instruction}>
          {t('moving.hold')}
        </AppText>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ spacing, typography }) => ({
  control: {
    minHeight: 84,
    justifyContent: 'center',
    gap: 2,
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: 42,
    borderWidth: 1,
    borderColor: movingColors.outline,
  },
  fill: {
    position: 'absolute',
    inset: 0,
    transformOrigin: 'left',
    backgroundColor: movingColors.progress,
  },
  label: { fontFamily: typography.label.fontFamily, color: movingColors.text },
  instruction: { color: movingColors.textSecondary },
}));
