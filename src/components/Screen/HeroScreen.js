import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, useTheme } from '../../theme';
import { Landscape } from '../Landscape/Landscape';
import { useLandscapePeriod } from '../Landscape/useLandscapePeriod';
import { FocusedStatusBar } from './FocusedStatusBar';
import { ScreenFrame } from './ScreenFrame';
import { ScrollBody } from './ScrollBody';

const MAX_HERO_HEIGHT = 320;

/**
 * A screen whose content overlaps the landscape of `situation`. `heroContent` is
 * drawn on the sky; `heroRatio` is the landscape's share of the window height.
 */
export function HeroScreen({ situation, heroRatio = 0.27, heroContent, footer, children }) {
  const styles = useStyles();
  const { radii } = useTheme();
  const insets = useSafeAreaInsets();
  const period = useLandscapePeriod(situation);
  const heroHeight = Math.min(
    Math.round(useWindowDimensions().height * heroRatio),
    MAX_HERO_HEIGHT,
  );

  return (
    <ScreenFrame
      backdrop={
        <View style={styles.backdrop}>
          <Landscape situation={situation} height={heroHeight + radii.sheet} />
        </View>
      }
    >
      <FocusedStatusBar barStyle={period === 'evening' ? 'light-content' : 'dark-content'} />
      <ScrollBody footer={footer} contentStyle={styles.unpadded}>
        <View style={[styles.hero, { height: heroHeight - insets.top }]}>{heroContent}</View>
        <View style={styles.panel}>{children}</View>
      </ScrollBody>
    </ScreenFrame>
  );
}

const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
  unpadded: { gap: 0, paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
  hero: {
    alignItems: 'flex-start',
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.sm,
  },
  panel: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: sizes.screenPadding,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
