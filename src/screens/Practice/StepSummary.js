import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createStylesHook, useTheme } from '../../theme';
import { formatStepStatus } from './formatStepStatus';

const BAR_COLORS = { planned: 'border', active: 'accent', completed: 'successText' };

/** A step's level, title and status, as a row of the ladder. */
export function StepSummary({ step }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const levelColor = step.status === 'active' ? 'accentText' : 'textSecondary';

  return (
    <View style={styles.summary}>
      {isLargeText ? null : (
        <View style={styles.level}>
          <AppText variant="title" color={levelColor}>
            {step.level}
          </AppText>
          <AppText variant="micro" color="textSecondary" style={styles.levelCaption}>
            {t('ladder.levelCaption')}
          </AppText>
        </View>
      )}
      <View style={[styles.bar, { backgroundColor: colors[BAR_COLORS[step.status]] }]} />
      <View style={styles.text}>
        {isLargeText ? (
          <AppText variant="overline" color={levelColor}>
            {t('level', { level: step.level })}
          </AppText>
        ) : null}
        <AppText variant="label">{step.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatStepStatus(t, step)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ radii, spacing }) => ({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  level: { alignItems: 'center' },
  levelCaption: { textTransform: 'uppercase', letterSpacing: 0.4 },
  bar: { width: 4, alignSelf: 'stretch', marginVertical: 2, borderRadius: radii.pill },
  text: { flex: 1, gap: 1 },
}));
