import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { createStylesHook } from '../../theme';

const EXERCISES = [
  { kind: 'reset30', icon: Wind, tone: 'success' },
  { kind: 'prep120', icon: Timer, tone: 'accent' },
];

export function ExerciseTiles() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={styles.tiles}>
      {EXERCISES.map(({ kind, icon, tone }) => (
        <Card
          key={kind}
          aria-label={t(`exercises.${kind}.title`)}
          accessibilityHint={t(`exercises.${kind}.subtitle`)}
          onPress={() => navigation.navigate('Exercise', { kind })}
          style={styles.tile}
        >
          <IconBadge icon={icon} tone={tone} />
          <View style={styles.text}>
            <AppText variant="label">{t(`exercises.${kind}.title`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`exercises.${kind}.subtitle`)}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText, spacing }) => ({
  tiles: { flexDirection: isLargeText ? 'column' : 'row', gap: spacing.sm },
  tile: { flex: isLargeText ? undefined : 1, gap: spacing.xs, paddingVertical: 14 },
  text: { gap: 2 },
}));
