import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useUnitFormats } from '../../hooks/useUnitFormats';
import { createStylesHook, useTheme } from '../../theme';
import { describeTotals } from './routeText';
import { RouteThumbnail } from './RouteThumbnail';

/** A saved route's thumbnail, name and totals. `action` is a button that replaces the chevron. */
export function SavedRouteRow({ route, caption, action, onPress }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const formats = useUnitFormats();

  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.summary}>
        {isLargeText ? null : <RouteThumbnail polyline={route.polyline} />}
        <View style={styles.text}>
          <AppText variant="label">{route.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {describeTotals(formats, route)}
          </AppText>
          {caption ? (
            <AppText variant="caption" color="accentText">
              {caption}
            </AppText>
          ) : null}
        </View>
        {action ? null : <Icon icon={ChevronRight} color="outline" />}
      </Touchable>
      {action}
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xxs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: isLargeText ? spacing.md : spacing.xs,
  },
  text: { flex: 1, gap: 1 },
}));
