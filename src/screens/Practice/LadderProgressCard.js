import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { selectLadderProgress } from '../../store/ladderSelectors';
import { selectProfile } from '../../store/selectors';
import { createStylesHook, useTheme } from '../../theme';
import { ProgressRing } from '../../components/ProgressRing';
import { useRingFill } from './useRingFill';

const MAX_HEADING_FRACTION_LENGTH = 4;

/** The completed steps as a ring and a headline. `caption` replaces the user's first goal. */
export function LadderProgressCard({ caption }) {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const { completedCount, stepCount } = useSelector(selectLadderProgress);
  const [goal] = useSelector(selectProfile).goals;
  const ringFraction = useRingFill(completedCount / Math.max(stepCount, 1));
  const fractionText = t('progress.fraction', { completedCount, stepCount });
  const countText = t(`progress.numbers.${completedCount}`, String(completedCount));
  const captionText = caption ?? (goal && t('progress.goal', { goal }));

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('progress.ringLabel', { completedCount, stepCount })}
      >
        <ProgressRing
          fraction={ringFraction}
          size={isLargeText ? 116 : 72}
          strokeWidth={7}
          color={colors.accent}
          trackColor={colors.surfaceMuted}
        >
          <AppText
            variant={fractionText.length > MAX_HEADING_FRACTION_LENGTH ? 'smallLabel' : 'heading'}
          >
            {fractionText}
          </AppText>
        </ProgressRing>
      </View>
      <View style={styles.text}>
        <AppText variant="heading">
          {t('progress.completed', { count: completedCount, countText })}
        </AppText>
        {captionText ? (
          <AppText variant="caption" color="textSecondary">
            {captionText}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ isLargeText, spacing }) => ({
  card: isLargeText
    ? { alignItems: 'flex-start' }
    : { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1, maxWidth: '100%', gap: spacing.xxs },
}));
