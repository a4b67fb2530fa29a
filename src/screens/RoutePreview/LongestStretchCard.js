import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useUnitFormats } from '../../hooks/useUnitFormats';
import { joinFacts } from '../../i18n/unitFormats';
import { createStylesHook } from '../../theme';
import { describeExtent } from '../Routes/routeText';

export function LongestStretchCard({ stretch, isSelected, onPress }) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const formats = useUnitFormats();

  return (
    <Card isSelected={isSelected} onPress={onPress} style={styles.card}>
      <AppText variant="smallLabel">{t('preview.longestStretch')}</AppText>
      <AppText variant="caption" color="textSecondary">
        {joinFacts([
          describeExtent(t, formats, stretch),
          t('preview.startsAfter', { duration: formats.formatDuration(stretch.offsetS) }),
        ])}
      </AppText>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  card: {
    gap: 0,
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
    backgroundColor: colors.accentSurface,
  },
}));
