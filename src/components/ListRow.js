import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { createStylesHook, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

/**
 * A row with an icon, a title and a subtitle; a button when it has `onPress`.
 * `trailing` replaces the chevron. Large text takes the space of the decorative icon.
 */
export function ListRow({ icon, tone, title, subtitle, trailing, style, ...props }) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const Container = props.onPress ? Touchable : View;
  const hasChevron = Boolean(props.onPress) && trailing === undefined;

  return (
    <Container style={[styles.row, style]} {...props}>
      {icon && !isLargeText ? <IconBadge icon={icon} tone={tone} /> : null}
      <View style={styles.text}>
        <AppText variant="label" color={tone === 'danger' ? 'dangerText' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {hasChevron ? <Icon icon={ChevronRight} color="outline" /> : trailing}
    </Container>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 11,
  },
  text: { flex: 1, gap: 1 },
}));
