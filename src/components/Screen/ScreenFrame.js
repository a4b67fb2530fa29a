import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme';
import { Glow } from './Glow';

/** Draws a screen's `backdrop` and keeps its children clear of the safe areas and the keyboard. */
export function ScreenFrame({ backdrop = <Glow />, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom };

  return (
    <View style={styles.frame}>
      {backdrop}
      <View style={[styles.fill, safeArea]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {children}
        </KeyboardAvoidingView>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
}));
