import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackHandler } from '../../hooks/useBackHandler';
import { createStylesHook } from '../../theme';
import { movingColors } from '../../theme/colors';
import { ParkedControl } from './ParkedControl';

export function MovingScreen({ isParkingAllowed, onParked }) {
  const { t } = useTranslation('drive');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(t(isParkingAllowed ? 'moving.parkingAnnouncement' : 'moving.lockAnnouncement'));
  // Back must not reach the screens underneath.
  useBackHandler(() => {});

  useEffect(() => {
    Keyboard.dismiss();
    // A request that resolves under the lock can open a screen with an autoFocus input.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('moving.label')}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StatusBar hidden />
      <View style={styles.content}>
        <AppText variant="display" align="center" style={styles.reminder}>
          {t('moving.reminder')}
        </AppText>
        <View style={styles.control}>
          {isParkingAllowed ? <ParkedControl onConfirm={onParked} /> : null}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ sizes, spacing, typography }) => ({
  screen: { position: 'absolute', inset: 0, backgroundColor: movingColors.background },
  content: { flex: 1, justifyContent: 'center', marginHorizontal: sizes.screenPadding },
  reminder: {
    marginBottom: typography.body.lineHeight * 3,
    fontFamily: typography.label.fontFamily,
    lineHeight: Math.round(typography.display.fontSize * 1.35),
    color: movingColors.text,
  },
  // Out of the flow, so that the reminder does not move when the control appears.
  control: { position: 'absolute', left: 0, right: 0, bottom: spacing.xs },
}));
