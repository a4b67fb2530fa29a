import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { createStylesHook, useTheme } from '../theme';

/** A card with an icon, a small `label` and text; a button when it has `onPress`. */
export function InfoCard({ icon, tone, label, children, ...cardProps }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();

  return (
    <Card style={styles.card} {...cardProps}>
      {isLargeText ? null : <IconBadge icon={icon} tone={tone} />}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="overline" color="textSecondary">
            {label}
          </AppText>
          {children}
        </View>
        {cardProps.onPress ? <Icon icon={ChevronRight} color="outline" /> : null}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  card: { flexDirection: 'row', paddingVertical: 14 },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  text: { flex: 1, gap: 2 },
}));
