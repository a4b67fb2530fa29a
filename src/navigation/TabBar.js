import House from 'lucide-react-native/icons/house';
import Route from 'lucide-react-native/icons/route';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createStylesHook } from '../theme';

const TAB_ICONS = { Home: House, Practice: Sprout, Routes: Route, Settings: Settings2 };
// VoiceOver announces tabs only inside a view with the tabbar trait, which role cannot express.
const TAB_BAR_ROLE = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      {...TAB_BAR_ROLE}
      collapsable={false}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'onInverseSurface' : 'onInverseSurfaceSecondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon icon={TAB_ICONS[name]} size={24} color={color} />
            <AppText variant="micro" color={color}>
              {t(`tabs.${name}`)}
            </AppText>
            {isSelected ? <View style={styles.indicator} /> : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.inverseSurface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: spacing.sm, paddingBottom: 6 },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 24,
    height: 3,
    borderBottomLeftRadius: radii.pill,
    borderBottomRightRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
