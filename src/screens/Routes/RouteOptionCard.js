import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { useUnitFormats } from '../../hooks/useUnitFormats';
import { joinFacts } from '../../i18n/unitFormats';
import { createStylesHook } from '../../theme';
import { FeatureStrip } from './FeatureStrip';
import { FeatureTags } from './FeatureTags';
import { UnavoidableNotice } from './UnavoidableNotice';

const PREVIEW_LINK_WIDTH = 62;

/** One route of a search. Preview is the card's sibling, since screen readers skip nested controls. */
export function RouteOptionCard({ route, viaName, isSelected, onSelect, onPreview }) {
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const { formatDuration, formatLength } = useUnitFormats();

  return (
    <View style={styles.option}>
      <Card
        role="radio"
        aria-checked={isSelected}
        isSelected={isSelected}
        onPress={onSelect}
        style={styles.card}
      >
        <View style={styles.totals}>
          <AppText variant="title">{formatDuration(route.durationS)}</AppText>
          <AppText variant="caption" color="textSecondary" style={styles.facts}>
            {joinFacts([
              formatLength(route.distanceM),
              viaName && t('facts.via', { name: viaName }),
            ])}
          </AppText>
        </View>
        <FeatureStrip route={route} />
        <FeatureTags route={route} />
        <UnavoidableNotice route={route} />
      </Card>
      {isSelected ? (
        <Touchable onPress={onPreview} style={styles.preview}>
          <AppText variant="smallLabel" color="accentText" align="center">
            {t('options.preview')}
          </AppText>
        </Touchable>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ fontScale, isLargeText, radii, sizes, spacing }) => ({
  option: { marginBottom: 10 },
  card: { gap: spacing.xs, paddingVertical: spacing.sm, borderRadius: radii.row },
  totals: isLargeText
    ? {}
    : {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: spacing.xs,
        paddingRight: PREVIEW_LINK_WIDTH * fontScale,
      },
  facts: { maxWidth: '100%' },
  preview: {
    position: isLargeText ? 'relative' : 'absolute',
    top: 2,
    right: 0,
    minHeight: sizes.minTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
}));
